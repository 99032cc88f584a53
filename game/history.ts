import type { ClosedDay, OpenDay } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { History, Walker } from '@/types/walker';

import { findPackedDay, packDays, unpackDays } from './packedDays';
import { EMPTY_TALLY, tallyDays } from './tally';

/** Room for the longest challenge window, behind the most days that one catch-up can add. */
const RECENT_DAYS = 46;

export const EMPTY_HISTORY: History = { archive: '', archiveTally: EMPTY_TALLY, recent: [] };

export function appendDays(history: History, days: readonly ClosedDay[]): History {
  const all = history.recent.concat(days);
  const old = all.slice(0, -RECENT_DAYS);
  return {
    archive: history.archive + packDays(old),
    archiveTally: tallyDays(history.archiveTally, old),
    recent: all.slice(-RECENT_DAYS),
  };
}

/** Takes days in any order. Of two with one date, the later in the list stands. */
export function historyOf(days: readonly ClosedDay[]): History {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const inOrder = [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  return appendDays(EMPTY_HISTORY, inOrder);
}

/** Unpacks every year, so it is only for backups and repairs. */
export const allClosedDays = (history: History) =>
  unpackDays(history.archive).concat(history.recent);

export function dayOn(
  { history, today }: Pick<Walker, 'history' | 'today'>,
  date: DateKey,
): ClosedDay | OpenDay | undefined {
  if (date === today.date) return today;
  if (date <= (history.archiveTally.lastDate ?? '')) return findPackedDay(history.archive, date);
  return history.recent.find((day) => day.date === date);
}

export function changeClosedDay(
  walker: Walker,
  date: DateKey,
  change: (day: ClosedDay) => ClosedDay,
): Walker {
  const recent = walker.history.recent.map((day) => (day.date === date ? change(day) : day));
  return { ...walker, history: { ...walker.history, recent } };
}

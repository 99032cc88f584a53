import type { ClosedDay, OpenDay } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { PastDays, Walker } from '@/types/walker';

import { findPackedDay, packDays, unpackDays } from './packedDays';
import { NO_TOTALS, addAllToTotals } from './totals';

/** Room for the longest challenge window, behind the most days that one catch-up can add. */
const RECENT_DAYS = 46;

export const NO_PAST_DAYS: PastDays = { archive: '', archiveTotals: NO_TOTALS, recent: [] };

export function appendDays(pastDays: PastDays, days: readonly ClosedDay[]): PastDays {
  const all = pastDays.recent.concat(days);
  const old = all.slice(0, -RECENT_DAYS);
  return {
    archive: pastDays.archive + packDays(old),
    archiveTotals: addAllToTotals(pastDays.archiveTotals, old),
    recent: all.slice(-RECENT_DAYS),
  };
}

/** Takes days in any order. Of two with one date, the later in the list stands. */
export function pastDaysOf(days: readonly ClosedDay[]): PastDays {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const inOrder = [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  return appendDays(NO_PAST_DAYS, inOrder);
}

/** Unpacks every year, so it is only for backups and repairs. */
export const allClosedDays = (pastDays: PastDays) =>
  unpackDays(pastDays.archive).concat(pastDays.recent);

export function dayOn(
  { pastDays, today }: Pick<Walker, 'pastDays' | 'today'>,
  date: DateKey,
): ClosedDay | OpenDay | undefined {
  if (date === today.date) return today;
  if (date <= (pastDays.archiveTotals.lastDate ?? '')) return findPackedDay(pastDays.archive, date);
  return pastDays.recent.find((day) => day.date === date);
}

export function changeClosedDay(
  walker: Walker,
  date: DateKey,
  change: (day: ClosedDay) => ClosedDay,
): Walker {
  const recent = walker.pastDays.recent.map((day) => (day.date === date ? change(day) : day));
  return { ...walker, pastDays: { ...walker.pastDays, recent } };
}

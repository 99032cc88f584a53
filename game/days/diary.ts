import type { DatedSteps, Diary, DiaryBatch, DiarySource } from '@/types/diary';
import type { DateKey, DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import { recordsIn } from './pastDays';
import { EVERY_DATE, holdsDate, monthOf } from '../time/calendar';

export interface DiaryDay extends DatedSteps {
  source: DiarySource;
}

type Facts = Pick<Walker, 'diary' | 'pastDays' | 'today'>;

const countedDates = (walker: Facts, range: DateRange) =>
  new Set(recordsIn(walker, range).flatMap((day) => (day.counted.steps > 0 ? [day.date] : [])));

/** Oldest first. A date that has since gained counted steps is no longer among them. */
export function diaryIn(walker: Facts, range: DateRange): DiaryDay[] {
  const months = { first: monthOf(range.first), last: monthOf(range.last) };
  const days = new Map<DateKey, DiaryDay>();
  for (const { source, months: added } of walker.diary.batches) {
    for (const month of Object.keys(added).filter((key) => holdsDate(months, key))) {
      added[month]?.forEach((steps, index) => {
        const date = `${month}-${String(index + 1).padStart(2, '0')}`;
        const isShown = steps > 0 && holdsDate(range, date) && date < walker.today.date;
        if (isShown && !days.has(date)) days.set(date, { date, steps, source });
      });
    }
  }
  const dates = [...days.keys()].sort();
  const counted = countedDates(walker, { first: dates[0] ?? '', last: dates.at(-1) ?? '' });
  return dates.flatMap((date) => (counted.has(date) ? [] : (days.get(date) ?? [])));
}

/** Those that the diary would take: before today, and on a date that has no steps yet. */
export function newToDiary(walker: Facts, days: readonly DatedSteps[]): DatedSteps[] {
  const taken = countedDates(walker, EVERY_DATE);
  for (const { date } of diaryIn(walker, EVERY_DATE)) taken.add(date);
  return days.filter(
    ({ date, steps }) => steps > 0 && date < walker.today.date && !taken.has(date),
  );
}

/** Later than all else that happened to the diary, whatever the clock says. */
const nextInstant = ({ diary, ledger }: Walker) =>
  Math.max(ledger.seenAt, diary.removedAt + 1, ...diary.batches.map(({ addedAt }) => addedAt + 1));

export function addToDiary(walker: Walker, source: DiarySource, days: readonly DatedSteps[]) {
  // The phone's own days must still be there when imported ones on their dates are removed.
  const fresh = source === 'phone' ? days : newToDiary(walker, days);
  if (fresh.length === 0) return walker;
  const batch: DiaryBatch = { source, addedAt: nextInstant(walker), months: {} };
  for (const [month, ofMonth] of groupBy(fresh, ({ date }) => monthOf(date))) {
    const byDay: (number | undefined)[] = [];
    for (const { date, steps } of ofMonth) byDay[Number(date.slice(8)) - 1] = steps;
    batch.months[month] = Array.from(byDay, (steps) => steps ?? 0);
  }
  return { ...walker, diary: { ...walker.diary, batches: [...walker.diary.batches, batch] } };
}

export function joinDiaries(a: Diary, b: Diary): Diary {
  const removedAt = Math.max(a.removedAt, b.removedAt);
  const kept = [...a.batches, ...b.batches]
    .filter(({ source, addedAt }) => source === 'phone' || addedAt > removedAt)
    .sort((one, other) => one.addedAt - other.addedAt);
  const batches = new Map(kept.map((batch) => [`${batch.source} ${batch.addedAt}`, batch]));
  return { batches: [...batches.values()], removedAt };
}

/** The phone's own earlier days stay, as they could not be brought in again. */
export const removeImportedDays = (walker: Walker): Walker => ({
  ...walker,
  diary: joinDiaries(walker.diary, { batches: [], removedAt: nextInstant(walker) }),
});

import type { BatchMark, DatedSteps, Diary, DiaryBatch, DiarySource } from '@/types/diary';
import type { DateKey, DateRange, Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { sum } from '@/utils/numbers';

import { recordsIn } from './pastDays';
import { EVERY_DATE, holdsDate, monthOf } from '../time/calendar';

export interface DiaryDay extends DatedSteps {
  source: DiarySource;
}

type Facts = Pick<Walker, 'diary' | 'pastDays' | 'today'>;

const countedDates = (walker: Facts, range: DateRange) =>
  new Set(recordsIn(walker, range).flatMap((day) => (day.counted.steps > 0 ? [day.date] : [])));

/** Oldest first, each with its largest count. A date that has gained counted steps is left out. */
export function diaryIn(walker: Facts, range: DateRange): DiaryDay[] {
  const months = { first: monthOf(range.first), last: monthOf(range.last) };
  const days = new Map<DateKey, DiaryDay>();
  for (const { source, months: added } of walker.diary.batches) {
    for (const month of Object.keys(added).filter((key) => holdsDate(months, key))) {
      added[month]?.forEach((steps, index) => {
        const date = `${month}-${String(index + 1).padStart(2, '0')}`;
        const isShown = holdsDate(range, date) && date < walker.today.date;
        if (isShown && steps > (days.get(date)?.steps ?? 0))
          days.set(date, { date, steps, source });
      });
    }
  }
  const dates = [...days.keys()].sort();
  const counted = countedDates(walker, { first: dates[0] ?? '', last: dates.at(-1) ?? '' });
  return dates.flatMap((date) => (counted.has(date) ? [] : (days.get(date) ?? [])));
}

/** Those that the diary would take: before today, and on a date with no counted steps. */
export function openToImport(walker: Facts, days: readonly DatedSteps[]): DatedSteps[] {
  const counted = countedDates(walker, EVERY_DATE);
  return days.filter(
    ({ date, steps }) => steps > 0 && date < walker.today.date && !counted.has(date),
  );
}

/** Later than all else that happened to the diary, whatever the clock says. */
function nextInstant({ diary: { batches, removed = [], removedAt }, ledger }: Walker) {
  const added = [...batches, ...removed].map(({ addedAt }) => addedAt);
  return Math.max(ledger.seenAt, Math.max(removedAt, ...added) + 1);
}

const markOf = ({ addedAt, months }: DiaryBatch): BatchMark => ({
  addedAt,
  steps: sum(Object.values(months).map(sum)),
});
const keyOf = ({ addedAt, steps }: BatchMark) => `${addedAt} ${steps}`;
const byKey = ({ batches }: Diary) =>
  new Map(batches.map((batch) => [keyOf(markOf(batch)), batch]));

/** The phone's own earlier days are never taken out, as they could not be brought in again. */
export const isImported = ({ source }: DiaryBatch) => source !== 'phone';

function without(diary: Diary, isUnwanted: (batch: DiaryBatch) => boolean): Diary {
  const gone = diary.batches.filter(isUnwanted);
  if (gone.length === 0) return diary;
  const batches = diary.batches.filter((batch) => !gone.includes(batch));
  return { ...diary, batches, removed: [...(diary.removed ?? []), ...gone.map(markOf)] };
}

const covers = (batch: DiaryBatch, other: DiaryBatch) =>
  batch.source === other.source &&
  Object.entries(other.months).every(([month, counts]) =>
    counts.every((steps, day) => steps <= (batch.months[month]?.[day] ?? 0)),
  );

/**
 * A batch holds all of its days, also those that another holds, since either may be removed alone.
 * A later export takes the place of an earlier one that it covers.
 */
export function addToDiary(walker: Walker, source: DiarySource, days: readonly DatedSteps[]) {
  const taken = source === 'phone' ? days : openToImport(walker, days);
  const batch: DiaryBatch = { source, addedAt: nextInstant(walker), months: {} };
  for (const [month, ofMonth] of groupBy(taken, ({ date }) => monthOf(date))) {
    const byDay: (number | undefined)[] = [];
    for (const { date, steps } of ofMonth) byDay[Number(date.slice(8)) - 1] = steps;
    batch.months[month] = Array.from(byDay, (steps) => steps ?? 0);
  }
  if (taken.length === 0 || walker.diary.batches.some((held) => covers(held, batch))) return walker;
  const diary = without(walker.diary, (held) => isImported(held) && covers(batch, held));
  return { ...walker, diary: { ...diary, batches: [...diary.batches, batch] } };
}

/**
 * Either side's removals take out only the batches that it had. Those by 1.1 name none, so they
 * stand for all from before them, except what this phone has imported since `installedAt`.
 */
export function joinDiaries(own: Diary, restored: Diary, installedAt: Instant): Diary {
  const [here, there] = [byKey(own), byKey(restored)];
  const marks = [...(own.removed ?? []), ...(restored.removed ?? [])];
  const removed = new Map(marks.map((mark) => [keyOf(mark), mark]));
  const wasRemoved = (key: string, { addedAt }: DiaryBatch) =>
    removed.has(key) ||
    (!here.has(key) && addedAt <= own.removedAt) ||
    (!there.has(key) && addedAt <= restored.removedAt && addedAt < installedAt);
  const batches = [...new Map([...here, ...there])]
    .flatMap(([key, batch]) => (isImported(batch) && wasRemoved(key, batch) ? [] : batch))
    .sort((one, other) => one.addedAt - other.addedAt);
  const removedAt = Math.max(own.removedAt, restored.removedAt);
  return { batches, removedAt, ...(removed.size > 0 && { removed: [...removed.values()] }) };
}

export const removeImportedDays = (walker: Walker): Walker => ({
  ...walker,
  diary: without(walker.diary, isImported),
});

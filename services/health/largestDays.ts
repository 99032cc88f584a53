import { dateAt, endOfDate } from '@/game/time/calendar';
import { lengthOf } from '@/game/time/ranges';
import type { DatedSteps } from '@/types/diary';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, TimeRange } from '@/types/time';

/** Splits records at midnight by time. Time that an earlier record covers is not counted again. */
function daysOfSource(records: readonly StepPoint[], range: TimeRange, zone: string) {
  const days: DatedSteps[] = [];
  let day = { date: '', steps: 0, end: -Infinity };
  let countedUntil = range.from;
  for (const record of records) {
    const end = Math.min(record.to, range.to);
    for (let from = Math.max(record.from, countedUntil); from < end; from = countedUntil) {
      if (from >= day.end) {
        const date = dateAt(from, zone);
        day = { date, steps: 0, end: endOfDate(date, zone) };
        days.push(day);
      }
      countedUntil = Math.min(end, day.end);
      day.steps += (record.steps * (countedUntil - from)) / lengthOf(record);
    }
  }
  return days;
}

/** For each date with steps, the largest total in any one source's records, oldest first. */
export function largestDays(
  sources: readonly StepPoint[][],
  range: TimeRange,
  zone: string,
): DatedSteps[] {
  const largest = new Map<DateKey, number>();
  for (const { date, steps } of sources.flatMap((records) => daysOfSource(records, range, zone))) {
    if (Math.round(steps) > (largest.get(date) ?? 0)) largest.set(date, Math.round(steps));
  }
  return [...largest]
    .map(([date, steps]) => ({ date, steps }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

import { dateAt, wholeOf } from '@/game/time/calendar';
import { holdsInstant, lengthOf } from '@/game/time/ranges';
import type { DatedSteps } from '@/types/diary';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, TimeRange } from '@/types/time';

/** Splits records at midnight by time. */
function daysOfSource(records: readonly StepPoint[], range: TimeRange, zone: string) {
  const days = new Map<DateKey, number>();
  let day = { date: '', from: Infinity, to: Infinity };
  for (const record of records) {
    const end = Math.min(record.to, range.to);
    for (let from = Math.max(record.from, range.from); from < end; from = day.to) {
      if (!holdsInstant(day, from)) {
        const date = dateAt(from, zone);
        day = { date, ...wholeOf(date, zone) };
      }
      const steps = (record.steps * (Math.min(end, day.to) - from)) / lengthOf(record);
      days.set(day.date, (days.get(day.date) ?? 0) + steps);
    }
  }
  return [...days];
}

/** For each date with steps, the largest total in any one source's records, oldest first. */
export function largestDays(
  sources: readonly StepPoint[][],
  range: TimeRange,
  zone: string,
): DatedSteps[] {
  const largest = new Map<DateKey, number>();
  for (const [date, steps] of sources.flatMap((records) => daysOfSource(records, range, zone))) {
    if (Math.round(steps) > (largest.get(date) ?? 0)) largest.set(date, Math.round(steps));
  }
  return [...largest]
    .map(([date, steps]) => ({ date, steps }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

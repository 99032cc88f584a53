import type { Period } from '@/types/recap';
import type { DateKey } from '@/types/time';
import type { PastDays } from '@/types/walker';

import { lastMonthOf, monthBefore, rangeOf, yearOf } from './periods';
import { hasRecap } from './recap';
import { MOST_DATES_APART, daysBetween, monthOf } from '../time/calendar';

// A mark is a month up to which no recap is owed. One that lies ahead of the date says nothing:
// a clock set to 2030 leaves its marks there, and October 2027 still has its recap.

const MARKS_KEPT = 6;

export const withMark = (marks: readonly string[] | null, month: string) =>
  [...(marks ?? []).filter((mark) => mark !== month), month].slice(-MARKS_KEPT);

const markInForce = (marks: readonly string[], today: DateKey) =>
  marks
    .filter((mark) => mark <= monthOf(today))
    .sort()
    .at(-1);

/** The marks, made right for a date. They are the same list unless the date has gone back. */
export function marksOn(today: DateKey, marks: string[]) {
  const month = monthOf(today);
  // A flight west returns to a month's last days. Any earlier in it, a wrong clock ended it.
  const hasEndedEarly =
    marks.includes(month) && daysBetween(today, rangeOf(month).last) >= MOST_DATES_APART;
  const kept = hasEndedEarly ? marks.filter((mark) => mark !== month) : marks;
  return kept.some((mark) => mark <= month) ? kept : withMark(kept, monthBefore(today));
}

/** The latest month or year to have ended since the mark, of those that have a recap. */
export function recapOwed(
  pastDays: PastDays,
  marks: readonly string[] | null,
  today: DateKey,
): Period | undefined {
  const mark = marks && markInForce(marks, today);
  if (!mark) return undefined;
  // Each month is followed by its year, which so stands in for the last of them.
  return pastDays
    .slice(pastDays.findLastIndex(({ key }) => key < yearOf(mark)) + 1)
    .flatMap(({ key }) => [key, yearOf(key)])
    .findLast((period) => lastMonthOf(period) > mark && hasRecap(pastDays, period, today));
}

import type { DateKey, DateRange } from '@/types/time';
import { indices } from '@/utils/numbers';

import { shiftDate } from '../time/calendar';

/** Names a date's month or year in the calendar that the phone shows: Gregorian, Persian or other. */
export type PeriodName = (date: DateKey) => string;

export const WEEK = 7;
const HALVING_STRIDES = [256, 128, 64, 32, 16, 8, 4, 2, 1];

export function periodAround(date: DateKey, nameOf: PeriodName): DateRange {
  const name = nameOf(date);
  const edge = (direction: number) =>
    HALVING_STRIDES.reduce((reached, stride) => {
      const further = shiftDate(reached, direction * stride);
      return nameOf(further) === name ? further : reached;
    }, date);
  return { first: edge(-1), last: edge(1) };
}

/** The whole months or years that a range touches. */
export function periodsIn({ first, last }: DateRange, nameOf: PeriodName): DateRange[] {
  if (first > last) return [];
  const period = periodAround(first, nameOf);
  return [period, ...periodsIn({ first: shiftDate(period.last, 1), last }, nameOf)];
}

export const daysUpTo = (last: DateKey, days: number): DateRange => ({
  first: shiftDate(last, 1 - days),
  last,
});

/** Seven days. Page 0 ends today, and each further page is the week before. */
export const weekOnPage = (today: DateKey, page: number) =>
  daysUpTo(shiftDate(today, -WEEK * page), WEEK);

export const shareDates = (a: DateRange, b: DateRange) => a.first <= b.last && b.first <= a.last;

/** How many days after `firstWeekday`, which is 0 for Sunday, a date falls. */
export const placeInWeek = (date: DateKey, firstWeekday: number) =>
  (new Date(date).getUTCDay() - firstWeekday + WEEK) % WEEK;

/** Days in rows of seven, with undefined in the places before the first and after the last. */
export const inWeeks = <Day>(days: readonly Day[], firstPlace: number) =>
  indices(Math.ceil((firstPlace + days.length) / WEEK)).map((week) =>
    indices(WEEK).map((place) => days[week * WEEK + place - firstPlace]),
  );

import type { DateKey, DateRange } from '@/types/time';
import { indices } from '@/utils/numbers';

import { daysBetween, shiftDate } from '../time/calendar';

/** The calendar that the phone shows: Gregorian, Persian or any other. */
export interface LocalCalendar {
  dayOfMonth: (date: DateKey) => number;
  yearOf: (date: DateKey) => string;
}

export const WEEK = 7;
const LONGEST_MONTH = 31;
const SHORTEST_YEAR = 353;

export function monthAround(date: DateKey, { dayOfMonth }: LocalCalendar): DateRange {
  const first = shiftDate(date, 1 - dayOfMonth(date));
  const inNext = shiftDate(first, LONGEST_MONTH);
  return { first, last: shiftDate(inNext, -dayOfMonth(inNext)) };
}

export function monthsOfYearAround(date: DateKey, calendar: LocalCalendar): DateRange[] {
  const year = calendar.yearOf(date);
  function beyond(month: DateRange, direction: 1 | -1): DateRange[] {
    const next = shiftDate(direction > 0 ? month.last : month.first, direction);
    if (calendar.yearOf(next) !== year) return [];
    const neighbour = monthAround(next, calendar);
    return [neighbour, ...beyond(neighbour, direction)];
  }
  const month = monthAround(date, calendar);
  return [...beyond(month, -1).reverse(), month, ...beyond(month, 1)];
}

/** Each year that a range touches, with one of its dates inside the range. */
export function yearsIn({ first, last }: DateRange, { yearOf }: LocalCalendar) {
  const strides = indices(Math.ceil(daysBetween(first, last) / SHORTEST_YEAR));
  const dates = [...strides.map((stride) => shiftDate(first, stride * SHORTEST_YEAR)), last];
  return new Map(dates.map((date) => [yearOf(date), date]));
}

/** A month's days in rows of seven, with undefined before the first and after the last. */
export function inWeeks<Day extends { date: DateKey }>(days: readonly Day[], firstWeekday: number) {
  const blanks = (new Date(days[0]?.date ?? 0).getUTCDay() - firstWeekday + WEEK) % WEEK;
  return indices(Math.ceil((blanks + days.length) / WEEK)).map((week) =>
    indices(WEEK).map((place) => days[week * WEEK + place - blanks]),
  );
}

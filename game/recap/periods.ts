import type { Period } from '@/types/recap';
import type { DateKey, DateRange } from '@/types/time';
import { indices } from '@/utils/numbers';

import { daysBetween, shiftDate, utcDateAt } from '../time/calendar';

const twoDigits = (number: number) => String(number).padStart(2, '0');

/** The last date of the month that is so many after a date's or a month's own. */
const endOfMonth = (key: string, monthsOn = 0): DateKey =>
  utcDateAt(Date.UTC(Number(yearOf(key)), Number(key.slice(5, 7)) + monthsOn, 0));

export const yearOf = (dateOrMonth: string): Period => dateOrMonth.slice(0, 4);

export const isYear = (period: Period) => period === yearOf(period);

export const lastMonthOf = (period: Period) => (isYear(period) ? `${period}-12` : period);

export const monthBefore = (date: DateKey) => endOfMonth(date, -1).slice(0, 7);

export const monthsOf = (period: Period) =>
  isYear(period) ? indices(12).map((index) => `${period}-${twoDigits(index + 1)}`) : [period];

export const rangeOf = (period: Period): DateRange => ({
  first: isYear(period) ? `${period}-01-01` : `${period}-01`,
  last: endOfMonth(lastMonthOf(period)),
});

export const datesOf = (period: Period): DateKey[] =>
  monthsOf(period).flatMap((month) =>
    indices(Number(endOfMonth(month).slice(8))).map((index) => `${month}-${twoDigits(index + 1)}`),
  );

/** A month or year of another calendar has the recap of the one that holds its middle. */
export const middleOf = ({ first, last }: DateRange) =>
  shiftDate(first, Math.floor(daysBetween(first, last) / 2));

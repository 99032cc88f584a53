import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { DateKey, Instant, TimeRange } from '@/types/time';
import { memoizeLast } from '@/utils/memoizeLast';
import { indices } from '@/utils/numbers';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A length of time. Calendar days vary, so never use it to find one. */
export const DAY = 24 * HOUR;

/** Time zones put two phones at most this many dates apart. */
export const MOST_DATES_APART = 2;

/** Clocks change by multiples of this. */
const CLOCK_STEP = 30 * MINUTE;

const keyOf = (date: Date): DateKey => formatISO(date, { representation: 'date' });
const noonOf = (date: DateKey) => new Date(`${date}T12:00:00`);

export const shiftDate = (date: DateKey, days: number) => keyOf(addDays(noonOf(date), days));

export const daysBetween = (earlier: DateKey, later: DateKey) =>
  differenceInCalendarDays(noonOf(later), noonOf(earlier));

export const datesFrom = (first: DateKey, count: number) =>
  indices(count).map((offset) => shiftDate(first, offset));

export const laterDate = (a: DateKey, b: DateKey) => (a > b ? a : b);

export function isRealDate(date: string) {
  const midnight = new Date(`${date}T00:00:00Z`);
  return date.length === 10 && midnight.toJSON()?.slice(0, 10) === date;
}

export const dateAt = (instant: Instant, zone: string) => keyOf(toZonedTime(instant, zone));

export const hourAt = (instant: Instant, zone: string) => toZonedTime(instant, zone).getHours();

/** When the clock shows `time` ("HH:MM") on a date. */
export const instantOf = (date: DateKey, time: string, zone: string): Instant =>
  fromZonedTime(`${date}T${time}:00`, zone).getTime();

/** A date's first instant, also where summer time skips or repeats 00:00. */
export function startOfDate(date: DateKey, zone: string): Instant {
  let start = instantOf(date, '00:00', zone);
  while (dateAt(start, zone) < date) start += CLOCK_STEP;
  while (dateAt(start - 1, zone) >= date) start -= CLOCK_STEP;
  return start;
}

// Every live step asks for this, and zone look-ups are slow.
export const endOfDate = memoizeLast((date: DateKey, zone: string) =>
  startOfDate(shiftDate(date, 1), zone),
);

export const overlap = (a: TimeRange, b: TimeRange) =>
  Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

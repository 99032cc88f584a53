import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { DateKey, DateRange, Instant } from '@/types/time';
import { clockTime } from '@/utils/clockTime';
import { memoize } from '@/utils/memoize';
import { indices } from '@/utils/numbers';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A length of time. Calendar days vary, so never use it to find one. */
export const DAY = 24 * HOUR;

/** Time zones put two phones at most this many dates apart. */
export const MOST_DATES_APART = 2;

export const EVERY_DATE: DateRange = { first: '0000-01-01', last: '9999-12-31' };

// Reading and writing a date are slow, and the same few are asked for again and again. One parses
// as midnight in UTC, where every day is as long as the next.
const dayOfKey = memoize((date: DateKey) => Date.parse(date) / DAY);
const keyOfDay = memoize((day: number): DateKey => new Date(day * DAY).toISOString().slice(0, 10));

export const utcDateAt = (instant: Instant) => keyOfDay(Math.floor(instant / DAY));

export const shiftDate = (date: DateKey, days: number) => keyOfDay(dayOfKey(date) + days);

export const daysBetween = (earlier: DateKey, later: DateKey) =>
  dayOfKey(later) - dayOfKey(earlier);

export const datesFrom = (first: DateKey, count: number) =>
  indices(count).map((offset) => shiftDate(first, offset));

export const datesIn = ({ first, last }: DateRange) =>
  datesFrom(first, daysBetween(first, last) + 1);

export const isNextDate = (date: DateKey, next: DateKey) => daysBetween(date, next) === 1;

export const monthOf = (date: DateKey) => date.slice(0, 7);

export const holdsDate = ({ first, last }: DateRange, date: DateKey) =>
  first <= date && date <= last;

export const earlierDate = (a: DateKey, b: DateKey) => (a < b ? a : b);

export const laterDate = (a: DateKey, b: DateKey) => (a > b ? a : b);

export const nearestDateIn = ({ first, last }: DateRange, date: DateKey) =>
  laterDate(first, earlierDate(last, date));

export function isRealDate(date: string) {
  const midnight = new Date(`${date}T00:00:00Z`);
  return date.length === 10 && midnight.toJSON()?.slice(0, 10) === date;
}

function lookUpOffset(instant: Instant, zone: string) {
  const wall = toZonedTime(instant, zone);
  const midnight = Date.UTC(wall.getFullYear(), wall.getMonth(), wall.getDate());
  return midnight + wall.getHours() * HOUR + wall.getMinutes() * MINUTE - instant;
}

// Look-ups are slow, and on nearly every day one offset holds throughout.
const midnightOffsetsIn = memoize((zone: string) =>
  memoize((day: number) => lookUpOffset(day * DAY, zone)),
);

/** How far a zone's clocks are ahead of UTC. */
export function offsetAt(instant: Instant, zone: string) {
  const offsetOn = midnightOffsetsIn(zone);
  const day = Math.floor(instant / DAY);
  const offset = offsetOn(day);
  return offset === offsetOn(day + 1) ? offset : lookUpOffset(instant - (instant % MINUTE), zone);
}

/** What a zone's clocks show, as milliseconds since they showed 1970. */
export const wallTimeAt = (instant: Instant, zone: string) => instant + offsetAt(instant, zone);

/** The date and the hour that a zone's clocks show, and that hour's time. */
export function clockHourAt(instant: Instant, zone: string) {
  const offset = offsetAt(instant, zone);
  const hours = Math.floor((instant + offset) / HOUR);
  const day = Math.floor(hours / 24);
  const from = hours * HOUR - offset;
  return { date: keyOfDay(day), hour: hours - day * 24, from, to: from + HOUR };
}

export const dateAt = (instant: Instant, zone: string): DateKey => clockHourAt(instant, zone).date;

export const hourAt = (instant: Instant, zone: string) => clockHourAt(instant, zone).hour;

/** When the clock first shows `time` ("HH:MM") on a date. A time that it skips comes that much later. */
export function instantOf(date: DateKey, time: string, zone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const beforeChange = wall - offsetAt(wall - DAY, zone);
  if (wallTimeAt(beforeChange, zone) === wall) return beforeChange;
  const afterChange = wall - offsetAt(wall + DAY, zone);
  return wallTimeAt(afterChange, zone) === wall ? afterChange : beforeChange;
}

export const startOfDate = (date: DateKey, zone: string) => instantOf(date, '00:00', zone);

export const endOfDate = (date: DateKey, zone: string) => startOfDate(shiftDate(date, 1), zone);

export const wholeOf = (date: DateKey, zone: string) => ({
  from: startOfDate(date, zone),
  to: endOfDate(date, zone),
});

export const hourOfDay = (hour: number) => (date: DateKey, zone: string) => {
  const from = instantOf(date, clockTime(hour), zone);
  return { from, to: from + HOUR };
};

export const isNight = (hour: number) => hour < 6 || hour >= 22;

export const wakingHoursOf = (date: DateKey, zone: string) => ({
  from: instantOf(date, '06:00', zone),
  to: instantOf(date, '22:00', zone),
});

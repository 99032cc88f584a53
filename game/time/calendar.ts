import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { DateKey, DateRange, Instant } from '@/types/time';
import { memoizeLast } from '@/utils/memoizeLast';
import { indices } from '@/utils/numbers';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A length of time. Calendar days vary, so never use it to find one. */
export const DAY = 24 * HOUR;

/** Time zones put two phones at most this many dates apart. */
export const MOST_DATES_APART = 2;

export const EVERY_DATE: DateRange = { first: '0000-01-01', last: '9999-12-31' };

export const utcDateAt = (instant: Instant): DateKey =>
  new Date(instant).toISOString().slice(0, 10);

// A date parses as midnight in UTC, where every day is as long as the next.
export const shiftDate = (date: DateKey, days: number) => utcDateAt(Date.parse(date) + days * DAY);

export const daysBetween = (earlier: DateKey, later: DateKey) =>
  (Date.parse(later) - Date.parse(earlier)) / DAY;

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
const midnightOffsets = new Map<string, number>();

function offsetAtMidnight(day: number, zone: string) {
  const key = `${day} ${zone}`;
  const offset = midnightOffsets.get(key) ?? lookUpOffset(day * DAY, zone);
  midnightOffsets.set(key, offset);
  return offset;
}

const offsetAllDay = memoizeLast((day: number, zone: string) => {
  const offset = offsetAtMidnight(day, zone);
  return offset === offsetAtMidnight(day + 1, zone) ? offset : undefined;
});

/** How far a zone's clocks are ahead of UTC. */
export const offsetAt = (instant: Instant, zone: string) =>
  offsetAllDay(Math.floor(instant / DAY), zone) ?? lookUpOffset(instant - (instant % MINUTE), zone);

/** What a zone's clocks show, as milliseconds since they showed 1970. */
export const wallTimeAt = (instant: Instant, zone: string) => instant + offsetAt(instant, zone);

const keyOfDay = memoizeLast((day: number) => utcDateAt(day * DAY));

/** The date and the hour that a zone's clocks show, and when that hour ends. */
export function clockHourAt(instant: Instant, zone: string) {
  const offset = offsetAt(instant, zone);
  const hours = Math.floor((instant + offset) / HOUR);
  const day = Math.floor(hours / 24);
  return { date: keyOfDay(day), hour: hours - day * 24, to: (hours + 1) * HOUR - offset };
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
  const from = instantOf(date, `${String(hour).padStart(2, '0')}:00`, zone);
  return { from, to: from + HOUR };
};

export const isNight = (hour: number) => hour < 6 || hour >= 22;

export const wakingHoursOf = (date: DateKey, zone: string) => ({
  from: instantOf(date, '06:00', zone),
  to: instantOf(date, '22:00', zone),
});

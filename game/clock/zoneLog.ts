import type { DateKey, DateRange, Instant, TimeRange } from '@/types/time';
import type { ZoneEntry } from '@/types/timeline';

import { DAY, dateAt, endOfDate, startOfDate } from '../time/calendar';
import { joined, widened, within } from '../time/ranges';

export type ZoneLog = readonly ZoneEntry[];

export const zoneAt = (zones: ZoneLog, instant: Instant) =>
  (zones.findLast(({ from }) => from <= instant) ?? zones[0])?.zone ?? 'UTC';

export const loggedDateAt = (zones: ZoneLog, instant: Instant) =>
  dateAt(instant, zoneAt(zones, instant));

/** A range, cut wherever the zone changes. */
function staysIn(zones: ZoneLog, range: TimeRange) {
  const near = zones.slice(
    Math.max(
      0,
      zones.findLastIndex(({ from }) => from <= range.from),
    ),
  );
  const stays = near.map(({ from, zone }, index) => ({
    from: index === 0 ? -Infinity : from,
    to: near[index + 1]?.from ?? Infinity,
    zone,
  }));
  return within(stays, range);
}

/** The earliest and the latest date in a range, which after a flight west need not be at its ends. */
export function loggedDatesOf(zones: ZoneLog, range: TimeRange): DateRange {
  const dates = staysIn(zones, range)
    .flatMap(({ from, to, zone }) => [dateAt(from, zone), dateAt(to - 1, zone)])
    .sort();
  const first = dates[0] ?? loggedDateAt(zones, range.from);
  return { first, last: dates.at(-1) ?? first };
}

/** Holds a date in every zone. */
export const timeAround = (date: DateKey) =>
  widened({ from: Date.parse(date), to: Date.parse(date) + DAY }, DAY);

const wholeOf = (date: DateKey, zone: string) => ({
  from: startOfDate(date, zone),
  to: endOfDate(date, zone),
});

/** The time that the log puts on a date, or on some part of it. */
export const timeOn = (zones: ZoneLog, date: DateKey, partOf = wholeOf) =>
  joined(
    staysIn(zones, timeAround(date)).flatMap((stay) => within([partOf(date, stay.zone)], stay)),
  );

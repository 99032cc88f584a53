import type { Slot } from '@/types/ledger';
import type { DateKey, DateRange, Instant, TimeRange } from '@/types/time';
import type { ZoneEntry } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { DAY, HOUR, clockHourAt, dateAt, offsetAt, wholeOf } from '../time/calendar';
import { inOrder, joined, widened, within, without } from '../time/ranges';

export type ZoneLog = readonly ZoneEntry[];

export const zoneAt = (zones: ZoneLog, instant: Instant) =>
  (zones.findLast(({ from }) => from <= instant) ?? zones[0])?.zone ?? 'UTC';

export const loggedDateAt = (zones: ZoneLog, instant: Instant) =>
  dateAt(instant, zoneAt(zones, instant));

/** A range, cut wherever the zone changes. */
function staysIn(zones: ZoneLog, range: TimeRange) {
  const edgeOf = (index: number) => (index > 0 ? (zones[index]?.from ?? Infinity) : -Infinity);
  const stays = zones.map(({ zone }, at) => ({ zone, from: edgeOf(at), to: edgeOf(at + 1) }));
  return within(stays, range);
}

/** One log in the time that is `taken`, and another in the rest. */
export function spliceZones(one: ZoneLog, taken: readonly TimeRange[], other: ZoneLog) {
  const rest = without([{ from: 0, to: Infinity }], taken).flatMap((time) => staysIn(other, time));
  return inOrder([...joined(taken).flatMap((time) => staysIn(one, time)), ...rest])
    .filter(({ zone }, index, all) => zone !== all[index - 1]?.zone)
    .map(({ from, zone }) => ({ from, zone }));
}

/** The steps of the hour before some read time may be filed too, as a source's first proves nothing. */
export const asFiled = ({ from, to }: TimeRange) => ({ from: from - HOUR, to });

/** The time in a range for which two logs name zones whose clocks differ. */
export const disputedIn = (range: TimeRange, one: ZoneLog, other: ZoneLog) =>
  staysIn(one, range)
    .flatMap((stay) => staysIn(other, stay))
    .filter(({ from, zone }) => offsetAt(from, zone) !== offsetAt(from, zoneAt(one, from)));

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

/** The time that the log puts on a date, or on some part of it. */
export const timeOn = (zones: ZoneLog, date: DateKey, partOf = wholeOf) =>
  joined(
    staysIn(zones, timeAround(date)).flatMap((stay) => within([partOf(date, stay.zone)], stay)),
  );

/** From an instant until the hour, the zone or the XP rate changes, or a cut comes. */
export function slotFrom({ timeline, progress }: Walker, from: Instant): Slot {
  const { zones, cuts } = timeline;
  const { date, hour, to: endOfHour } = clockHourAt(from, zoneAt(zones, from));
  const nextZone = zones[zones.findLastIndex((entry) => entry.from <= from) + 1];
  const nextCut = cuts.find(({ at }) => at > from);
  let to = Math.min(endOfHour, nextZone?.from ?? Infinity, nextCut?.at ?? Infinity);
  const boosts = progress.boosts.filter((boost) => boost.to > from);
  for (const boost of boosts) to = Math.min(to, boost.from > from ? boost.from : boost.to);
  return { from, to, date, hour, isBoosted: boosts.some((boost) => boost.from <= from) };
}

/** The slots that some ranges touch. Both are oldest first. */
export function slotsOver(walker: Walker, ranges: readonly TimeRange[]): Slot[] {
  const slots: Slot[] = [];
  let laidUntil = -Infinity;
  for (const { from, to } of ranges) {
    while (laidUntil < to && from < to) {
      const slot = slotFrom(walker, Math.max(from, laidUntil));
      slots.push(slot);
      laidUntil = slot.to;
    }
  }
  return slots;
}

export const slotsIn = (walker: Walker, range: TimeRange) =>
  within(slotsOver(walker, [range]), range);

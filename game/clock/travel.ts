import type { StepPoint } from '@/types/ledger';
import type { LocalTime, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { slotsIn, zoneAt } from './zoneLog';
import { excuseDays, reviseTime } from '../counting/readTime';
import { DAY, HOUR, dateAt, hourAt, isNight, offsetAt } from '../time/calendar';
import { lengthOf, overlap, widened } from '../time/ranges';

/** Zones this far apart, or a clock this far out, can cost a day its steps. */
export const DISRUPTION = 3 * HOUR;
/** A move is looked for no further back than this. */
const LONGEST_MOVE = 90 * DAY;

/** Passes over the days from one look to the next, if their zones are far apart. */
export function excuseTravel(walker: Walker, last: LocalTime, next: LocalTime): Walker {
  const apart = Math.abs(offsetAt(next.now, last.zone) - offsetAt(next.now, next.zone));
  const dates = [last, next].map(({ now, zone }) => dateAt(now, zone));
  return apart >= DISRUPTION ? excuseDays(walker, dates, 'travel') : walker;
}

/** Logs a zone from the end of some time in which no step has been filed. `placeMove` may bring it forward. */
export function logMove(walker: Walker, { from, to }: TimeRange, zone: string): Walker {
  const before = walker.timeline.zones.filter((entry) => entry.from < to);
  const after = walker.timeline.zones.filter((entry) => entry.from > to);
  const earliest = Math.max(from, to - LONGEST_MOVE, (before.at(-1)?.from ?? to) + 1);
  // A phone takes its new zone on landing, so the steps just before a look are the walk off the plane.
  const move = to - earliest > HOUR ? { from: earliest, to } : null;
  const entry = { from: move ? to : Math.min(earliest, to), zone };
  const zones = [...before, entry, ...after];
  return reviseTime(walker, { zones, move }, [widened({ from, to }, DAY)]);
}

/** Puts the move at the hour that leaves the fewest steps at night, and of several at the latest. */
export function placeMove(walker: Walker, found: readonly StepPoint[]): Walker {
  const { move, zones } = walker.timeline;
  if (!move) return walker;
  const points = found.filter((point) => point.steps > 0 && overlap(point, move) > 0);
  let nightSteps = 0;
  let best = { at: move.from, nightSteps };
  for (const slot of slotsIn(walker, move)) {
    const isNightThere = isNight(hourAt((slot.from + slot.to) / 2, zoneAt(zones, move.to)));
    const sign = Number(isNight(slot.hour)) - Number(isNightThere);
    const shareOf = (point: StepPoint) => (point.steps * overlap(point, slot)) / lengthOf(point);
    if (sign !== 0) nightSteps += sign * Math.round(sum(points.map(shareOf)));
    if (nightSteps <= best.nightSteps) best = { at: slot.to, nightSteps };
  }
  const placed = zones.map(({ from, zone }) => ({ from: from === move.to ? best.at : from, zone }));
  return reviseTime(walker, { zones: placed, move: null }, [widened(move, DAY)]);
}

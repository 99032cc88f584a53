import type { ClosedDay, OpenDay } from '@/types/day';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, Instant, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { apportion, indices, sum } from '@/utils/numbers';

import { horizonOf, lastSeen } from './ledger';
import { ownSteps } from '../days/day';
import { changeClosedDay } from '../days/pastDays';
import { MINUTE, overlap } from '../time/calendar';

export const ACTIVE_MINUTE_STEPS = 60;

export const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE);

/** How many clock minutes a range touches. */
export const minuteCount = ({ from, to }: TimeRange) =>
  Math.max(1, Math.ceil(to / MINUTE) - minuteOf(from));

const countActive = (minutes: readonly number[]) =>
  minutes.filter((steps) => steps >= ACTIVE_MINUTE_STEPS).length;

/** A point's steps, evenly over the minutes that it touches. */
export function spreadOverMinutes(point: StepPoint): number[] {
  const weights = indices(minuteCount(point)).map((index) => {
    const from = (minuteOf(point.from) + index) * MINUTE;
    return overlap(point, { from, to: from + MINUTE });
  });
  return apportion(point.steps, weights);
}

/** Steps in each minute that a range touches. */
export function minutesFromPoints(points: readonly StepPoint[], range: TimeRange): number[] {
  const minutes = new Array<number>(minuteCount(range)).fill(0);
  for (const point of points) {
    if (point.to <= range.from || point.from >= range.to) continue;
    const offset = minuteOf(point.from) - minuteOf(range.from);
    spreadOverMinutes(point).forEach((steps, index) => {
      const held = minutes[offset + index];
      if (held !== undefined) minutes[offset + index] = held + steps;
    });
  }
  return minutes;
}

function changeMinutes(
  today: OpenDay,
  from: Instant,
  counts: readonly number[],
  combine: (held: number, count: number, index: number) => number,
): OpenDay {
  const offset = minuteOf(from) - minuteOf(today.start);
  const missing = Math.max(0, offset + counts.length - today.minutes.length);
  const minutes = today.minutes.concat(new Array<number>(missing).fill(0));
  const after = counts.map((count, index) => combine(minutes[offset + index] ?? 0, count, index));
  const before = minutes.splice(offset, after.length, ...after);
  const activeMinutes = Math.max(0, today.activeMinutes + countActive(after) - countActive(before));
  return { ...today, minutes, activeMinutes };
}

/** Places watched steps, all of one date, in their minutes. */
export function addWatchedMinutes(walker: Walker, date: DateKey, point: StepPoint): Walker {
  const counts = spreadOverMinutes(point);
  if (date === walker.today.date) {
    const today = changeMinutes(walker.today, point.from, counts, (held, count) => held + count);
    return { ...walker, today };
  }
  return changeClosedDay(walker, date, (day) => ({
    ...day,
    activeMinutes: day.activeMinutes + countActive(counts),
  }));
}

export interface MinuteQuery extends TimeRange {
  date: DateKey;
  /** The minutes already held, which spare a source from reading those parts again. */
  known: number[];
}

/** The days whose minutes the phone's history should be asked for, today first. */
export function minuteQueries({ today, pastDays, ledger }: Walker): MinuteQuery[] {
  const closed = pastDays.recent.filter((day) => day.minutesPending && day.end > horizonOf(ledger));
  const open = today.steps > 0 ? [{ ...today, end: lastSeen(ledger) }] : [];
  return [...open, ...closed]
    .map(({ date, start, end }) => {
      const from = Math.max(start, ledger.countingSince);
      const known =
        date === today.date ? today.minutes.slice(minuteOf(from) - minuteOf(start)) : [];
      return { date, from, to: end, known };
    })
    .filter((query) => query.from < query.to);
}

function confirmMinutes(day: ClosedDay, counts: readonly number[], settledAt: Instant): ClosedDay {
  const recorded = sum(counts);
  const active = countActive(counts);
  return {
    ...day,
    activeMinutes: recorded >= day.steps ? active : Math.max(active, day.activeMinutes),
    minutesPending: recorded < ownSteps(day) && day.end > settledAt,
  };
}

export function applyMinutes(walker: Walker, query: MinuteQuery, counts: number[]): Walker {
  if (query.date !== walker.today.date) {
    return changeClosedDay(walker, query.date, (day) =>
      day.end === query.to ? confirmMinutes(day, counts, walker.ledger.settledAt) : day,
    );
  }
  // History may lag, so from its last steps onward the watch's minutes stand.
  const lastRecorded = counts.findLastIndex((count) => count > 0);
  const today = changeMinutes(walker.today, query.from, counts, (held, count, index) =>
    index < lastRecorded ? count : Math.max(held, count),
  );
  return { ...walker, today };
}

import type { StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';

import type { SlotCount } from './points';
import { MINUTE } from '../time/calendar';

export const ACTIVE_MINUTE_STEPS = 60;

/** Minutes of the clock are counted from 1970. */
export const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE);

export const countActive = (stepsByMinute: Iterable<number>) =>
  [...stepsByMinute].filter((steps) => steps >= ACTIVE_MINUTE_STEPS).length;

/** Steps by minute. Each point's steps fall evenly over its time. */
export function minutesOf(points: readonly StepPoint[]) {
  const minutes = new Map<number, number>();
  for (const { from, to, steps } of points) {
    for (let minute = minuteOf(from), given = 0; given < steps; minute++) {
      const end = (minute + 1) * MINUTE;
      const due = end >= to ? steps : Math.round((steps * (end - from)) / (to - from));
      minutes.set(minute, (minutes.get(minute) ?? 0) + due - given);
      given = due;
    }
  }
  return minutes;
}

/** Gives the slots their active minutes, from the points of a few minutes each that they lie over. */
export function withActiveMinutes<Part extends SlotCount>(slots: Part[], points: StepPoint[]) {
  const timed = slots.map((slot) => ({ ...slot, count: { ...slot.count } }));
  let place = 0;
  minutesOf(points).forEach((steps, minute) => {
    if (steps < ACTIVE_MINUTE_STEPS) return;
    while ((timed[place]?.to ?? Infinity) <= minute * MINUTE) place++;
    const count = timed[place]?.count;
    if (count) count.activeMinutes++;
  });
  return timed;
}

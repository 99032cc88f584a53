import type { StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';

import type { SlotCount } from './points';
import { MINUTE } from '../time/calendar';

export const ACTIVE_MINUTE_STEPS = 60;

/** Minutes of the clock are counted from 1970. */
export const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE);

const isActive = (steps: number) => steps >= ACTIVE_MINUTE_STEPS;
export const countActive = (byMinute: Iterable<number>) => [...byMinute].filter(isActive).length;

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
  const active: Instant[] = [];
  minutesOf(points).forEach((steps, minute) => isActive(steps) && active.push(minute * MINUTE));
  let given = 0;
  return slots.map((slot) => {
    const before = given;
    while ((active[given] ?? Infinity) < slot.to) given++;
    return { ...slot, count: { ...slot.count, activeMinutes: given - before } };
  });
}

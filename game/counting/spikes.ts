import { SECOND } from '../time/calendar';

const FASTEST_STEPS_PER_SECOND = 6;
/** A sensor may hold back this many steps and then deliver them at once. */
export const LARGEST_BATCH = 360;
/** It also waits for about this many before it believes that a walk has begun. */
const FIRST_STEPS = 20;

const mostWalkable = (duration: number) =>
  (Math.max(0, duration) / SECOND) * FASTEST_STEPS_PER_SECOND;

/** Anything more is a sensor's fault. */
export const isPossible = (steps: number, duration: number) =>
  steps <= mostWalkable(duration) + LARGEST_BATCH;

/** Any other rise of the live sensor is left for a second source to confirm. */
export const isPlausible = (rise: number, duration: number) =>
  rise > 0 && rise <= Math.min(LARGEST_BATCH, mostWalkable(duration) + FIRST_STEPS);

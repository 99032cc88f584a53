import { liesIn, stepsOf } from '@/game/counting/points';
import type { TimeRange } from '@/types/time';

import type { StepHistory } from './StepSource';

/** More than anyone has walked in the days that a phone remembers. */
const MOST_STEPS = 2_000_000;

/** A phone's answer in whole steps. Nonsense is a failed read. */
export function soundCount(steps: number) {
  if (!(steps >= 0 && steps <= MOST_STEPS))
    throw new RangeError(`The phone counted ${steps} steps`);
  return Math.round(steps);
}

/** The steps that history places wholly inside a range. */
export async function countInside(history: StepHistory | undefined, { from, to }: TimeRange) {
  if (!history) throw new Error('This phone keeps no step history');
  const points = await history.readRanges([{ from, to, steps: 0 }]);
  return stepsOf(points.filter((point) => liesIn(point, { from, to })));
}

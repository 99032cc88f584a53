import { stepsInside } from '@/game/counting/points';
import type { Instant } from '@/types/time';

import type { StepHistory } from './StepSource';

/** The steps that history places wholly between two instants. */
export async function countBetween(history: StepHistory, from: Instant, to: Instant) {
  return stepsInside({ from, to }, await history.readRange([from, to]));
}

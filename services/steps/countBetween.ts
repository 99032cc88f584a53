import type { Instant } from '@/types/time';
import { sum } from '@/utils/numbers';

import type { StepHistory } from './StepSource';

/** The steps that history places wholly between two instants. */
export async function countBetween(history: StepHistory, from: Instant, to: Instant) {
  const points = await history.readRange([from, to]);
  return sum(points.map((point) => (point.from >= from && point.to <= to ? point.steps : 0)));
}

import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { followClock } from './clockCorrection';
import { keepsHistory, spansOf } from './ledger';
import { applyWatch, newWatch } from './watch';

/**
 * Gives a stored walker the steps that were counted in memory while storage could not be read.
 * A phone with history needs none of this, as the next reading covers that time.
 */
export function carryOverSteps(stored: Walker, inMemory: Walker, time: LocalTime): Walker {
  if (keepsHistory(stored.ledger) || keepsHistory(inMemory.ledger)) return stored;
  return spansOf(inMemory.ledger).reduce(
    (walker, span) => applyWatch(walker, newWatch(span.from), span.steps, span.to),
    followClock(stored, time),
  );
}

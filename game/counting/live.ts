import type { Ledger, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { credit } from './credit';
import { keepsHistory, spansOf } from './ledger';
import { countActive, minuteOf, minutesOf } from './minutes';
import { countOfSteps } from '../days/count';
import { MINUTE, SECOND } from '../time/calendar';
import { withLedger } from '../walker/walker';

const FASTEST_STEPS_PER_SECOND = 6;
/** A sensor may hold back this many steps and then deliver them at once. */
export const LARGEST_BATCH = 360;
/** It also waits for about this many before it believes that a walk has begun. */
const FIRST_STEPS = 20;

/** One subscription to the live sensor, whose values are totals since it began. */
export interface LiveCount {
  value: number;
  changedAt: Instant;
  /** The start of the span that it counts for, and its own count of that span. */
  spanFrom: Instant;
  spanSteps: number;
  /** What the counter, if there is one, stood at when this value was 0. */
  counterBase: number | null;
}

const counterBaseOf = ({ counter }: Ledger, value: number) => counter && counter.steps - value;

export const newLiveCount = (ledger: Ledger, value = 0, changedAt = ledger.seenAt): LiveCount => ({
  value,
  changedAt,
  spanFrom: ledger.current.from,
  spanSteps: ledger.current.steps,
  counterBase: counterBaseOf(ledger, value),
});

/** If not, its next batch could hold steps of an earlier span, or some that the counter has given. */
export const isInStep = (count: LiveCount, ledger: Ledger) =>
  count.spanFrom === ledger.current.from &&
  count.counterBase === counterBaseOf(ledger, count.value);

/** Whether a reading will bring in whatever the live sensor misses. */
export const hasSecondSource = (ledger: Ledger) => keepsHistory(ledger) || ledger.counter !== null;

const mostWalkable = (duration: number) =>
  (Math.max(0, duration) / SECOND) * FASTEST_STEPS_PER_SECOND;

/** Anything more is a sensor's fault. */
export const isPossible = (steps: number, duration: number) =>
  steps <= mostWalkable(duration) + LARGEST_BATCH;

/** Anything else is left for the second source to confirm. */
export const isPlausible = (rise: number, duration: number) =>
  rise > 0 && rise <= Math.min(LARGEST_BATCH, mostWalkable(duration) + FIRST_STEPS);

/**
 * Places a batch in its clock minutes. `latest` holds the steps already seen in the latest one.
 * The batch was walked just now, however long the sensor had been still.
 */
export function placeBatch(latest: StepPoint[], { from, to, steps }: StepPoint) {
  const batch = { from: Math.min(to - 1, Math.max(from, to - MINUTE)), to, steps };
  const minutes = minutesOf([...latest, batch]);
  const last = minuteOf(to - 1);
  return {
    activeMinutes: countActive(minutes.values()) - countActive(latest.map((each) => each.steps)),
    latest: [{ from: last * MINUTE, to: (last + 1) * MINUTE, steps: minutes.get(last) ?? 0 }],
  };
}

/** The live sensor proposes `steps` for the current span. */
export function applyLive(walker: Walker, steps: number, activeMinutes: number): Walker {
  const { current, counter } = walker.ledger;
  const rise = steps - current.steps;
  if (rise <= 0) return walker;
  const raised = withLedger(walker, {
    current: { ...current, steps },
    counter: counter && { ...counter, steps: counter.steps + rise },
  });
  const gain = countOfSteps(rise, current.isBoosted, activeMinutes);
  return credit(raised, current, gain, () => spansOf(raised.ledger));
}

import type { Tally } from '@/types/day';
import type { Slot, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { LARGEST_BATCH, addToCounter, isPossible, spreadLump } from './counter';
import { hasSecondSource } from './ledger';
import { ACTIVE_MINUTE_STEPS, countActive, minuteOf, minutesOf } from './minutes';
import { stepsOf } from './points';
import { raiseDay, withMore } from './tally';
import { slotFrom } from '../clock/zoneLog';
import { countOfSteps } from '../days/count';
import { hourOf } from '../days/day';
import { allDays, dayOrBlank } from '../days/pastDays';
import { MINUTE } from '../time/calendar';

/** One subscription to the live sensor, whose values are totals since it began. */
export interface LiveCount {
  slot: Slot;
  /** What the day held at the subscription, and all that the sensor has seen since. */
  said: Tally;
  value: number;
  changedAt: Instant;
  /** The steps in the minute of the latest change. */
  minute: StepPoint;
}

/** The sensor waits for about this many steps before it believes that a walk has begun. */
const FIRST_STEPS = 20;

/** Any other rise is left for a second source to confirm. */
export const isPlausible = (rise: number, duration: number) =>
  rise > 0 && rise <= LARGEST_BATCH && isPossible(rise, duration, FIRST_STEPS);

const atInstant = (to: Instant, steps: number): StepPoint => ({ from: to - 1, to, steps });

export function beginLive(walker: Walker): LiveCount {
  const now = walker.ledger.seenAt;
  const slot = slotFrom(walker, now);
  const said = dayOrBlank(walker, slot.date);
  // This minute may be one of the hour's active minutes already.
  const steps = hourOf(said, slot.hour).activeMinutes > 0 ? ACTIVE_MINUTE_STEPS : 0;
  return { slot, said, value: 0, changedAt: now, minute: atInstant(now, steps) };
}

/** If not, its next value could hold steps of another slot, or some that another source has given. */
export function isInStep({ slot, said }: LiveCount, walker: Walker) {
  if (!hasSecondSource(walker.ledger)) return true;
  const { to, hour, isBoosted } = slotFrom(walker, walker.ledger.seenAt);
  const isSameSlot = to === slot.to && hour === slot.hour && isBoosted === slot.isBoosted;
  return isSameSlot && dayOrBlank(walker, slot.date).counted.steps === said.counted.steps;
}

/** A batch was walked just now, however long the sensor had been still. */
function takeBatch(walker: Walker, live: LiveCount, steps: number) {
  const now = walker.ledger.seenAt;
  const from = Math.min(now - 1, Math.max(live.changedAt, now - MINUTE));
  const minutes = minutesOf([live.minute, { from, to: now, steps }]);
  const active = countActive(minutes.values()) - countActive([live.minute.steps]);
  const { hour, isBoosted } = live.slot;
  const said = withMore(live.said, [{ hour, count: countOfSteps(steps, isBoosted, active) }]);
  const minute = atInstant(now, minutes.get(minuteOf(now - 1)) ?? 0);
  const next = { ...live, said, value: live.value + steps, changedAt: now, minute };
  return { walker: addToCounter(raiseDay(walker, said), 'liveSteps', steps), live: next };
}

/** Takes the sensor's next value. Null if it needs a new subscription and a second source's word. */
export function takeLive(walker: Walker, live: LiveCount, value: number) {
  const now = walker.ledger.seenAt;
  const steps = value - live.value;
  const duration = now - live.changedAt;
  if (hasSecondSource(walker.ledger)) {
    const isBelieved = isInStep(live, walker) && isPlausible(steps, duration);
    return isBelieved ? takeBatch(walker, live, steps) : null;
  }

  // With nothing to check them against, all steps that are possible count.
  const { slot, said } = beginLive(walker);
  if (steps > 0 && steps <= LARGEST_BATCH) return takeBatch(walker, { ...live, slot, said }, steps);
  const lump = { from: live.changedAt, to: now, steps };
  const spread = steps > 0 && isPossible(steps, duration) ? spreadLump(walker, lump) : walker;
  return { walker: spread, live: { ...live, value, changedAt: now } };
}

/** Keeps the steps counted in memory while storage was unread, where no reading will bring them. */
export function carryOverSteps(stored: Walker, inMemory: Walker): Walker {
  const { countingSince, seenAt } = inMemory.ledger;
  const lump = { from: countingSince, to: seenAt, steps: stepsOf(allDays(inMemory)) };
  return lump.steps === 0 || hasSecondSource(stored.ledger) ? stored : spreadLump(stored, lump);
}

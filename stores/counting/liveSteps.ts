import { followClock } from '@/game/clock/followClock';
import { advance, cutSpan, isInCurrentSpan } from '@/game/counting/advance';
import {
  LARGEST_BATCH,
  applyLive,
  hasSecondSource,
  isInStep,
  isPlausible,
  isPossible,
  newLiveCount,
  placeBatch,
  type LiveCount,
} from '@/game/counting/live';
import { spreadLump } from '@/game/counting/lumps';
import type { StepSource } from '@/services/steps/StepSource';
import type { StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import type { Records } from '../records';

/** Counts steps as the sensor reports them. It calls `confirm` for a rise that it does not believe. */
export function createLiveSteps(source: StepSource, records: Records, confirm: () => void) {
  let live: { count: LiveCount; unsubscribe?: () => void } | undefined;
  let latestMinute: StepPoint[] = [];

  function stop() {
    live?.unsubscribe?.();
    live = undefined;
  }

  function countBatch(walker: Walker, spanSteps: number, batch: StepPoint) {
    const { activeMinutes, latest } = placeBatch(latestMinute, batch);
    latestMinute = latest;
    void records.commit(applyLive(walker, spanSteps + batch.steps, activeMinutes));
  }

  /** With nothing to check them against, all steps that are possible count. */
  function countUnchecked(batch: StepPoint) {
    if (!(batch.steps > 0 && isPossible(batch.steps, batch.to - batch.from))) return;
    const walker = followClock(records.walker(), records.time());
    if (batch.steps > LARGEST_BATCH) void records.commit(spreadLump(walker, batch));
    else countBatch(walker, walker.ledger.current.steps, batch);
  }

  function take(count: LiveCount, value: number): LiveCount {
    const [walker, time] = [records.walker(), records.time()];
    const batch = { from: count.changedAt, to: time.now, steps: value - count.value };
    const isInSpan = isInStep(count, walker.ledger) && isInCurrentSpan(walker, time);
    if (!hasSecondSource(walker.ledger)) {
      countUnchecked(batch);
    } else if (isInSpan && isPlausible(batch.steps, time.now - count.changedAt)) {
      countBatch(advance(walker, time), count.spanSteps, batch);
      return { ...count, value, changedAt: time.now, spanSteps: count.spanSteps + batch.steps };
    } else {
      // A count that fell may jump back.
      if (batch.steps > 0) records.applyNow(cutSpan);
      else subscribe();
      confirm();
    }
    return newLiveCount(records.walker().ledger, value, time.now);
  }

  function subscribe() {
    stop();
    records.applyNow(cutSpan);
    const subscription: typeof live = (live = { count: newLiveCount(records.walker().ledger) });
    subscription.unsubscribe = source.subscribe((total) => {
      const value = Math.max(0, Math.round(total));
      if (live !== subscription || !Number.isFinite(value) || value === subscription.count.value)
        return;
      subscription.count = take(subscription.count, value);
    });
  }

  function follow() {
    const { phase, access, inForeground, walker } = records.store.getState();
    if (phase !== 'walking' || access !== 'granted') return stop();
    const isBehind = live && hasSecondSource(walker.ledger) && !isInStep(live.count, walker.ledger);
    if (inForeground && (!live || isBehind)) subscribe();
  }

  return {
    follow,
    stop,
    pause() {
      // A sensor that is the only source stays on, for the lump that it brings on return.
      if (hasSecondSource(records.walker().ledger)) stop();
    },
  };
}

import { followClock } from '@/game/clock/followClock';
import { hasSecondSource } from '@/game/counting/ledger';
import { beginLive, isInStep, takeLive, type LiveCount } from '@/game/counting/live';
import type { StepSource } from '@/services/steps/StepSource';

import type { Records } from '../records';

/** Counts steps as the sensor reports them. It calls `confirm` for a rise that it does not believe. */
export function createLiveSteps(source: StepSource, records: Records, confirm: () => void) {
  let subscription: { count: LiveCount; end?: () => void } | undefined;

  function stop() {
    subscription?.end?.();
    subscription = undefined;
  }

  function subscribe() {
    stop();
    const count = beginLive(followClock(records.walker(), records.time()));
    const own: typeof subscription = { count };
    subscription = own;
    own.end = source.subscribe((total) => {
      const value = Math.max(0, Math.round(total));
      if (subscription !== own || !Number.isFinite(value) || value === own.count.value) return;
      void records.updateAndSave((walker) => {
        const taken = takeLive(walker, own.count, value);
        own.count = taken?.live ?? own.count;
        return taken?.walker ?? walker;
      });
      if (own.count.value === value) return;
      if (subscription === own) subscribe();
      confirm();
    });
  }

  return {
    stop,

    follow() {
      const { phase, access, inForeground, walker } = records.store.getState();
      if (phase !== 'walking' || access !== 'granted') return stop();
      if (inForeground && !(subscription && isInStep(subscription.count, walker))) subscribe();
    },

    pause() {
      // A sensor that is the only source stays on, for the lump that it brings on return.
      if (hasSecondSource(records.walker().ledger)) stop();
    },
  };
}

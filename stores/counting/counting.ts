import { followClock } from '@/game/clock/followClock';
import { isInCurrentSpan } from '@/game/counting/advance';
import { edgeAfter } from '@/game/counting/spans';
import { summariseAbsence } from '@/game/news/absence';
import { MINUTE } from '@/game/time/calendar';
import { withProgress } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import type { Walker } from '@/types/walker';

import { createLiveSteps } from './liveSteps';
import { createSync } from './sync';
import type { Celebrations } from '../celebrations';
import type { Records } from '../records';

/** History lags, so an open app looks again now and then. */
const REREAD_AFTER = 5 * MINUTE;

const seeRepair = (walker: Walker) =>
  walker.progress.hasUnseenRepair ? withProgress(walker, { hasUnseenRepair: false }) : walker;

/** Decides when to sync, and keeps the live sensor and the clock running while the app is on screen. */
export function createCounting(phone: Phone, records: Records, { hold }: Celebrations) {
  const { store } = records;
  const live = createLiveSteps(phone.steps, records, () => void sync());
  const { sync, cancel } = createSync(phone, records, { followLive: live.follow, hold });
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    const { now, zone } = records.time();
    const edge = edgeAfter(now, zone, records.walker().progress.boosts);
    clearTimeout(timer);
    timer = setTimeout(tick, Math.min(edge - now, MINUTE - (now % MINUTE)));
  }

  function tick() {
    const time = records.time();
    store.setState({ time });
    scheduleTick();
    const { walker, reading, writeFailed, access } = store.getState();
    const isStale = access === 'granted' && time.now - walker.ledger.readAt >= REREAD_AFTER;
    if (isStale || reading === 'failed' || !isInCurrentSpan(walker, time)) void sync();
    else if (writeFailed) void records.flush();
  }

  /** Like `sync`, but it also tries again what an earlier one could not fill. */
  function syncAfresh() {
    store.setState({ reading: 'pending' });
    return sync();
  }

  async function catchUp() {
    const { lastVisit } = store.getState();
    if (!(await syncAfresh())) return;
    store.setState(({ walker, game, away, inForeground }) => ({
      away: inForeground
        ? (summariseAbsence(lastVisit, walker, game.lifetime.totalXp) ?? away)
        : null,
    }));
  }

  function pause() {
    cancel();
    clearTimeout(timer);
    live.pause();
  }

  return {
    sync,
    syncAfresh,
    catchUp,
    pause,

    async resume() {
      if (!records.isWalking()) return;
      store.setState({ lastVisit: records.walker().lastVisit });
      records.apply(seeRepair);
      scheduleTick();
      await catchUp();
    },

    stop() {
      pause();
      live.stop();
    },

    /**
     * Applies a rule to the walker as of now, if storage takes it. Resolves to false, with nothing
     * changed, if it does not. The rule may run twice.
     */
    async changeOrRefuse(change: (walker: Walker) => Walker) {
      const isSaved = await records.updateIfSaved((walker) =>
        change(followClock(walker, records.time())),
      );
      live.follow();
      if (!store.getState().game.caughtUp) void sync();
      return isSaved;
    },
  };
}

export type Counting = ReturnType<typeof createCounting>;

import { slotFrom } from '@/game/clock/zoneLog';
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
  const { sync, cancel } = createSync(phone, records, hold);
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Any change may be another source raising today, or a boost beginning.
  store.subscribe(live.follow);

  function scheduleTick({ now } = records.time()) {
    const edge = slotFrom(records.walker(), now).to;
    clearTimeout(timer);
    timer = setTimeout(tick, Math.min(edge - now, MINUTE - (now % MINUTE)));
  }

  function tick() {
    const time = records.time();
    store.setState({ time });
    scheduleTick(time);
    const { walker, reading, writeFailed, access } = store.getState();
    const { seenAt, readAt, zone } = walker.ledger;
    const lastLook = access === 'granted' ? readAt : seenAt;
    const isDue = time.now >= Math.min(lastLook + REREAD_AFTER, slotFrom(walker, lastLook).to);
    if (isDue || reading === 'failed' || time.now < seenAt || time.zone !== zone) void sync();
    else if (writeFailed) void records.flush();
  }

  function pause() {
    cancel();
    clearTimeout(timer);
    live.pause();
  }

  return {
    sync,
    pause,

    async resume() {
      if (!records.isWalking()) return;
      store.setState({ lastVisit: records.walker().lastVisit, reading: 'pending' });
      records.updateInMemory(seeRepair);
      scheduleTick();
      await sync();
    },

    stop() {
      pause();
      live.stop();
    },
  };
}

export type Counting = ReturnType<typeof createCounting>;

import { MINUTE } from '@/game/time/calendar';
import type { AdGate, AdResult } from '@/services/adGate';

import type { AppStore } from './state';

/** Longer than any rewarded ad plays. */
const AD_LIMIT = 2 * MINUTE;

/** The ad gate, made safe to wait for and kept in touch with the connection. */
export function createAds(gate: AdGate, store: AppStore) {
  async function checkConnection() {
    const adsOnline = await gate.isOnline().catch(() => false);
    if (adsOnline !== store.getState().adsOnline) store.setState({ adsOnline });
  }

  // The gate sends no word of a connection, so it is asked as each minute turns on screen.
  store.subscribe(({ time, inForeground }, before) => {
    const minuteOf = ({ now }: typeof time) => Math.floor(now / MINUTE);
    if (inForeground && minuteOf(time) !== minuteOf(before.time)) void checkConnection();
  });

  /** An ad may take the walker out of the app, so its time runs only while the app is in front. */
  const play = () =>
    new Promise<AdResult>((resolve) => {
      let timer = setTimeout(finish, AD_LIMIT, 'failed');
      const unsubscribe = store.subscribe(({ inForeground }, before) => {
        if (inForeground === before.inForeground) return;
        clearTimeout(timer);
        if (inForeground) timer = setTimeout(finish, AD_LIMIT, 'failed');
      });
      function finish(result: AdResult) {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      }
      gate.showRewarded().then(finish, () => finish('failed'));
    });

  return { checkConnection, play };
}

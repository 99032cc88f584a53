import type { AdGate, AdResult } from '@/services/adGate';

import type { PhoneStore } from './phoneState';

/** Gives the scripted result. An ad scripted to complete is handed to `play`, if there is one. */
export function createAdStandIn(state: PhoneStore, play?: () => Promise<AdResult>): AdGate {
  return {
    isOnline: async () => state.getState().ads !== 'offline',
    async showRewarded() {
      const { ads } = state.getState();
      if (ads === 'completed' && play) return play();
      return ads === 'offline' ? 'failed' : ads;
    },
  };
}

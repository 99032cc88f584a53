import { canBoost, startBoost } from '@/game/rewards/boost';
import { dismissSaver, savableStreak, saveStreak } from '@/game/rewards/saver';
import type { AdResult } from '@/services/adGate';
import type { Phone } from '@/services/phone';
import type { Walker } from '@/types/walker';

import { createAds } from './ads';
import type { Celebrations } from './celebrations';
import type { Counting } from './counting/counting';
import type { Records } from './records';

/** The two things that an ad can earn. Each resolves to null when it is not on offer. */
export function createRewards(
  phone: Phone,
  { store, update }: Records,
  counting: Counting,
  celebrations: Celebrations,
) {
  const ads = createAds(phone.ads, store);
  let isPlaying = false;

  async function earn(reward: (walker: Walker) => Walker): Promise<AdResult | null> {
    if (isPlaying) return null;
    isPlaying = true;
    const release = celebrations.hold();
    const { id } = store.getState().walker.profile;
    const result = await ads.play();
    const isSameWalker = store.getState().walker.profile.id === id;
    if (result === 'completed' && isSameWalker) await counting.changeOrRefuse(reward);
    isPlaying = false;
    release();
    return result;
  }

  return {
    checkConnection: ads.checkConnection,

    boost: async () => (canBoost(store.getState().walker) ? earn(startBoost) : null),

    async saveStreak() {
      const { walker, game } = store.getState();
      if (savableStreak(walker, game) === 0) return null;
      return earn((later) => saveStreak(later, walker.today.date));
    },

    dismissSaver: () => update(dismissSaver),
  };
}

import { canBoost, startBoost } from '@/game/rewards/boost';
import { dismissSaver, savableStreak, saveStreak } from '@/game/rewards/saver';
import type { AdResult } from '@/services/adGate';
import type { Phone } from '@/services/phone';
import type { MotionAccess } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { createAds } from './ads';
import type { Celebrations } from './celebrations';
import type { Counting } from './counting/counting';
import type { Records } from './records';

type Reward = (walker: Walker) => Walker;
export type RewardOutcome = AdResult | 'unsaved';

export const lacksMotion = (access: MotionAccess | null) => access !== null && access !== 'granted';

/** The two things that an ad can earn. Each resolves to null when it is not on offer. */
export function createRewards(
  phone: Phone,
  { store, updateAndSave, updateIfSaved, canSave }: Records,
  counting: Counting,
  celebrations: Celebrations,
) {
  const ads = createAds(phone.ads, store);
  let isPlaying = false;

  async function playFor(reward: Reward): Promise<RewardOutcome> {
    const { id } = store.getState().walker.profile;
    if (!(await canSave())) return 'unsaved';
    const result = await ads.play();
    if (result !== 'completed' || store.getState().walker.profile.id !== id) return result;
    // A counter knows only the time between two readings, so one has to part the two XP rates.
    if (store.getState().walker.ledger.counter) await counting.sync();
    return (await updateIfSaved(reward)) ? result : 'unsaved';
  }

  async function earn(reward: Reward) {
    if (isPlaying) return null;
    isPlaying = true;
    const release = celebrations.hold();
    try {
      return await playFor(reward);
    } finally {
      isPlaying = false;
      release();
    }
  }

  return {
    checkConnection: ads.checkConnection,

    async boost() {
      const { walker, access } = store.getState();
      return canBoost(walker) && !lacksMotion(access) ? earn(startBoost) : null;
    },

    async saveStreak() {
      const { walker, game } = store.getState();
      if (savableStreak(walker, game) === 0) return null;
      return earn((later) => saveStreak(later, walker.today.date));
    },

    dismissSaver: () => updateAndSave(dismissSaver),
  };
}

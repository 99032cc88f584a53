import { canBoost, startBoost } from '@/game/rewards/boost';
import { dismissSaver, savableStreak, saveStreak } from '@/game/rewards/saver';
import type { Phone } from '@/services/phone';
import type { MotionAccess } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { createAds } from './ads';
import type { Celebrations } from './celebrations';
import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { AdRequest, RewardOutcome } from './state';

type Grant = (walker: Walker) => Walker;

export const lacksMotion = (access: MotionAccess | null) => access !== null && access !== 'granted';

/** The two things that an ad can earn. Each resolves to null when it is not on offer. */
export function createRewards(
  phone: Phone,
  { store, updateAndSave, updateIfSaved, canSave }: Records,
  counting: Counting,
  celebrations: Celebrations,
) {
  const ads = createAds(phone.ads, store);

  async function playFor(grant: Grant): Promise<RewardOutcome> {
    const { id } = store.getState().walker.profile;
    if (!(await canSave())) return 'unsaved';
    const result = await ads.play();
    if (result !== 'completed' || store.getState().walker.profile.id !== id) return result;
    // A counter knows only the time between two readings, so one has to part the two XP rates.
    if (store.getState().walker.ledger.counter) await counting.sync();
    return (await updateIfSaved(grant)) ? result : 'unsaved';
  }

  async function earn(reward: AdRequest['reward'], grant: Grant) {
    if (store.getState().lastAd?.outcome === 'waiting') return null;
    store.setState({ lastAd: { reward, outcome: 'waiting' } });
    const release = celebrations.hold();
    let outcome: RewardOutcome = 'failed';
    try {
      outcome = await playFor(grant);
      return outcome;
    } finally {
      store.setState({ lastAd: { reward, outcome } });
      release();
    }
  }

  return {
    checkConnection: ads.checkConnection,

    async boost() {
      const { walker, access } = store.getState();
      return canBoost(walker) && !lacksMotion(access) ? earn('boost', startBoost) : null;
    },

    async saveStreak() {
      const { walker, game } = store.getState();
      if (savableStreak(walker, game) === 0) return null;
      return earn('saver', (later) => saveStreak(later, walker.today.date));
    },

    dismissSaver: () => updateAndSave(dismissSaver),
  };
}

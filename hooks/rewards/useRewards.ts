import { useState } from 'react';

import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak, saverSpentOn } from '@/game/rewards/saver';
import { lacksMotion } from '@/stores/rewards';
import type { AdRequest } from '@/stores/state';

import { useAppState } from '../common/useEngine';

export const useAdsOnline = () => useAppState((state) => state.adsOnline);

/** One ad plays at a time, so either reward waits for it. An end from before this screen is old news. */
export function useAdOutcome(reward: AdRequest['reward']) {
  const ad = useAppState((state) => state.lastAd);
  const [earlier] = useState(ad);
  if (ad?.outcome === 'waiting') return 'waiting';
  return ad !== earlier && ad?.reward === reward ? ad.outcome : null;
}

export const useBoost = () =>
  useAppState(({ walker, time, access }) => ({
    cannotCount: lacksMotion(access),
    minutesLeft: boostMinutesLeft(walker, time.now),
    leftToday: boostsLeft(walker),
  }));

export const useSaver = () =>
  useAppState(({ walker, game }) => {
    const { progress, today } = walker;
    return {
      streak: savableStreak(walker, game),
      wasUsedToday: progress.lastSaverUsedDate === today.date && saverSpentOn(walker) !== null,
      isDismissed: progress.saverDismissedOn === today.date,
    };
  });

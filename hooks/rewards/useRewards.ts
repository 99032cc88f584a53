import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak, saverSpentOn } from '@/game/rewards/saver';
import { lacksMotion } from '@/stores/rewards';

import { useAppState } from '../common/useEngine';

export const useAdsOnline = () => useAppState((state) => state.adsOnline);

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

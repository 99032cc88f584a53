import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak } from '@/game/rewards/saver';

import { useAppState } from '../common/useEngine';

export const useBoost = () =>
  useAppState(({ walker, time }) => ({
    minutesLeft: boostMinutesLeft(walker, time.now),
    leftToday: boostsLeft(walker),
  }));

export const useSaver = () =>
  useAppState(({ walker, game }) => ({
    streak: savableStreak(walker, game),
    wasUsedToday: walker.progress.lastSaverUsedDate === walker.today.date,
  }));

import { boostMinutesLeft, boostsLeft } from '@/game/boost';
import { savableStreak } from '@/game/saver';

import { useAppState } from './useEngine';

export const useBoost = () =>
  useAppState(({ walker, time }) => ({
    minutesLeft: boostMinutesLeft(walker, time.now),
    leftToday: boostsLeft(walker),
  }));

export const useSaver = () =>
  useAppState(({ walker, standing }) => ({
    streak: savableStreak(walker, standing),
    wasUsedToday: walker.progress.lastSaverUsedDate === walker.today.date,
  }));

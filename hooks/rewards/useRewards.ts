import { dayOn } from '@/game/days/pastDays';
import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak } from '@/game/rewards/saver';
import { shiftDate } from '@/game/time/calendar';

import { useAppState } from '../common/useEngine';

export const useAdsOnline = () => useAppState((state) => state.adsOnline);

export const useBoost = () =>
  useAppState(({ walker, time }) => ({
    minutesLeft: boostMinutesLeft(walker, time.now),
    leftToday: boostsLeft(walker),
  }));

export const useSaver = () =>
  useAppState(({ walker, game }) => {
    const { progress, today } = walker;
    const streak = savableStreak(walker, game);
    return {
      streak,
      missedDay: streak > 0 ? dayOn(walker, shiftDate(today.date, -1)) : undefined,
      wasUsedToday: progress.lastSaverUsedDate === today.date,
      isDismissed: progress.saverDismissedOn === today.date,
    };
  });

import { whyUnread } from '@/game/days/coverage';
import { dayOn } from '@/game/days/pastDays';
import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak, saverSpentOn } from '@/game/rewards/saver';
import { shiftDate } from '@/game/time/calendar';
import { lacksMotion } from '@/stores/rewards';
import type { Walker } from '@/types/walker';
import { formatCount } from '@/utils/format';

import { useAppState } from '../common/useEngine';

export const useAdsOnline = () => useAppState((state) => state.adsOnline);

export const useBoost = () =>
  useAppState(({ walker, time, access }) => ({
    cannotCount: lacksMotion(access),
    minutesLeft: boostMinutesLeft(walker, time.now),
    leftToday: boostsLeft(walker),
  }));

function describeShortfall(walker: Walker) {
  const date = shiftDate(walker.today.date, -1);
  const day = dayOn(walker, date);
  if (!day || whyUnread(walker, date)) return 'Yesterday wasn’t read in full.';
  return `${formatCount(day.dailyGoal - day.steps, 'step')} short yesterday.`;
}

export const useSaver = () =>
  useAppState(({ walker, game }) => {
    const { progress, today } = walker;
    const streak = savableStreak(walker, game);
    return {
      streak,
      shortfall: streak > 0 && describeShortfall(walker),
      wasUsedToday: progress.lastSaverUsedDate === today.date && saverSpentOn(walker) !== null,
      isDismissed: progress.saverDismissedOn === today.date,
    };
  });

import { daysUpTo } from '@/game/stats/periods';
import { totalOf } from '@/game/stats/shownDays';
import { averageSteps } from '@/game/stats/stats';

import { useShownDates, useShownDays } from './useShownDays';
import { useAppState } from '../common/useEngine';

export function useAverage(windowDays: number) {
  const days = useShownDays(daysUpTo(useShownDates().last, windowDays));
  return {
    steps: useAppState(({ walker, game }) => averageSteps(walker, game.firstDate, windowDays)),
    unreadDays: totalOf(days).unreadDays,
  };
}

import { averageSteps } from '@/game/stats/stats';
import { formatDate, formatDays, formatDistance, formatNumber } from '@/utils/format';

import { useAppState } from '../common/useEngine';

export const useLifetimeFigures = () =>
  useAppState(({ walker, game: { lifetime, firstDate } }) => ({
    isEmpty: lifetime.steps === 0,
    average7: formatNumber(averageSteps(walker, firstDate, 7)),
    average30: formatNumber(averageSteps(walker, firstDate, 30)),
    bestDay: formatNumber(lifetime.bestDay?.steps ?? 0),
    bestDate: lifetime.bestDay && formatDate(lifetime.bestDay.date, walker.today.date),
    steps: formatNumber(lifetime.steps),
    distance: formatDistance(lifetime.distanceCm, walker.profile.units),
    longestStreak: formatDays(lifetime.longestStreak),
  }));

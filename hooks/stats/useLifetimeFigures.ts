import { earlierHistoryOf } from '@/game/stats/earlierHistory';
import { formatDate, formatDays, formatDistance, formatNumber } from '@/utils/format';

import { useAppState } from '../common/useEngine';

export const useLifetimeFigures = () =>
  useAppState(({ walker, game: { lifetime, firstDate } }) => ({
    hasSteps: lifetime.steps > 0,
    hasEarlierHistory: earlierHistoryOf(walker).days > 0,
    bestDay: formatNumber(lifetime.bestDay?.steps ?? 0),
    bestDate: lifetime.bestDay && formatDate(lifetime.bestDay.date, walker.today.date),
    steps: formatNumber(lifetime.steps),
    distance: formatDistance(lifetime.distanceCm, walker.profile.units),
    longestStreak: formatDays(lifetime.longestStreak),
  }));

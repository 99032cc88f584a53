import { useState } from 'react';

import { averageSteps, lastWeekPage, weekOf } from '@/game/stats/stats';
import {
  formatCount,
  formatDate,
  formatDateRange,
  formatDistance,
  formatNumber,
} from '@/utils/format';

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
    longestStreak: formatCount(lifetime.longestStreak, 'day'),
  }));

export function useWeek() {
  const [page, setPage] = useState(0);
  const { pastDays, today, firstDate } = useAppState(({ walker, game }) => ({
    pastDays: walker.pastDays,
    today: walker.today,
    firstDate: game.firstDate,
  }));
  const days = weekOf({ pastDays, today }, page);
  const range = { first: days[0]?.date ?? today.date, last: days.at(-1)?.date ?? today.date };
  return {
    days,
    daysSinceInstall: days.filter((day) => day.date >= firstDate),
    title: formatDateRange(range, today.date),
    hasEarlier: page < lastWeekPage(firstDate, today.date),
    hasLater: page > 0,
    showEarlier: () => setPage(page + 1),
    showLater: () => setPage(page - 1),
  };
}

import { useMemo, useState } from 'react';

import { latestPassedOver } from '@/game/streak/passedOver';
import { bestRuns, countDaysMet } from '@/game/streak/runs';
import { daysBetween } from '@/game/time/calendar';

import { useAppState } from '../common/useEngine';

const BEST_RUNS = 3;
const PASSED_OVER = { atFirst: 3, more: 10 };

const useDays = () =>
  useAppState(({ walker }) => ({ pastDays: walker.pastDays, today: walker.today.date }));

export function useBestRuns() {
  const { pastDays, today } = useDays();
  return { runs: useMemo(() => bestRuns(pastDays, BEST_RUNS), [pastDays]), today };
}

/** Today is among both figures once it is won, and among neither before. */
export function useDaysMet() {
  const { pastDays, today } = useDays();
  const firstDate = useAppState(({ game }) => game.firstDate);
  const wonToday = useAppState(({ walker }) => Number(walker.today.goalMet));
  return {
    met: useMemo(() => countDaysMet(pastDays), [pastDays]) + wonToday,
    all: daysBetween(firstDate, today) + wonToday,
  };
}

export function usePassedOver() {
  const { pastDays, today } = useDays();
  const [count, setCount] = useState(PASSED_OVER.atFirst);
  const found = useMemo(() => latestPassedOver(pastDays, count + 1), [pastDays, count]);
  return {
    today,
    shown: found.slice(0, count),
    showEarlier: found.length > count ? () => setCount(count + PASSED_OVER.more) : null,
  };
}

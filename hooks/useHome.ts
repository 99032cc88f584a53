import { stepsByHour } from '@/game/counting/hours';
import { caloriesOf, distanceCmOf, percentOf } from '@/game/day';
import { climbAt, rankOf } from '@/game/levels';
import { skyPhaseAt } from '@/game/sky';
import { currentMoment } from '@/stores/celebrations';
import { distanceInTenths } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';
import { roundTo } from '@/utils/numbers';

import { useAppState } from './useEngine';

// Each part of Home selects its own figures, so that a step redraws only those that it changed.

const skyPhase = memoizeLast(skyPhaseAt);
export const useSkyPhase = () => useAppState(({ time }) => skyPhase(time));

export const useGoalProgress = () =>
  useAppState((state) => {
    const { today } = state.walker;
    return {
      steps: today.steps,
      goal: today.dailyGoal,
      percent: percentOf(today),
      laps: roundTo(today.steps / today.dailyGoal, 3),
      goalMet: today.goalMet,
      isCheering: currentMoment(state)?.kind === 'goal',
    };
  });

export const useTodayFigures = () =>
  useAppState(({ walker: { today, profile } }) => ({
    distanceTenths: distanceInTenths(distanceCmOf(today), profile.units),
    units: profile.units,
    calories: caloriesOf(today),
    activeMinutes: today.activeMinutes,
  }));

export const useStepsByHour = () =>
  useAppState(({ walker, time }) => stepsByHour(walker.today, time.zone));

export const useStreak = () =>
  useAppState(({ standing, walker }) => ({
    days: standing.streak,
    isGrowing: walker.today.goalMet,
  }));

export const useRank = () =>
  useAppState(({ standing }) => ({ rank: rankOf(standing.level), stars: standing.stars }));

export const useClimb = () => useAppState(({ standing }) => climbAt(standing.lifetime.totalXp));

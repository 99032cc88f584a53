import { climbAt, rankOf } from '@/game/climb/levels';
import { stepsByHour } from '@/game/counting/hours';
import { caloriesOf, distanceCmOf, percentOf } from '@/game/days/day';
import { skyPhaseAt } from '@/game/time/skyPhase';
import { currentNotice } from '@/stores/celebrations';
import { distanceInTenths } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';
import { roundTo } from '@/utils/numbers';

import { useAppState } from '../common/useEngine';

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
      isCheering: currentNotice(state)?.kind === 'goal',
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
  useAppState(({ game, walker }) => ({
    days: game.streak,
    isGrowing: walker.today.goalMet,
  }));

export const useRank = () =>
  useAppState(({ game }) => ({ rank: rankOf(game.level), stars: game.stars }));

export const useClimb = () => useAppState(({ game }) => climbAt(game.lifetime.totalXp));

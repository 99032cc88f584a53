import { nextPrizeAt } from '@/game/climb/comingBack';
import { climbAt, rankOf } from '@/game/climb/levels';
import { percentOf } from '@/game/days/day';
import { skyPhaseAt } from '@/game/time/skyPhase';
import { currentNotice } from '@/stores/celebrations';
import { HOURS } from '@/styles/skies';
import type { DayRecord } from '@/types/day';
import { formatCount, formatNumber, formatPercent } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';

import { useAppState } from '../common/useEngine';
import { useTheme } from '../common/useTheme';
import { nextStarName } from '../sky/skyWords';

// Each part of Home selects its own figures, so that a step redraws only those that it changed.

const skyPhase = memoizeLast(skyPhaseAt);
const starAfter = memoizeLast(nextStarName);

/** The sky and the light of this time of day. */
export function useHour() {
  const phase = useAppState(({ time }) => skyPhase(time));
  return { phase, ...HOURS[useTheme().scheme][phase] };
}

export const useGoal = () =>
  useAppState((state) => ({
    goal: state.walker.today.dailyGoal,
    goalMet: state.walker.today.goalMet,
    isCheering: currentNotice(state)?.kind === 'goal',
  }));

function describeToday(day: DayRecord) {
  const steps = `${formatNumber(day.steps)} of ${formatCount(day.dailyGoal, 'step')}`;
  const rest = day.goalMet ? 'goal met' : `${formatNumber(day.dailyGoal - day.steps)} to go`;
  return `Today’s steps: ${steps}, ${formatPercent(percentOf(day))}, ${rest}`;
}

export const useTodayInWords = () =>
  useAppState(({ walker: { today } }) => ({ date: today.date, words: describeToday(today) }));

export const useStreak = () =>
  useAppState(({ game, walker }) => ({ days: game.streak, isGrowing: walker.today.goalMet }));

export const useRank = () =>
  useAppState(({ game }) => ({ rank: rankOf(game.level), stars: game.stars }));

/** The next rank or star, and the XP in all that wins it. */
export const useNextPrize = () =>
  useAppState(({ game: { lifetime, stars } }) => ({
    name: climbAt(lifetime.totalXp).nextRankName ?? starAfter(stars),
    xp: nextPrizeAt(lifetime.totalXp),
  }));

export const usePercentToPrize = () =>
  useAppState(({ game }) => Math.floor(climbAt(game.lifetime.totalXp).fraction * 100));

export const useLook = () =>
  useAppState(({ walker: { profile } }) => ({ skin: profile.skin, jacket: profile.jacket }));

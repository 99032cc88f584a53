import { nextPrizeAt } from '@/game/climb/comingBack';
import { climbAt, rankOf } from '@/game/climb/levels';
import { dateAt } from '@/game/time/calendar';
import { skyPhaseAt } from '@/game/time/skyPhase';
import { currentNotice } from '@/stores/celebrations';
import { lacksMotion } from '@/stores/rewards';
import { HOURS } from '@/styles/skies';
import { memoizeLast } from '@/utils/memoizeLast';

import { describeToday } from './todayWords';
import { useAppState } from '../common/useEngine';
import { useTheme } from '../common/useTheme';
import { describeGoalMet } from '../goal/describeGoalMet';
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
    metWords: state.walker.today.goalMet ? describeGoalMet(state.walker.today) : null,
    isCheering: currentNotice(state)?.kind === 'goal',
  }));

export const useTodayInWords = () => describeToday(useAppState(({ walker }) => walker.today));

/** True while a date's first reading is under way, which may bring a card of its own. */
export const useMayNewsFollow = () =>
  useAppState(
    ({ reading, access, lastVisit, time }) =>
      reading === 'pending' &&
      !lacksMotion(access) &&
      lastVisit.date !== dateAt(time.now, time.zone),
  );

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

import { rankOf } from '@/game/climb/levels';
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

// Each part of Home selects its own figures, so that a step redraws only those that it changed.

const skyPhase = memoizeLast(skyPhaseAt);

/** The sky and the light of this time of day. */
export function useHour() {
  const phase = useAppState(({ time }) => skyPhase(time));
  return { phase, ...HOURS[useTheme().scheme][phase] };
}

export const useGoal = () => useAppState(({ walker }) => walker.today.dailyGoal);

export const useIsGoalMet = () => useAppState(({ walker }) => walker.today.goalMet);

export const useGoalMetWords = () =>
  useAppState(({ walker: { today } }) => (today.goalMet ? describeGoalMet(today) : null));

export const useIsCheering = () => useAppState((state) => currentNotice(state)?.kind === 'goal');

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

export const useLook = () =>
  useAppState(({ walker: { profile } }) => ({ skin: profile.skin, jacket: profile.jacket }));

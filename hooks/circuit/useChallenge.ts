import {
  COMPLETIONS_TO_UNLOCK,
  TIERS,
  TIER_NAMES,
  type Challenge,
  type Tier,
} from '@/config/challenges';
import {
  challengeStateOf,
  nextTryIfOutOfReach,
  tierStatusOf,
  type ChallengeState,
} from '@/game/awards/challengeState';
import { contributionOf, isInARow } from '@/game/awards/circuit';
import { whyUnread } from '@/game/days/coverage';
import { isPassedOver } from '@/game/days/passOver';
import { dayOn } from '@/game/days/pastDays';
import { datesIn } from '@/game/time/calendar';
import type { Units } from '@/types/walker';
import {
  formatCount,
  formatDate,
  formatDay,
  formatDistance,
  formatNumber,
  formatTargetDistance,
} from '@/utils/format';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

import { useAppState } from '../common/useEngine';

export const STATUS_NAMES = { locked: 'Locked', active: 'Active', completed: 'Completed' };

function formatAmount({ type }: Challenge, amount: number, units: Units) {
  if (type === 'distance') return formatDistance(amount, units);
  return formatCount(amount, type === 'consistency' ? 'day' : 'step');
}

function describeTarget(challenge: Challenge, units: Units) {
  const { type, target, windowDays } = challenge;
  if (type === 'singleDay') return `${formatCount(target, 'step')} in a day`;
  if (type === 'multiDayTotal') return `${formatCount(target, 'step')} over ${windowDays} days`;
  if (type === 'distance') return `${formatTargetDistance(target, units)} in ${windowDays} days`;
  return `Goal met ${isInARow(challenge) ? `${target} days in a row` : `${target} of ${windowDays} days`}`;
}

function describeRestart(challenge: Challenge) {
  if (challenge.type === 'singleDay') return 'Every day is a new try.';
  if (isInARow(challenge)) return 'After a missed day, the count starts again the next day.';
  return `If the ${challenge.windowDays} days run out, a new try starts the next day.`;
}

export function describeUnlock(tier: Tier) {
  const previous = TIERS[TIERS.indexOf(tier) - 1] ?? tier;
  return `Complete ${COMPLETIONS_TO_UNLOCK} ${TIER_NAMES[previous]} challenges to unlock it.`;
}

export const useTierStatus = (tier: Tier) => useAppState(({ game }) => tierStatusOf(tier, game));

export const useChallenge = (challenge: Challenge) =>
  useAppState(({ game, walker: { profile, today, progress } }) => {
    const state = challengeStateOf(challenge, game, progress);
    const nextTry = nextTryIfOutOfReach(challenge, state, today);
    const show = (date: string | null) => date && formatDate(date, today.date);
    return {
      ...state,
      target: describeTarget(challenge, profile.units),
      rule: describeRestart(challenge),
      soFar: formatAmount(challenge, state.progress, profile.units),
      nextTry: nextTry && `Out of reach this time. The next try starts ${formatDay(nextTry)}.`,
      fraction: state.progress / challenge.target,
      dates: `Started ${show(state.startDate)}. ${state.completedAt ? 'Completed' : 'Ends'} ${show(state.endDate)}.`,
    };
  });

export function useChallengeDays(challenge: Challenge, { startDate, endDate }: ChallengeState) {
  const walker = useAppState((state) => state.walker);
  if (!startDate || !endDate) return [];

  function describe(date: string) {
    const day = dayOn(walker, date);
    if (date > walker.today.date) return 'To come';
    if (!day?.steps && whyUnread(walker, date)) return 'Not read';
    if (challenge.type !== 'consistency') {
      return formatAmount(
        challenge,
        day ? contributionOf(challenge, day) : 0,
        walker.profile.units,
      );
    }
    if (!day) return 'No steps';
    if (day.goalMet) return contributionOf(challenge, day) > 0 ? 'Goal met' : 'Counts at midnight';
    if (isInARow(challenge) && isPassedOver(day)) return 'Passed over';
    return `${formatNumber(day.steps)} of ${formatNumber(day.dailyGoal)}`;
  }
  return datesIn({ first: startDate, last: endDate }).map((date) => {
    const cause = whyUnread(walker, date);
    return {
      date,
      value: describe(date),
      note: cause && `Not read in full: ${UNREAD_CAUSES[cause]}.`,
    };
  });
}

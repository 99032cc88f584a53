import { msg, plural, t } from '@lingui/core/macro';

import { COMPLETIONS_TO_UNLOCK, type Challenge, type Tier } from '@/config/challenges';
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
import type { DateKey } from '@/types/time';
import type { Units } from '@/types/walker';
import {
  formatDate,
  formatDateRange,
  formatDay,
  formatDays,
  formatDistance,
  formatNumber,
  formatSteps,
  formatTargetDistance,
  joinSentences,
} from '@/utils/format';
import { translated } from '@/utils/translated';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

import { useAppState } from '../common/useEngine';

export const STATUS_NAMES = translated({
  locked: msg({ message: 'Locked', context: 'challenge' }),
  active: msg({ message: 'Active', context: 'challenge' }),
  completed: msg({ message: 'Completed', context: 'challenge' }),
});

function formatAmount({ type }: Challenge, amount: number, units: Units) {
  if (type === 'distance') return formatDistance(amount, units);
  return type === 'consistency' ? formatDays(amount) : formatSteps(amount);
}

function describeTarget(challenge: Challenge, units: Units) {
  const { type, target, windowDays } = challenge;
  const [count, days] = [formatNumber(target), formatNumber(windowDays)];
  if (type === 'singleDay') {
    return plural(target, { one: `${count} step in a day`, other: `${count} steps in a day` });
  }
  if (type === 'multiDayTotal') {
    return t`${plural(target, { one: `${count} step`, other: `${count} steps` })} over ${plural(windowDays, { one: `${days} day`, other: `${days} days` })}`;
  }
  if (type === 'distance') {
    const distance = formatTargetDistance(target, units);
    return plural(windowDays, {
      one: `${distance} in ${days} day`,
      other: `${distance} in ${days} days`,
    });
  }
  return isInARow(challenge)
    ? plural(target, {
        one: `Goal met ${count} day in a row`,
        other: `Goal met ${count} days in a row`,
      })
    : plural(windowDays, {
        one: `Goal met ${count} of ${days} day`,
        other: `Goal met ${count} of ${days} days`,
      });
}

function describeRestart(challenge: Challenge) {
  if (challenge.type === 'singleDay') return t`Every day is a new try.`;
  if (isInARow(challenge)) return t`After a missed day, the count starts again the next day.`;
  const { windowDays } = challenge;
  const days = formatNumber(windowDays);
  return plural(windowDays, {
    one: `If the day runs out, a new try starts the next day.`,
    other: `If the ${days} days run out, a new try starts the next day.`,
  });
}

export function describeUnlock(tier: Tier) {
  const needed = COMPLETIONS_TO_UNLOCK;
  const count = formatNumber(needed);
  switch (tier) {
    case 'bronze':
      return null;
    case 'silver':
      return plural(needed, {
        one: `Complete ${count} Bronze challenge to unlock it.`,
        other: `Complete ${count} Bronze challenges to unlock it.`,
      });
    case 'gold':
      return plural(needed, {
        one: `Complete ${count} Silver challenge to unlock it.`,
        other: `Complete ${count} Silver challenges to unlock it.`,
      });
    case 'platinum':
      return plural(needed, {
        one: `Complete ${count} Gold challenge to unlock it.`,
        other: `Complete ${count} Gold challenges to unlock it.`,
      });
  }
}

function describeDates({ startDate, endDate, completedAt }: ChallengeState, today: DateKey) {
  if (!startDate || !endDate) return null;
  const [start, end] = [formatDate(startDate, today), formatDate(endDate, today)];
  return completedAt ? t`Started ${start}. Completed ${end}.` : t`Started ${start}. Ends ${end}.`;
}

/** Only a try that spans days has a window to tell of. */
const describeWindow = (
  { status, startDate: first, endDate: last }: ChallengeState,
  today: DateKey,
) =>
  status === 'active' && first && last && first < last
    ? formatDateRange({ first, last }, today)
    : null;

export const useTierStatus = (tier: Tier) => useAppState(({ game }) => tierStatusOf(tier, game));

export const useChallenge = (challenge: Challenge) =>
  useAppState(({ game, walker: { profile, today, progress } }) => {
    const state = challengeStateOf(challenge, game, progress);
    const nextTry = nextTryIfOutOfReach(challenge, state, today);
    const day = nextTry && formatDay(nextTry);
    const amount = formatAmount(challenge, state.progress, profile.units);
    return {
      ...state,
      target: describeTarget(challenge, profile.units),
      rule: describeRestart(challenge),
      soFar: t({
        message: `${amount} so far`,
        comment: 'The amount is a number, steps, days or a distance. Short.',
      }),
      nextTry: day && t`Out of reach this time. The next try starts ${day}.`,
      fraction: state.progress / challenge.target,
      dates: describeDates(state, today.date),
      windowDates: describeWindow(state, today.date),
    };
  });

export function useChallengeDays(challenge: Challenge, { startDate, endDate }: ChallengeState) {
  const walker = useAppState((state) => state.walker);
  if (!startDate || !endDate) return [];

  function describe(date: string) {
    const day = dayOn(walker, date);
    if (date > walker.today.date)
      return t({ message: 'To come', comment: 'A day of a challenge that has not begun.' });
    if (!day?.steps && whyUnread(walker, date)) return t`Not read`;
    if (challenge.type !== 'consistency') {
      return formatAmount(
        challenge,
        day ? contributionOf(challenge, day) : 0,
        walker.profile.units,
      );
    }
    if (!day) return t`No steps`;
    if (day.goalMet)
      return contributionOf(challenge, day) > 0
        ? t`Goal met`
        : t({
            message: 'Counts at midnight',
            comment: 'Today will count toward the challenge once it ends.',
          });
    if (isInARow(challenge) && isPassedOver(day))
      return t({
        message: 'Passed over',
        comment: 'A day that neither adds to a run of days nor ends it.',
      });
    const [steps, goal] = [formatNumber(day.steps), formatNumber(day.dailyGoal)];
    return t`${steps} of ${goal}`;
  }
  return datesIn({ first: startDate, last: endDate }).map((date) => {
    const cause = whyUnread(walker, date);
    return {
      date,
      value: describe(date),
      note: cause && joinSentences([t`Not read in full.`, UNREAD_CAUSES[cause]]),
    };
  });
}

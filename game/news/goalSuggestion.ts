import { LIMITS } from '@/config/settings';
import type { DayRecord } from '@/types/day';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { splitPastDays } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';
import { withProgress } from '../walker/walker';

const WEEK = 7;
/** Shares of the goal that the week's middle day must stay under, or reach. */
const FAR_BELOW = 0.6;
const FAR_ABOVE = 1.5;
/** The suggested goal would have been met on so many of the week's days. */
const DAYS_MET = 5;
const GOAL_STEP = 500;
const DAYS_ON_OFFER = 3;
const DAYS_BETWEEN_OFFERS = 31;

export interface GoalSuggestion {
  goal: number;
  /** The steps of the week's middle day. */
  usualSteps: number;
}

function fittingGoal(steps: number[], current: number): GoalSuggestion | null {
  const mostFirst = [...steps].sort((a, b) => b - a);
  const usualSteps = mostFirst[Math.floor(WEEK / 2)] ?? 0;
  const reachable = Math.min(mostFirst[DAYS_MET - 1] ?? 0, LIMITS.dailyGoal.max);
  const goal = reachable - (reachable % GOAL_STEP);
  const isDue =
    usualSteps < current * FAR_BELOW
      ? goal > 0
      : usualSteps >= current * FAR_ABOVE && goal > current;
  return isDue ? { goal, usualSteps } : null;
}

/** A date ahead of today was left by a wrong clock, and is as far off as one behind it. */
const daysSinceOffer = ({ goalSuggestedOn }: Walker['progress'], today: string) =>
  goalSuggestedOn ? Math.abs(daysBetween(goalSuggestedOn, today)) : Infinity;

/** A day that was counted in full, and that nothing cut into. */
const isUsual = (day: DayRecord) => !day.excuse && !day.isEstimated && day.unreadSeconds < 3600;

// Home asks on every live step, and the answer changes only with these.
const suggest = memoizeLast(
  (pastDays: Walker['pastDays'], progress: Walker['progress'], today: string, goal: number) => {
    const since = daysSinceOffer(progress, today);
    const isOnOffer = since < DAYS_ON_OFFER && !progress.goalSuggestionAnswered;
    if (since < DAYS_BETWEEN_OFFERS && !isOnOffer) return null;
    const week = splitPastDays(pastDays, shiftDate(today, -WEEK))
      .days.filter(isUsual)
      .filter(({ dailyGoal }) => dailyGoal === goal);
    return week.length === WEEK
      ? fittingGoal(
          week.map(({ steps }) => steps),
          goal,
        )
      : null;
  },
);

/** A goal from the walker's own days, after a whole counted week far from the present one. */
export const goalSuggestionOf = ({ pastDays, progress, today, profile }: Walker) =>
  suggest(pastDays, progress, today.date, profile.dailyGoal);

/** Starts the month in which there is no other, unless this one has been seen before. */
export const seeGoalSuggestion = (walker: Walker) =>
  daysSinceOffer(walker.progress, walker.today.date) < DAYS_BETWEEN_OFFERS
    ? walker
    : withProgress(walker, { goalSuggestedOn: walker.today.date, goalSuggestionAnswered: false });

export const answerGoalSuggestion = (walker: Walker) =>
  withProgress(seeGoalSuggestion(walker), { goalSuggestionAnswered: true });

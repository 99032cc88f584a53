import { RANKS } from '@/config/ranks';
import type { ClosedDay, DayRecord, OpenDay } from '@/types/day';
import type { Milestone, Totals } from '@/types/totals';
import { memoizeLast } from '@/utils/memoizeLast';

import { breaksStreak, distanceCmOf, isClosed } from './day';
import { levelAt } from '../climb/levels';
import { shiftDate } from '../time/calendar';

export const NO_TOTALS: Totals = {
  lastDate: null,
  steps: 0,
  totalXp: 0,
  distanceCm: 0,
  currentStreak: 0,
  longestStreak: 0,
  bestDay: null,
  milestones: [],
};

const dayBefore = memoizeLast((date: string) => shiftDate(date, -1));

export const followsOn = (totals: Totals, day: DayRecord) =>
  totals.lastDate === dayBefore(day.date);

function streakAfter(streak: number, day: ClosedDay | OpenDay) {
  if (!isClosed(day)) return streak;
  return breaksStreak(day) ? 0 : streak + Number(day.goalMet);
}

function milestonesAfter(totals: Totals, day: DayRecord): Milestone[] {
  const reached = RANKS.slice(totals.milestones.length, levelAt(totals.totalXp + day.xpEarned));
  if (reached.length === 0) return totals.milestones;
  const stepsPerXp = day.steps / Math.max(1, day.xpEarned);
  return totals.milestones.concat(
    reached.map(({ xpRequired }) => {
      const stepsThatDay = Math.round((xpRequired - totals.totalXp) * stepsPerXp);
      return {
        date: day.date,
        steps: totals.steps + stepsThatDay,
        distanceCm: totals.distanceCm + stepsThatDay * day.strideCm,
      };
    }),
  );
}

/** Adds the next day. Dates skipped since the last one count as missed. */
export function addToTotals(totals: Totals, day: ClosedDay | OpenDay): Totals {
  const currentStreak = streakAfter(followsOn(totals, day) ? totals.currentStreak : 0, day);
  const isBest = day.steps > (totals.bestDay?.steps ?? 0);
  return {
    lastDate: day.date,
    steps: totals.steps + day.steps,
    totalXp: totals.totalXp + day.xpEarned,
    distanceCm: totals.distanceCm + distanceCmOf(day),
    currentStreak,
    longestStreak: Math.max(totals.longestStreak, currentStreak),
    bestDay: isBest ? { date: day.date, steps: day.steps } : totals.bestDay,
    milestones: milestonesAfter(totals, day),
  };
}

export const addAllToTotals = (totals: Totals, days: readonly ClosedDay[]) =>
  days.reduce(addToTotals, totals);

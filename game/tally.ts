import { RANKS } from '@/config/ranks';
import type { ClosedDay, DayRecord, OpenDay } from '@/types/day';
import type { Milestone, Tally } from '@/types/tally';
import { memoizeLast } from '@/utils/memoizeLast';

import { shiftDate } from './calendar';
import { breaksStreak, distanceCmOf, isClosed } from './day';
import { levelAt } from './levels';

export const EMPTY_TALLY: Tally = {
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

export const followsOn = (tally: Tally, day: DayRecord) => tally.lastDate === dayBefore(day.date);

function streakAfter(streak: number, day: ClosedDay | OpenDay) {
  if (!isClosed(day)) return streak;
  return breaksStreak(day) ? 0 : streak + Number(day.goalMet);
}

function milestonesAfter(tally: Tally, day: DayRecord): Milestone[] {
  const reached = RANKS.slice(tally.milestones.length, levelAt(tally.totalXp + day.xpEarned));
  if (reached.length === 0) return tally.milestones;
  const stepsPerXp = day.steps / Math.max(1, day.xpEarned);
  return tally.milestones.concat(
    reached.map(({ xpRequired }) => {
      const stepsThatDay = Math.round((xpRequired - tally.totalXp) * stepsPerXp);
      return {
        date: day.date,
        steps: tally.steps + stepsThatDay,
        distanceCm: tally.distanceCm + stepsThatDay * day.strideCm,
      };
    }),
  );
}

/** Adds the next day. Dates skipped since the last one count as missed. */
export function tallyDay(tally: Tally, day: ClosedDay | OpenDay): Tally {
  const currentStreak = streakAfter(followsOn(tally, day) ? tally.currentStreak : 0, day);
  const isBest = day.steps > (tally.bestDay?.steps ?? 0);
  return {
    lastDate: day.date,
    steps: tally.steps + day.steps,
    totalXp: tally.totalXp + day.xpEarned,
    distanceCm: tally.distanceCm + distanceCmOf(day),
    currentStreak,
    longestStreak: Math.max(tally.longestStreak, currentStreak),
    bestDay: isBest ? { date: day.date, steps: day.steps } : tally.bestDay,
    milestones: milestonesAfter(tally, day),
  };
}

export const tallyDays = (tally: Tally, days: readonly ClosedDay[]) => days.reduce(tallyDay, tally);

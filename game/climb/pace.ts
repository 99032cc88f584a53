import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { clamp, sum } from '@/utils/numbers';

import { recordsIn } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';

const PACE_DAYS = 7;

/** XP a day over the last week's whole days. Until there is one, the daily goal stands in. */
export function recentPace(walker: Walker, firstDate: DateKey): number {
  const { date, dailyGoal, xpEarned } = walker.today;
  const wholeDays = clamp(daysBetween(firstDate, date) - 1, 0, PACE_DAYS);
  if (wholeDays === 0) return Math.max(dailyGoal, xpEarned);
  const days = recordsIn(walker, { first: shiftDate(date, -wholeDays), last: shiftDate(date, -1) });
  return sum(days.map((day) => day.xpEarned)) / wholeDays;
}

/** Null when there is no pace to go by. */
export const daysToEarn = (xp: number, pace: number) => (pace > 0 ? Math.ceil(xp / pace) : null);

import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { clamp, sum } from '@/utils/numbers';

import { dayOn } from '../days/pastDays';
import { datesFrom, daysBetween, shiftDate } from '../time/calendar';

const PACE_DAYS = 7;

/** XP a day over the last week's whole days. Until there is one, the daily goal stands in. */
export function recentPace(walker: Walker, firstDate: DateKey): number {
  const { date, dailyGoal, xpEarned } = walker.today;
  const wholeDays = clamp(daysBetween(firstDate, date) - 1, 0, PACE_DAYS);
  if (wholeDays === 0) return Math.max(dailyGoal, xpEarned);
  const dates = datesFrom(shiftDate(date, -wholeDays), wholeDays);
  return sum(dates.map((day) => dayOn(walker, day)?.xpEarned ?? 0)) / wholeDays;
}

/** Null when there is no pace to go by. */
export const daysToEarn = (xp: number, pace: number) => (pace > 0 ? Math.ceil(xp / pace) : null);

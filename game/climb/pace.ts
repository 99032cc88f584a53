import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { clamp, sum } from '@/utils/numbers';

import { recordsIn } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';

const PACE_DAYS = 7;
/** Less XP a day than this is a week in bed or a phone left at home, and says nothing of the next. */
const LEAST_PACE = 500;
const LONGEST_WAIT_DAYS = 5 * 365;

/**
 * XP a day over the last week's whole days, and today too once it raises that. Until there is a
 * whole day, the daily goal stands in.
 */
export function recentPace(walker: Walker, firstDate: DateKey): number {
  const { date, dailyGoal, xpEarned } = walker.today;
  const wholeDays = clamp(daysBetween(firstDate, date) - 1, 0, PACE_DAYS);
  if (wholeDays === 0) return Math.max(dailyGoal, xpEarned);
  const days = recordsIn(walker, { first: shiftDate(date, -wholeDays), last: shiftDate(date, -1) });
  const earned = sum(days.map((day) => day.xpEarned));
  return Math.max(earned / wholeDays, (earned + xpEarned) / (wholeDays + 1));
}

/** Null when there is no pace to go by, or the wait is too long for one week to foretell. */
export function daysToEarn(xp: number, pace: number) {
  const days = Math.max(1, Math.round(xp / pace));
  return pace >= LEAST_PACE && days <= LONGEST_WAIT_DAYS ? days : null;
}

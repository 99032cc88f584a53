import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { isClosed } from '../days/day';
import { dayOn } from '../days/pastDays';
import { datesFrom, daysBetween, shiftDate } from '../time/calendar';

const WEEK = 7;

/** Over the last so many days with today, or over the days since install if those are fewer. */
export function averageSteps({ pastDays, today }: Walker, firstDate: DateKey, windowDays: number) {
  const days = Math.min(windowDays, daysBetween(firstDate, today.date) + 1);
  const first = shiftDate(today.date, 1 - days);
  const closed = sum(pastDays.recent.map((day) => (day.date >= first ? day.steps : 0)));
  return Math.round((closed + today.steps) / days);
}

export interface ChartDay {
  date: DateKey;
  steps: number;
  /** Null for a date with no record. */
  goal: number | null;
  result: 'met' | 'saved' | null;
}

/** Seven days. Page 0 ends today, and each further page is the week before. */
export function weekOf(walker: Pick<Walker, 'pastDays' | 'today'>, page: number): ChartDay[] {
  return datesFrom(shiftDate(walker.today.date, 1 - WEEK * (page + 1)), WEEK).map((date) => {
    const day = dayOn(walker, date);
    const unmet = day && isClosed(day) && day.savedByStreakSaver ? 'saved' : null;
    return {
      date,
      steps: day?.steps ?? 0,
      goal: day?.dailyGoal ?? null,
      result: day?.goalMet ? 'met' : unmet,
    };
  });
}

export const lastWeekPage = (firstDate: DateKey, today: DateKey) =>
  Math.floor(daysBetween(firstDate, today) / WEEK);

import type { ClosedDay } from '@/types/day';
import type { DateKey } from '@/types/time';

import { isRealDate } from '../time/calendar';

const GOAL_MET = 1;
const SAVED = 2;
const MINUTES_PENDING = 4;

const ROW = /\d{4}-\d\d-\d\d(?:,\d+){9},\d+(?:\.\d+)?;/g;

function packDay(day: ClosedDay) {
  const flags =
    (day.goalMet ? GOAL_MET : 0) |
    (day.savedByStreakSaver ? SAVED : 0) |
    (day.minutesPending ? MINUTES_PENDING : 0);
  const counts = [day.steps, day.xpEarned - day.steps, day.carriedSteps, day.activeMinutes, flags];
  const settings = [day.dailyGoal, day.strideCm, day.weightKg];
  return `${[day.date, day.start, day.end - day.start, ...counts, ...settings].join()};`;
}

function unpackDay(row: string): ClosedDay {
  const fields = row.slice(0, -1).split(',');
  const field = (index: number) => Number(fields[index]);
  return {
    date: row.slice(0, 10),
    start: field(1),
    end: field(1) + field(2),
    steps: field(3),
    xpEarned: field(3) + field(4),
    carriedSteps: field(5),
    activeMinutes: field(6),
    goalMet: (field(7) & GOAL_MET) > 0,
    savedByStreakSaver: (field(7) & SAVED) > 0,
    minutesPending: (field(7) & MINUTES_PENDING) > 0,
    dailyGoal: field(8),
    strideCm: field(9),
    weightKg: field(10),
  };
}

export const packDays = (days: readonly ClosedDay[]) => days.map(packDay).join('');

/** Every sound row in the text, whatever surrounds it. */
export const unpackDays = (text: string) =>
  (text.match(ROW) ?? []).map(unpackDay).filter((day) => isRealDate(day.date));

export function findPackedDay(text: string, date: DateKey): ClosedDay | undefined {
  const start = text.lastIndexOf(date);
  return start < 0 ? undefined : unpackDays(text.slice(start, text.indexOf(';', start) + 1))[0];
}

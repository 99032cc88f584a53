import { CM_PER_KM } from '@/config/quantities';
import type { Count, Day, DayRecord, DaySettings, Tally } from '@/types/day';
import type { DateKey } from '@/types/time';
import { indices } from '@/utils/numbers';

import { NO_COUNT, larger, minus, totalOf } from './count';

const KCAL_PER_KG_KM = 0.5;

export const NO_HOURS: readonly Count[] = indices(24).map(() => NO_COUNT);

export const settingsOf = ({ dailyGoal, strideCm, weightKg }: DaySettings): DaySettings => ({
  dailyGoal,
  strideCm,
  weightKg,
});

export const sameSettings = (a: DaySettings, b: DaySettings) =>
  a.dailyGoal === b.dailyGoal && a.strideCm === b.strideCm && a.weightKg === b.weightKg;

export const blankDay = (date: DateKey, { dailyGoal, strideCm, weightKg }: DaySettings): Day => ({
  date,
  dailyGoal,
  strideCm,
  weightKg,
  isClosed: false,
  counted: NO_COUNT,
  corrections: [],
  steps: 0,
  xpEarned: 0,
  activeMinutes: 0,
  startingGoal: dailyGoal,
  startingStrideCm: strideCm,
  goalMet: false,
  savedByStreakSaver: false,
  excuse: null,
  unreadSeconds: 0,
  stepsGuessedAway: 0,
  isEstimated: false,
  hasForeignHours: false,
  hasHealthSteps: false,
  boostHours: [],
  hours: NO_HOURS,
});

/** Every change to a day goes through here, which keeps its figures in step with its facts. */
export function revise(before: Day, changes: Partial<Day>): Day {
  const day = { ...before, ...changes };
  day.steps = day.counted.steps;
  day.activeMinutes = day.counted.activeMinutes;
  day.xpEarned = day.counted.steps + day.counted.bonusXp;
  if (day.isClosed) {
    if (!day.goalMet || day.steps >= day.dailyGoal) day.startingGoal = day.dailyGoal;
    day.startingStrideCm = day.strideCm;
    for (const correction of day.corrections) {
      day.steps = Math.max(0, day.steps - correction.steps);
      day.activeMinutes = Math.max(0, day.activeMinutes - correction.activeMinutes);
    }
  }
  day.goalMet ||= day.steps >= day.dailyGoal;
  day.savedByStreakSaver &&= !day.goalMet;
  return day;
}

export const hourOf = (day: Tally | undefined, hour: number) => day?.hours[hour] ?? NO_COUNT;

/** Whether every step of the day is in one of its hours. */
export const hasHours = (day: Tally) => totalOf(day.hours).steps === day.counted.steps;

/** A day that has met its starting goal stays met, however high the goal is raised. */
export const withSettings = (day: Day, settings: DaySettings) =>
  revise(day, { ...settingsOf(settings), goalMet: day.goalMet && day.steps >= day.startingGoal });

/** At `most` so many of the hour's steps leave the day, and the rest stay in its total. */
export function withoutHour(day: Day, hour: number, most: Count): Day {
  const gone = most.steps < hourOf(day, hour).steps ? most : hourOf(day, hour);
  const hours = day.hours.map((count, at) => (at === hour ? NO_COUNT : count));
  const counted = larger(minus(day.counted, gone), totalOf(hours));
  return withSettings(revise(day, { hours, counted }), day);
}

export const distanceCmOf = (day: DayRecord) => day.steps * day.strideCm;

export const caloriesOf = (day: DayRecord) =>
  Math.round((day.weightKg * distanceCmOf(day) * KCAL_PER_KG_KM) / CM_PER_KM);

/** Rounded down, so that 100% always means the goal is met. */
export const percentOf = (day: DayRecord) => Math.floor((day.steps * 100) / day.dailyGoal);

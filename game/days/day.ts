import { CM_PER_KM } from '@/config/quantities';
import type { Count, Day, DayRecord, DaySettings } from '@/types/day';
import type { DateKey } from '@/types/time';
import { indices } from '@/utils/numbers';

import { NO_COUNT, larger, minus, plus, totalOf, type Combine } from './count';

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
  goalMet: false,
  savedByStreakSaver: false,
  isDisrupted: false,
  isEstimated: false,
  hasInferredHours: false,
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
    day.startingGoal = day.dailyGoal;
    for (const correction of day.corrections) {
      day.steps = Math.max(0, day.steps - correction.steps);
      day.activeMinutes = Math.max(0, day.activeMinutes - correction.activeMinutes);
    }
  }
  day.goalMet ||= day.steps >= day.dailyGoal;
  day.savedByStreakSaver &&= !day.goalMet;
  return day;
}

export const hourOf = (day: Day | undefined, hour: number) => day?.hours[hour] ?? NO_COUNT;

export function withHour(hours: readonly Count[], hour: number, count: Count) {
  const changed = hours.slice();
  changed[hour] = count;
  return changed;
}

/** For steps that are new to the day. */
export const addToHour = (day: Day, hour: number, gain: Count) =>
  revise(day, {
    hours: withHour(day.hours, hour, plus(hourOf(day, hour), gain)),
    counted: plus(day.counted, gain),
  });

/** For steps that the day may hold already, in this hour or in a total without hours. */
export function raiseHour(day: Day, hour: number, atLeast: Count) {
  const hours = withHour(day.hours, hour, larger(hourOf(day, hour), atLeast));
  return revise(day, { hours, counted: larger(day.counted, totalOf(hours)) });
}

/** The totals and the hours of two days, combined. */
export const combineCounts = (a: Day, b: Pick<Day, 'counted' | 'hours'>, combine: Combine) => ({
  counted: combine(a.counted, b.counted),
  hours: a.hours.map((count, hour) => combine(count, b.hours[hour] ?? NO_COUNT)),
});

/** Moves another day's steps onto this one, with what they had earned. */
export const addDay = (day: Day, other: Day) =>
  revise(day, {
    ...combineCounts(day, other, plus),
    goalMet: day.goalMet || other.goalMet,
    corrections: [...day.corrections, ...other.corrections],
    boostHours: [...day.boostHours, ...other.boostHours],
  });

export function takeFromDay(day: Day, other: Day) {
  const left = combineCounts(day, other, minus);
  return revise(day, { ...left, goalMet: day.goalMet && left.counted.steps >= day.startingGoal });
}

/** Whether every step of the day is in one of its hours. */
export const hasHours = (day: Day) => totalOf(day.hours).steps === day.counted.steps;

/** Whether another phone would put the same steps in the same hours. */
export const hasExactHours = (day: Day) => !day.isEstimated && !day.hasInferredHours;

/** A day that has met its starting goal stays met, however high the goal is raised. */
export const withSettings = (day: Day, settings: DaySettings) =>
  revise(day, { ...settingsOf(settings), goalMet: day.goalMet && day.steps >= day.startingGoal });

export const distanceCmOf = (day: DayRecord) => day.steps * day.strideCm;

export const caloriesOf = (day: DayRecord) =>
  Math.round((day.weightKg * distanceCmOf(day) * KCAL_PER_KG_KM) / CM_PER_KM);

/** Rounded down, so that 100% always means the goal is met. */
export const percentOf = (day: DayRecord) => Math.floor((day.steps * 100) / day.dailyGoal);

/** The walker is not blamed for missing the goal on such a day. */
export const isExcused = (day: DayRecord) => day.isDisrupted || day.isEstimated;

export const breaksStreak = (day: DayRecord) =>
  day.isClosed && !day.goalMet && !day.savedByStreakSaver && !isExcused(day);

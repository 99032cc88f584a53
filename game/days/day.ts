import { CM_PER_KM } from '@/config/quantities';
import type { ClosedDay, DayRecord, DaySettings, OpenDay } from '@/types/day';
import type { DateKey, Instant } from '@/types/time';

import { HOUR } from '../time/calendar';

const KCAL_PER_KG_KM = 0.5;
const SHORTEST_FAIR_DAY = 12 * HOUR;

export const settingsOf = ({ dailyGoal, strideCm, weightKg }: DaySettings): DaySettings => ({
  dailyGoal,
  strideCm,
  weightKg,
});

export const sameSettings = (a: DaySettings, b: DaySettings) =>
  a.dailyGoal === b.dailyGoal && a.strideCm === b.strideCm && a.weightKg === b.weightKg;

export const openDay = (date: DateKey, start: Instant, settings: DaySettings): OpenDay => ({
  date,
  start,
  ...settingsOf(settings),
  steps: 0,
  xpEarned: 0,
  activeMinutes: 0,
  goalMet: false,
  carriedSteps: 0,
  minutes: [],
});

export function closeDay({ minutes, ...day }: OpenDay, end: Instant): ClosedDay {
  return { ...day, end, savedByStreakSaver: false, minutesPending: day.steps > 0 };
}

export function reopenDay({ end, savedByStreakSaver, minutesPending, ...day }: ClosedDay): OpenDay {
  return { ...day, minutes: [] };
}

export function addSteps<Day extends DayRecord>(day: Day, steps: number, xp: number): Day {
  return {
    ...day,
    steps: day.steps + steps,
    xpEarned: day.xpEarned + xp,
    goalMet: day.goalMet || day.steps + steps >= day.dailyGoal,
  };
}

export const withSettings = (day: OpenDay, settings: DaySettings): OpenDay => ({
  ...day,
  ...settingsOf(settings),
  goalMet: day.steps >= settings.dailyGoal,
});

/** The steps that this phone's sensor counted during the day. */
export const ownSteps = (day: DayRecord) => day.steps - day.carriedSteps;

export const distanceCmOf = (day: DayRecord) => day.steps * day.strideCm;

export const caloriesOf = (day: DayRecord) =>
  Math.round((day.weightKg * distanceCmOf(day) * KCAL_PER_KG_KM) / CM_PER_KM);

/** Rounded down, so that 100% always means the goal is met. */
export const percentOf = (day: DayRecord) => Math.floor((day.steps * 100) / day.dailyGoal);

/** Only a change of zone makes a day this short, and the walker is not blamed for it. */
export const wasCutShort = (day: ClosedDay) => day.end - day.start < SHORTEST_FAIR_DAY;

export const breaksStreak = (day: ClosedDay) =>
  !day.goalMet && !day.savedByStreakSaver && !wasCutShort(day);

export const isClosed = (day: ClosedDay | OpenDay): day is ClosedDay => 'end' in day;

import type { DateKey, Instant } from './time';

/** The settings that each day keeps its own copy of. */
export interface DaySettings {
  dailyGoal: number;
  strideCm: number;
  weightKg: number;
}

export interface DayRecord extends DaySettings {
  date: DateKey;
  start: Instant;
  steps: number;
  xpEarned: number;
  activeMinutes: number;
  goalMet: boolean;
  /** The part of `steps` that a backup or a corrected clock brought in. */
  carriedSteps: number;
}

export interface OpenDay extends DayRecord {
  /** Steps in each minute, from the minute of `start`. */
  minutes: number[];
}

export interface ClosedDay extends DayRecord {
  end: Instant;
  savedByStreakSaver: boolean;
  /** The phone's history has yet to confirm `activeMinutes`. */
  minutesPending: boolean;
}

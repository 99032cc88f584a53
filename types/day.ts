import type { DateKey, Instant } from './time';

/** The settings that each day keeps its own copy of. */
export interface DaySettings {
  dailyGoal: number;
  strideCm: number;
  weightKg: number;
}

/** What was counted in some stretch of time. */
export interface Count {
  steps: number;
  /** What boosts added to the 1 XP of each step. */
  bonusXp: number;
  activeMinutes: number;
}

/** What the walker took off an hour. Undoing it leaves one that takes off nothing. */
export interface Correction {
  hour: number;
  steps: number;
  activeMinutes: number;
  madeAt: Instant;
}

export type PassOver = 'unread' | 'estimated' | 'travel' | 'clock' | 'newPhone' | 'earlierRelease';

export interface DayRecord extends DaySettings {
  date: DateKey;
  isClosed: boolean;
  /** Before corrections. */
  counted: Count;
  corrections: readonly Correction[];
  /** These three follow from the three above. Corrections apply once the day is closed. */
  steps: number;
  xpEarned: number;
  activeMinutes: number;
  /** The goal with which the open day began. A closed day has only its last. */
  startingGoal: number;
  goalMet: boolean;
  savedByStreakSaver: boolean;
  /** Travel or a wrong clock took a good part of it. */
  isDisrupted: boolean;
  /** It holds a share of steps whose time is not known. */
  isEstimated: boolean;
  /** Its hours were put in a time zone by inference, so another phone may name them otherwise. */
  hasInferredHours: boolean;
  /** The hours in which a boost began. */
  boostHours: readonly number[];
}

export interface Day extends DayRecord {
  /** By the 24 hours of the clock. They fall short of `counted` where only a total is known. */
  hours: readonly Count[];
}

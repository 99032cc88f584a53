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

/** What one source, or all of them together, say that a day held at least. */
export interface Tally {
  date: DateKey;
  /** Before corrections. */
  counted: Count;
  /** By the 24 hours of the clock. They fall short of `counted` where only a total is known. */
  hours: readonly Count[];
  /** It holds a share of steps whose time is not known. */
  isEstimated: boolean;
  /** Its hours were named by a time zone that may not be the log's. */
  hasForeignHours: boolean;
}

/** What happened to a day that keeps it from ending a streak. */
export const EXCUSES = ['earlierRelease', 'travel', 'clock', 'newPhone'] as const;
export type Excuse = (typeof EXCUSES)[number];
export type PassOver = Excuse | 'unread' | 'estimated';

export interface DayRecord extends DaySettings, Omit<Tally, 'hours'> {
  isClosed: boolean;
  corrections: readonly Correction[];
  /** These three follow from `counted`, and from the corrections once the day is closed. */
  steps: number;
  xpEarned: number;
  activeMinutes: number;
  /** The goal with which it began. A closed day keeps it only if that is the goal that it met. */
  startingGoal: number;
  /** The stride with which the open day began. */
  startingStrideCm: number;
  goalMet: boolean;
  savedByStreakSaver: boolean;
  excuse: Excuse | null;
  /** How much of a closed day's waking hours no source has covered. */
  unreadSeconds: number;
  /** Steps of the counter that were put on other dates, and may have been this one's. */
  stepsGuessedAway: number;
  /** Health had steps for it that no other source had. */
  hasHealthSteps: boolean;
  /** The hours in which a boost began. */
  boostHours: readonly number[];
}

export interface Day extends DayRecord, Tally {}

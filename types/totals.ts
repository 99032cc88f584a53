import type { DateKey } from './time';

/** Everything that adds up over a run of days. It can always be rebuilt from them. */
export interface Totals {
  firstDate: DateKey | null;
  lastDate: DateKey | null;
  steps: number;
  totalXp: number;
  distanceCm: number;
  daysMet: number;
  /** Those that a Streak Saver kept included. */
  daysPassedOver: number;
  bestDay: { date: DateKey; steps: number } | null;
  /** The streak that its first missed day ended, or null if it has no missed day. */
  openingStreak: number | null;
  currentStreak: number;
  longestEndedStreak: number;
  longestStreak: number;
  /** How many unseen days it begins with, or null if it has no others, and how many it ends with. */
  openingUnseen: number | null;
  closingUnseen: number;
}

/** Where the walker stood on reaching some XP. */
export interface Milestone extends Pick<Totals, 'steps' | 'distanceCm' | 'bestDay'> {
  date: DateKey;
}

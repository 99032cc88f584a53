import type { DateKey } from './time';

/** Where the walker stood on reaching a level. */
export interface Milestone {
  date: DateKey;
  steps: number;
  distanceCm: number;
}

/** Everything that adds up over days. It can always be rebuilt from them. */
export interface Totals {
  lastDate: DateKey | null;
  steps: number;
  totalXp: number;
  distanceCm: number;
  currentStreak: number;
  longestStreak: number;
  bestDay: { date: DateKey; steps: number } | null;
  /** One for each level reached, from level 1. */
  milestones: Milestone[];
}

import type { Day } from './day';
import type { DateKey, Instant } from './time';

export interface DatedSteps {
  date: DateKey;
  steps: number;
}

export const DIARY_SOURCES = ['phone', 'file', 'health'] as const;
export type DiarySource = (typeof DIARY_SOURCES)[number];

/** The days that one import added. */
export interface DiaryBatch {
  source: DiarySource;
  addedAt: Instant;
  /** By "YYYY-MM", the steps of each day from the first. 0 is no day. */
  months: Record<string, number[]>;
}

/** Earlier history. It is shown, and earns nothing. */
export interface Diary {
  batches: DiaryBatch[];
  /** When imported days were last removed. An older backup does not bring them back. */
  removedAt: Instant;
}

/** What the phone itself had counted before onboarding. */
export interface EarlierSteps {
  answer: 'accepted' | 'declined' | null;
  days: Day[];
}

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

/** What the phone holds from before the walker's start. It is asked for, and never stored. */
export interface EarlierSteps {
  /** On the first day. */
  morning: number;
  /** The whole days before it that have steps. */
  days: DatedSteps[];
}

import type { DateKey, Instant } from './time';

export interface DatedSteps {
  date: DateKey;
  steps: number;
}

export const DIARY_SOURCES = ['phone', 'file', 'health'] as const;
export type DiarySource = (typeof DIARY_SOURCES)[number];

/** The days of one import. */
export interface DiaryBatch {
  source: DiarySource;
  addedAt: Instant;
  /** By "YYYY-MM", the steps of each day from the first. 0 is no day. */
  months: Record<string, number[]>;
}

/** Tells a batch from any other, on any phone. */
export interface BatchMark {
  addedAt: Instant;
  steps: number;
}

/** Earlier history. It is shown, and earns nothing. */
export interface Diary {
  batches: DiaryBatch[];
  /** The batches that were taken out. An older backup does not bring them back. */
  removed?: BatchMark[];
  /** When Cairnstep 1.1 last removed imported days. It did not note which. */
  removedAt: Instant;
}

/** What the phone holds from before the walker's start. It is asked for, and never stored. */
export interface EarlierSteps {
  /** On the first day. */
  morning: number;
  /** The whole days before it that have steps. */
  days: DatedSteps[];
}

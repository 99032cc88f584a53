import type { DateKey, Instant, TimeRange } from './time';

export type MotionAccess = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface StepPoint extends TimeRange {
  steps: number;
}

/** A stretch of time inside one day and at one XP rate, with the steps credited for it. */
export interface Span extends StepPoint {
  date: DateKey;
  boosted: boolean;
  /** The live watch's count for the span. It competes with history's and is never added to it. */
  watchSteps: number;
  /** The watch ran from end to end, so it knows better than a split by time. */
  fullyWatched: boolean;
  /** History's count before the ledger's `settledAt`, for when the phone forgets that part. */
  settledSteps: number;
}

/** What has been counted for the time that the phone may still report on. */
export interface Ledger {
  /** When this phone began counting. Earlier steps are never read. */
  countingSince: Instant;
  past: Span[];
  /** The span that is still growing. Its `to` is the latest time the app has seen. */
  current: Span;
  /** The last good reading. */
  readAt: Instant;
  /** History before this was old enough, when read, to have stopped lagging. */
  settledAt: Instant;
  /** How far back the phone remembers. 0 where the live watch is the only source. */
  historyDays: number;
  recordingSince: Instant | null;
  failingSince: Instant | null;
  /** The last time seen before the date last changed. */
  leftAt: Instant;
  /** Steps already credited that a wrong clock filed under times still to come. */
  misdated: StepPoint[];
}

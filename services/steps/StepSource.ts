import type { MinuteQuery } from '@/game/counting/minutes';
import type { MotionAccess, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';

/** The steps that the phone recorded by itself. A read that fails rejects: it is never a zero. */
export interface StepHistory {
  /** How many days back the phone remembers: 0 if it keeps no history. */
  historyDays(): Promise<number>;
  /** Points between the first edge and the last, oldest first. A point may cross an edge. */
  readRange(edges: readonly Instant[]): Promise<StepPoint[]>;
  /** Steps in each minute that the range touches. */
  readMinutes(query: MinuteQuery, signal: AbortSignal): Promise<number[]>;
  startRecording(): Promise<void>;
  /** What was recorded may be unreadable afterwards. */
  stopRecording(): Promise<void>;
}

export interface StepSource extends StepHistory {
  access(): Promise<MotionAccess>;
  requestAccess(): Promise<MotionAccess>;
  /** The phone's own total for the day, from where counting began on it until `now`. */
  getToday(from: Instant, now: Instant): Promise<number>;
  /** Reports the steps since subscribing. Returns the way to stop. */
  subscribe(onTotal: (steps: number) => void): () => void;
}

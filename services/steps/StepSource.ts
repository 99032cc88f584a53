import type { CounterReading, Device, MotionAccess, StepPoint } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';

/** The steps that the phone recorded by itself. A read that fails rejects: it is never a zero. */
export interface StepHistory {
  /** How many days back the phone remembers. */
  days: number;
  /**
   * The points in some ranges, oldest first. A point may cross an end of one, or lie between two. Each
   * range comes with the count that is expected of it, which spares queries where nothing changed.
   */
  readRanges(ranges: readonly StepPoint[]): Promise<StepPoint[]>;
  /** Points fine enough to tell the active minutes. */
  readMinutes(range: TimeRange, signal: AbortSignal): Promise<StepPoint[]>;
}

/** What has to be running for an Android phone to keep history. */
export interface Recorder {
  /** Rejects while the phone cannot tell, as during an update. */
  isAvailable(): Promise<boolean>;
  /** What was recorded may be unreadable after either of these. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** History rejects with this when the recorder is not running. */
export class NotRecordingError extends Error {}

export interface StepSource {
  access(): Promise<MotionAccess>;
  requestAccess(): Promise<MotionAccess>;
  /** The phone's own total for the day, from where counting began on it until `now`. */
  getToday(from: Instant, now: Instant): Promise<number>;
  /** Reports the steps since subscribing. Returns the way to stop. */
  subscribe(onTotal: (steps: number) => void): () => void;
  history?: StepHistory;
  /** Absent where, as on an iPhone, history is always kept. */
  recorder?: Recorder;
  /** Rejects if the sensor stays silent. */
  readCounter?(): Promise<CounterReading>;
  /** Needs no sensor, so it answers in a wake too. */
  readDevice?(): Promise<Device>;
}

/** The history of a phone that records by itself, from before the app was installed too. */
export const builtInHistoryOf = (source: StepSource) =>
  source.recorder ? undefined : source.history;

import type { DateKey, Instant, TimeRange } from './time';

export type MotionAccess = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface StepPoint extends TimeRange {
  steps: number;
}

/** An hour of one of the walker's days. */
export interface DayHour {
  date: DateKey;
  hour: number;
}

/** A stretch of the phone's time inside one hour, at one XP rate and on one side of any cut. */
export interface Slot extends TimeRange, DayHour {
  isBoosted: boolean;
}

/** An Android phone's present run, from when it was last switched on. */
export interface Boot {
  /** How often the phone has started. Always 0 on one that does not say. */
  bootCount: number;
  /** Includes sleep, and no change of the clock moves it. */
  sinceBootMs: number;
}

export interface Device extends Boot {
  /** Random, and left behind when the app's data is carried to another phone. */
  installId: string;
}

/** The hardware's own count, on an Android phone. */
export interface CounterReading extends Boot {
  /** Since the phone last started. Some phones pause the count while no app listens. */
  steps: number;
}

export interface HistoryMemory {
  /** How far back the phone remembers. */
  days: number;
  answeredAt: Instant | null;
  /** The last reading that got as far as the active minutes, and the timeline's revision then. */
  finishedAt: Instant;
  revision: number;
}

/** Android's recorder, and the signs that it has stopped. */
export interface RecorderMemory {
  startedAt: Instant;
  /** In how many separate hours a reading has failed since the last good one. */
  failedHours: number;
  failedAt: Instant;
  /** The end of its latest point, or when it was started. */
  lastStepAt: Instant;
  /** The first reading that found a whole day without a step. */
  foundSilentAt: Instant | null;
}

export interface CounterMemory extends CounterReading {
  answeredAt: Instant;
  /** The same moment by the slowest clock that the phone has had since. */
  earliestAt: Instant;
  /** What the live sensor has counted since. The next reading holds those steps too. */
  liveSteps: number;
  /** What other sources have added to the hours since. The next reading may hold those. */
  stepsAhead: number;
}

export interface HealthMemory {
  answeredAt: Instant | null;
  /** The timeline's revision when it last had any steps. A refusal looks like none. */
  revision: number | null;
  /** When it last had steps that no other source had. */
  addedAt: Instant | null;
}

/** What this install knows of its phone. No backup carries it. A source that is not in use is null. */
export interface Ledger {
  /** When this install began counting. */
  countingSince: Instant;
  installId: string | null;
  /** The clock and the zone at the last look. */
  seenAt: Instant;
  zone: string;
  /** The phone has nothing more to tell of the time before this, so those days can be judged. */
  readAt: Instant;
  /** The day of this instant holds no steps from after it. */
  filedUntil: Instant;
  /** Motion access was off at some time since the last good reading. */
  lostAccess: boolean;
  history: HistoryMemory | null;
  recorder: RecorderMemory | null;
  counter: CounterMemory | null;
  health: HealthMemory | null;
}

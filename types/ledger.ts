import type { Count, Day } from './day';
import type { DateKey, DateRange, Instant, TimeRange } from './time';

export type MotionAccess = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface StepPoint extends TimeRange {
  steps: number;
}

/** An hour of one of the walker's days. */
export interface DayHour {
  date: DateKey;
  hour: number;
}

/** A stretch of the phone's time inside one hour and at one XP rate, and the steps credited for it. */
export interface Span extends StepPoint, DayHour {
  isBoosted: boolean;
  /** Its day may already hold these steps from elsewhere, such as a backup. */
  isShared: boolean;
  /** Its date is in question, so its steps go to the open day for now. */
  isDoubted: boolean;
  /** The clock has been here before, so some of its steps are of that time. */
  isRelived: boolean;
  /** The most that history has given for it, or what it held when the clock came to it again. */
  recorded: number;
  /** History has yet to confirm the active minutes of its hour. */
  needsMinutes: boolean;
}

/** Unread time, the dates that it may fall on, and the zones seen before and after it. */
export interface Stretch extends TimeRange, DateRange {
  zones: [string, string];
}

export const GAP_CAUSES = ['forgotten', 'accessOff', 'recorderStopped', 'betweenPhones'] as const;
export type GapCause = (typeof GAP_CAUSES)[number];

/** "late" is a day that the phone still holds, and has yet to answer for. */
export type UnreadCause = GapCause | 'late';

/** Time whose steps could not be read. */
export interface Gap extends Stretch {
  cause: GapCause;
  /** The walker has dismissed the news of it. */
  isTold: boolean;
}

/** An hour in which another phone made a backup, and the part of it that came afterwards. */
export interface Handover extends TimeRange, DayHour {
  saved: Count;
}

/** The hardware's own count, on an Android phone. */
export interface CounterReading {
  /** Since the phone last started. Some phones pause the count while no app listens. */
  steps: number;
  /** How often the phone has started. Always 0 on one that does not say. */
  bootCount: number;
  /** Includes sleep, and no change of the clock moves it. */
  sinceBootMs: number;
}

/** The clock fell back behind days that hold steps, and the walker has yet to say if it is right. */
export interface ClockDoubt {
  fellFrom: Instant;
  fellTo: Instant;
  /** If it was ahead, it has been so since this time at the latest. */
  aheadSince: Instant;
  /** The last good reading before it fell. */
  readAt: Instant;
  /** What the open day has gained since, under the dates that the phone showed. */
  days: Day[];
}

/** What has been credited for each stretch of the phone's time, so that nothing is credited twice. */
export interface Ledger {
  /** When this phone began counting. */
  countingSince: Instant;
  /** The clock and the zone as last seen. */
  seenAt: Instant;
  zone: string;
  /** The spans that are still read, in order, and the one that holds `seenAt`. */
  past: Span[];
  current: Span;
  /** Other spans that held steps, in order, for when the clock comes to their time again. */
  retired: StepPoint[];
  /** All time before this has been read, or is a gap. */
  readAt: Instant;
  /** How far back the phone remembers. 0 while it keeps no history. */
  historyDays: number;
  /** Its `steps` also include the live steps credited since. */
  counter: CounterReading | null;
  installId: string | null;
  /** Motion access was off at some time since the last good reading. */
  lostAccess: boolean;
  /** In how many separate hours a reading has failed since the last good one. */
  failures: { hours: number; firstAt: Instant; lastAt: Instant } | null;
  /** Since when every reading has found no steps at all. */
  silentSince: Instant | null;
  /** Until then, the time before `countingSince` is read for the offer of earlier steps. */
  looksBackUntil: Instant | null;
  /** A change of zone whose time the next reading will tell. */
  move: Stretch | null;
  handovers: Handover[];
  /** The latest time that the clock moved on unseen by about a day or more. It may have leapt. */
  absence: TimeRange | null;
  doubt: ClockDoubt | null;
  /** Where a wrong clock was when it was put right. Its last steps may have yet to arrive there. */
  leftBehind: (TimeRange & { correctedAt: Instant }) | null;
}

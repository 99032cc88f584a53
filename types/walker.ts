import type { ClosedDay, DaySettings, OpenDay } from './day';
import type { Duel } from './duel';
import type { Ledger } from './ledger';
import type { Tally } from './tally';
import type { DateKey, DateRange, Instant, TimeRange } from './time';

export type Units = 'metric' | 'imperial';

export interface WalkSettings extends DaySettings {
  units: Units;
}

export interface Profile extends WalkSettings {
  id: string;
  /** The last one used in a duel. */
  nickname: string | null;
  remindersOn: boolean;
  /** "HH:MM" */
  reminderTime: string;
  /** ISO instant */
  createdAt: string;
}

export interface Boost extends TimeRange {
  /** The day whose allowance it used. */
  date: DateKey;
}

export interface Progress {
  celebratedLevel: number;
  celebratedStars: number;
  goalCheeredOn: DateKey | null;
  lastSaverUsedDate: DateKey | null;
  boosts: Boost[];
  lastReminderAt: Instant | null;
  plannedReminders: Instant[];
  /** Days that the phone had forgotten before they could be read. */
  unread: DateRange[];
}

/** Closed days. Old ones stay packed beside their tally, so that years of them cost no time. */
export interface History {
  archive: string;
  archiveTally: Tally;
  recent: ClosedDay[];
}

/** The day that earned each one, by id. */
export type Awards = Record<string, DateKey>;

/** Every stored fact. */
export interface Walker {
  profile: Profile;
  history: History;
  today: OpenDay;
  ledger: Ledger;
  progress: Progress;
  completions: Awards;
  badges: Awards;
  duels: Duel[];
}

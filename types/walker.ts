import type { ClosedDay, DaySettings, OpenDay } from './day';
import type { Duel } from './duel';
import type { Ledger } from './ledger';
import type { News } from './news';
import type { DateKey, DateRange, Instant, TimeRange } from './time';
import type { Totals } from './totals';

export type Units = 'metric' | 'imperial';

export interface WalkSettings extends DaySettings {
  units: Units;
}

export interface Profile extends WalkSettings {
  id: string;
  /** The last one used in a duel. */
  nickname: string | null;
  /** The figure on Home, as places in the lists of colours. */
  skin: number;
  jacket: number;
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

export interface Progress extends News {
  lastSaverUsedDate: DateKey | null;
  saverDismissedOn: DateKey | null;
  boosts: Boost[];
  lastReminderAt: Instant | null;
  plannedReminders: Instant[];
  /** Days that the phone had forgotten before they could be read. */
  unread: DateRange[];
}

/** Closed days. Old ones stay packed beside their totals, so that years of them cost no time. */
export interface PastDays {
  archive: string;
  archiveTotals: Totals;
  recent: ClosedDay[];
}

/** The day that earned each one, by id. */
export type Awards = Record<string, DateKey>;

/** Every stored fact. */
export interface Walker {
  profile: Profile;
  pastDays: PastDays;
  today: OpenDay;
  ledger: Ledger;
  progress: Progress;
  completions: Awards;
  badges: Awards;
  duels: Duel[];
}

/** How things stood when the walker last looked. */
export interface Visit {
  at: Instant;
  date: DateKey;
  /** Of that date. */
  steps: number;
  totalXp: number;
}

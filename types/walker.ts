import type { Day, DayRecord, DaySettings } from './day';
import type { Diary, EarlierSteps } from './diary';
import type { Duel } from './duel';
import type { Gap, Ledger } from './ledger';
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

/** The days that won each completed challenge, by id. */
export type WinningDays = Record<string, DateRange>;

export interface Progress extends News {
  lastSaverUsedDate: DateKey | null;
  saverDismissedOn: DateKey | null;
  boosts: Boost[];
  winningDays: WinningDays;
  lastBackupAt: Instant | null;
  /** Home has said that the last backup is old. */
  wasBackupMentioned: boolean;
  /** Storage was repaired, perhaps in a wake, and the app has not been on screen since. */
  hasUnseenRepair: boolean;
  /** The last met day of the latest ended streak that a card has honoured. */
  honouredRunEnd: DateKey | null;
  wereRemindersOffered: boolean;
  lastReminderAt: Instant | null;
  plannedReminders: Instant[];
}

/** The closed days of one month. A stored month is unpacked only when it is first asked for. */
export interface Month {
  /** "YYYY-MM" */
  key: string;
  totals(): Totals;
  /** Cheaper than `days`, as it leaves the hours packed. */
  records(): readonly DayRecord[];
  days(): readonly Day[];
}

/** Oldest first. No month is empty. */
export type PastDays = readonly Month[];

/** The day that earned each one, by id. */
export type Awards = Record<string, DateKey>;

/** Every stored fact. */
export interface Walker {
  profile: Profile;
  pastDays: PastDays;
  today: Day;
  /** Days that a backup brought from further east. They wait for their dates. */
  laterDays: Day[];
  gaps: Gap[];
  diary: Diary;
  earlier: EarlierSteps;
  ledger: Ledger;
  lastVisit: Visit;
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

import type { Day, DayRecord, DaySettings } from './day';
import type { Diary } from './diary';
import type { Duel } from './duel';
import type { Ledger } from './ledger';
import type { News } from './news';
import type { DateKey, DateRange, Instant, TimeRange } from './time';
import type { Timeline } from './timeline';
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
  /** The walker's start, as an ISO instant. No step from before it counts. */
  createdAt: string;
}

/** The fields of a profile that the walker chooses. */
export const CHOICES = [
  'dailyGoal',
  'strideCm',
  'weightKg',
  'units',
  'nickname',
  'skin',
  'jacket',
  'remindersOn',
  'reminderTime',
] as const;
export type Choice = (typeof CHOICES)[number];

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
  earlierStepsAnswer: 'accepted' | 'declined' | null;
  /** The walker came from a release that used Health without a switch, and has yet to hear of it. */
  isHealthNewsDue: boolean;
  /** Home has said that this phone loses its unread steps when it is switched off. */
  wereRestartsExplained: boolean;
  /** What the walker changed on this phone, which no restore replaces. */
  ownChoices: Choice[];
  /** When the backup that gave the other choices was saved. Null if none has. */
  choicesSavedAt: Instant | null;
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
  /** Days after the phone's date, left by a flight west or a wrong clock. They wait for their dates. */
  laterDays: PastDays;
  diary: Diary;
  timeline: Timeline;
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

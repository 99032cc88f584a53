import type { DateKey, Instant } from './time';
import type { Profile } from './walker';

/** Why a widget has no figures. */
export type WidgetNotice = 'notSetUp' | 'noAccess' | 'noSensor' | 'storageUnread';

export interface WidgetDay {
  date: DateKey;
  steps: number;
  goal: number;
  isMet: boolean;
  /** Null unless the outcome of every day before this one is known. */
  streak: number | null;
}

/** All that a widget is told of a walker. Its size does not grow with their history. */
export interface WidgetFacts {
  /** The dates near the last look that the app knows anything about. */
  days: WidgetDay[];
  /** Of any other date. */
  goal: number;
  xp: number;
  look: Pick<Profile, 'skin' | 'jacket'>;
  readAt: Instant;
  /** The zone at the last look. */
  zone: string;
  /** Steps from before this may belong to another date, or to none. */
  countsFrom: Instant;
}

export interface WidgetFigures extends WidgetDay, Pick<WidgetFacts, 'xp' | 'look'> {
  level: number;
  /** When the count is from. */
  countedAt: Instant;
}

export type WidgetContent = WidgetFacts | WidgetNotice;

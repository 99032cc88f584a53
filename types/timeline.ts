import type { Tally } from './day';
import type { DateKey, DateRange, Instant, TimeRange } from './time';

/** A zone holds until the next entry. The first also holds for all time before it. */
export interface ZoneEntry {
  from: Instant;
  zone: string;
}

export const LAPSE_CAUSES = [
  'forgotten',
  'accessOff',
  'recorderStopped',
  'betweenPhones',
  'restarted',
] as const;
export type LapseCause = (typeof LAPSE_CAUSES)[number];

/** "late" is time that the phone still holds, and has yet to answer for. */
export type UnreadCause = LapseCause | 'late';

/** Why time between the lapse before and `until` is unread, if any is. It only serves to explain. */
export interface Lapse {
  until: Instant;
  cause: LapseCause;
}

/** Unread time, as a walker is told of it. */
export interface Gap extends TimeRange, DateRange {
  cause: UnreadCause;
}

/** The clock was seen to go back by three hours or more. */
export interface Fall {
  from: Instant;
  to: Instant;
  /** When it was first seen to have leapt forward by as much again. */
  backAt: Instant | null;
  /** That leap can hardly have been time away, so it was the earlier time that was wrong. */
  isUndone: boolean;
  /** The dates that are passed over for it alone. */
  excused: DateKey[];
}

/** What a day held when one reading ended. The steps that any source has after it add to this. */
export interface Cut extends Tally {
  at: Instant;
}

/** What is known of the walker's time, on any phone. Each list of ranges is in order and joined. */
export interface SavedTimeline {
  zones: ZoneEntry[];
  /** The time that some source is known to have covered. */
  read: TimeRange[];
  /** Time whose steps are not where the log puts them: an earlier release's, or gathered into a day. */
  unzoned: TimeRange[];
  /** The time in which other installs were counting. */
  installs: TimeRange[];
  lapses: Lapse[];
  /** The walker has dismissed the news of unread time before this. */
  toldUntil: Instant;
  falls: Fall[];
}

export interface Timeline extends SavedTimeline {
  /** The zone that is logged from the end of this began somewhere in it. The next steps tell where. */
  move: TimeRange | null;
  cuts: Cut[];
  /** Time that a wrong clock comes to again, under which the phone holds steps that must not count. */
  barred: TimeRange[];
  /** A restore, a move of the start or a change of the clock raises it. Sources then tell all anew. */
  revision: number;
  /** History's last count for each slot with steps, by the slot's start. It only spares questions. */
  answers: [from: Instant, steps: number][];
}

import type { ClosedDay } from './day';
import type { Instant } from './time';
import type { Walker } from './walker';

export interface Backup extends Pick<
  Walker,
  'profile' | 'progress' | 'completions' | 'badges' | 'duels'
> {
  savedAt: Instant;
  /** When the phone that made it began counting, which tells one install from another. */
  countingSince: Instant;
  /** Oldest first, and before `lastDay`. */
  days: ClosedDay[];
  /** The day that was open, as it stood. */
  lastDay: ClosedDay;
  lastDayMinutes: number[];
}

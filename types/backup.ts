import type { Day } from './day';
import type { Instant } from './time';
import type { SavedTimeline } from './timeline';
import type { Walker } from './walker';

export interface Backup extends Pick<
  Walker,
  'profile' | 'progress' | 'completions' | 'badges' | 'duels' | 'diary'
> {
  savedAt: Instant;
  /** When the phone that made it began counting, which tells one install from another. */
  countingSince: Instant;
  timeline: SavedTimeline;
  /** Oldest first. There is at least one. */
  days: Day[];
}

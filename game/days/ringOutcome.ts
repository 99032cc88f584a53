import type { DayRecord } from '@/types/day';

import { isPassedOver } from './passOver';

export type RingOutcome =
  'met' | 'saved' | 'earlier' | 'unread' | 'excused' | 'open' | 'short' | 'blank';

/** What a day's small ring on Home says. Only a day that was read and fair can fall short. */
export function ringOutcomeOf(
  day: DayRecord | undefined,
  isUnread: boolean,
  isEarlier: boolean,
): RingOutcome {
  if (day?.goalMet) return 'met';
  if (day?.savedByStreakSaver) return 'saved';
  if (isEarlier) return 'earlier';
  if (isUnread) return 'unread';
  if (!day) return 'blank';
  if (!day.isClosed) return 'open';
  return isPassedOver(day) ? 'excused' : 'short';
}

import type { DateKey } from '@/types/time';
import type { UnreadCause } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { timeAround } from '../clock/zoneLog';
import { gapsIn } from '../counting/gaps';
import { firstWaitingDate } from '../counting/ledger';
import { holdsDate } from '../time/calendar';

/** Why all or part of a date has not been read, or null if nothing is missing. */
export function whyUnread(walker: Walker, date: DateKey): UnreadCause | null {
  const { today, ledger } = walker;
  if (date > today.date) return null;
  const gaps = gapsIn(walker, timeAround(date)).filter((gap) => holdsDate(gap, date));
  const lost = gaps.findLast(({ cause }) => cause !== 'late');
  if (lost) return lost.cause;
  if (date < firstWaitingDate(walker)) return null;
  if (ledger.lostAccess && !ledger.health) return 'accessOff';
  return date < today.date ? 'late' : null;
}

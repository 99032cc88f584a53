import type { UnreadCause } from '@/types/ledger';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';

import { isWorthTelling } from '../counting/gaps';
import { firstWaitingDate } from '../counting/ledger';
import { holdsDate } from '../time/calendar';

/** Why all or part of a date has not been read, or null if nothing is missing. */
export function whyUnread(
  { gaps, ledger, today }: Pick<Walker, 'gaps' | 'ledger' | 'today'>,
  date: DateKey,
): UnreadCause | null {
  const gap = gaps.findLast((each) => holdsDate(each, date) && isWorthTelling(each));
  if (gap) return gap.cause;
  if (date > today.date || date < firstWaitingDate({ ledger, today })) return null;
  if (ledger.lostAccess) return 'accessOff';
  return date < today.date ? 'late' : null;
}

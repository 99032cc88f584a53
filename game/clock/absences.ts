import type { Ledger } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { DISRUPTION } from '../counting/travel';
import { DAY } from '../time/calendar';
import { lengthOf } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** A clock that is out by this much has the wrong date, and not just the wrong time of day. */
export const WRONG_DATE = DAY - DISRUPTION;

export function noteAbsence(walker: Walker, unseen: TimeRange): Walker {
  if (lengthOf(unseen) < WRONG_DATE) return walker;
  const longer = walker.ledger.absences.filter((each) => lengthOf(each) > lengthOf(unseen));
  return withLedger(walker, { absences: [...longer, unseen] });
}

/** The latest unseen stretch in which the clock could have leapt ahead by as much as it has fallen. */
export const leapBefore = ({ absences }: Ledger, fall: number) =>
  absences.findLast((each) => lengthOf(each) >= fall - DISRUPTION);

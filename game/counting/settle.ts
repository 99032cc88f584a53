import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { LONGEST_LUMP } from './counter';
import { firstWaitingDate, hasSecondSource, memoryOf, startOf, withLedger } from './ledger';
import { explainUnread, markRead } from './readTime';
import { gatherMisdatedSteps } from '../clock/falls';
import { rebuildAwards } from '../walker/judgeDays';

export const noteLostAccess = (walker: Walker) => withLedger(walker, { lostAccess: true });

/** Without an answer, days wait for as long as the phone holds them, unless Health stands in. */
function beyondHope(walker: Walker) {
  const { counter, health, lostAccess, readAt, seenAt } = walker.ledger;
  const memory = memoryOf(walker) || (counter ? LONGEST_LUMP : 0);
  return Math.max(readAt, seenAt - memory, lostAccess ? (health?.answeredAt ?? 0) : 0);
}

/** Ends a sync. The days of which no source has more to say are judged as they stand. */
export function settle(walker: Walker, answeredAt: Instant | null): Walker {
  const { ledger } = walker;
  const readAt = Math.min(answeredAt ?? beyondHope(walker), ledger.seenAt);
  // Where the live sensor is all there is, what it saw is taken for the whole.
  const isLiveOnly = answeredAt !== null && !hasSecondSource(ledger) && !ledger.lostAccess;
  const read = isLiveOnly ? markRead(walker, [{ from: ledger.readAt, to: readAt }]) : walker;
  const dated = gatherMisdatedSteps(withLedger(read, { readAt }), startOf(walker));
  const explained = explainUnread(dated, readAt, ledger.history ? 'forgotten' : 'recorderStopped');
  const settled = answeredAt === null ? explained : withLedger(explained, { lostAccess: false });
  const waitedFrom = firstWaitingDate(walker);
  return waitedFrom < firstWaitingDate(settled) ? rebuildAwards(settled, waitedFrom) : settled;
}

import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { LONGEST_LUMP } from './counter';
import { firstWaitingDate, hasSecondSource, oldestRememberedAt, withLedger } from './ledger';
import { explainUnread, markRead } from './readTime';
import { gatherMisdatedSteps } from '../clock/falls';
import { rebuildAwards } from '../walker/judgeDays';

export const noteLostAccess = (walker: Walker) => withLedger(walker, { lostAccess: true });

/** No source has more to say of the time before `readAt`, so its days are judged as they stand. */
function stopWaiting(walker: Walker, readAt: Instant): Walker {
  const waitedFrom = firstWaitingDate(walker);
  const read = gatherMisdatedSteps(withLedger(walker, { readAt }));
  const cause = walker.ledger.history ? 'forgotten' : 'recorderStopped';
  const settled = explainUnread(read, readAt, cause);
  return waitedFrom < firstWaitingDate(settled) ? rebuildAwards(settled, waitedFrom) : settled;
}

/** Ends a sync that began at `askedAt`, and in which the phone answered. */
export function afterAnswer(walker: Walker, askedAt: Instant): Walker {
  const { ledger } = walker;
  const readAt = Math.min(askedAt, ledger.seenAt);
  // Where the live sensor is all there is, what it saw is taken for the whole.
  const isLiveOnly = !hasSecondSource(ledger) && !ledger.lostAccess;
  const read = isLiveOnly ? markRead(walker, [{ from: ledger.readAt, to: readAt }]) : walker;
  return withLedger(stopWaiting(read, readAt), { lostAccess: false });
}

/** Ends a sync without an answer. Days wait while the phone holds them, unless Health stands in. */
export function afterNoAnswer(walker: Walker): Walker {
  const { counter, history, health, lostAccess, readAt, seenAt } = walker.ledger;
  const heldFrom = counter && !history ? seenAt - LONGEST_LUMP : oldestRememberedAt(walker.ledger);
  const byHealth = lostAccess ? Math.min(seenAt, health?.answeredAt ?? 0) : 0;
  return stopWaiting(walker, Math.max(readAt, heldFrom, byHealth));
}

import type { Span, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { raiseSpans } from '../counting/credit';
import { retire, startOf } from '../counting/ledger';
import { sharePoints } from '../counting/points';
import { layOut } from '../counting/spans';
import { DAY, EVERY_DATE, HOUR, dateAt, hourAt } from '../time/calendar';
import { without } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** Ends any doubt. The wrong clock was last seen at `seenAt`, and ran on to `until` at most. */
export function leaveWrongClock(walker: Walker, seenAt: Instant, until = Infinity): Walker {
  const { historyDays, seenAt: correctedAt } = walker.ledger;
  const to = Math.min(until, seenAt + historyDays * DAY);
  const leftBehind = historyDays > 0 ? { from: seenAt - 2 * HOUR, to, correctedAt } : null;
  return withLedger(walker, { doubt: null, leftBehind });
}

/** The time that was left behind, but for any that the ledger reads anyway. */
export function planStrays(walker: Walker): Span[] {
  const { leftBehind, zone, current } = walker.ledger;
  if (!leftBehind) return [];
  const { correctedAt } = leftBehind;
  const [range] = without([leftBehind], [{ from: startOf(walker.ledger), to: current.to + HOUR }]);
  const [date, hour] = [dateAt(correctedAt, zone), hourAt(correctedAt, zone)];
  const spans = range ? layOut(walker, range, { ...EVERY_DATE, zone }) : [];
  return spans.map((span) => ({ ...span, date, hour }));
}

export function applyStrays(walker: Walker, points: readonly StepPoint[]): Walker {
  const { ledger } = walker;
  const spans = planStrays(walker);
  const raised = raiseSpans(walker, spans, sharePoints(points, spans));
  const haveArrived = ledger.seenAt - (ledger.leftBehind?.correctedAt ?? 0) >= HOUR;
  return withLedger(raised.walker, {
    retired: retire(ledger, raised.spans),
    leftBehind: haveArrived ? null : ledger.leftBehind,
  });
}

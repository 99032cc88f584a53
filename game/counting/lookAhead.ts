import type { StepPoint } from '@/types/ledger';
import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { sharePoints } from './points';
import { layOut } from './spans';
import { DISRUPTION } from './travel';
import { followClock } from './wrongClock';
import { DAY, EVERY_DATE } from '../time/calendar';
import { withLedger } from '../walker/walker';

export const hasFallenFar = ({ ledger }: Walker, { now }: LocalTime) =>
  ledger.doubt === null && ledger.seenAt - now >= DISRUPTION;

/** The hours that the clock may have gone on to, unseen, before it fell back. */
export function planLookAhead(walker: Walker) {
  const { current, historyDays, zone } = walker.ledger;
  const range = { from: current.to, to: current.to + historyDays * DAY };
  return layOut(walker, range, { ...EVERY_DATE, zone });
}

/** New steps in one of those hours prove that it got that far. */
export function advanceToLastSteps(walker: Walker, points: readonly StepPoint[]): Walker {
  const spans = planLookAhead(walker);
  const shares = sharePoints(points, spans);
  const last = spans.findLast((span, index) => (shares[index] ?? 0) > span.steps);
  if (!last) return walker;
  const advanced = followClock(walker, { now: last.to - 1, zone: walker.ledger.zone });
  return withLedger(advanced, { current: { ...advanced.ledger.current, to: last.to } });
}

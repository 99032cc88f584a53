import type { Span, StepPoint } from '@/types/ledger';
import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { furthestReached, hasComeRight } from './doubt';
import { followClock } from './followClock';
import { sharePoints } from '../counting/points';
import { layOut } from '../counting/spans';
import { DISRUPTION } from '../counting/travel';
import { DAY, EVERY_DATE } from '../time/calendar';
import { withLedger } from '../walker/walker';

/** If the clock has just been set by hours, those that the old one may have gone on to unseen. */
export function planLookAhead(walker: Walker, time: LocalTime): Span[] {
  const { current, seenAt, historyDays, zone, doubt } = walker.ledger;
  const wasSet = doubt ? hasComeRight(walker, doubt, time) : seenAt - time.now >= DISRUPTION;
  if (!wasSet) return [];
  const furthest = doubt ? Math.min(doubt.fellFrom, furthestReached(doubt, time)) : Infinity;
  const range = { from: current.to, to: Math.min(furthest, current.to + historyDays * DAY) };
  return layOut(walker, range, { ...EVERY_DATE, zone });
}

/** New steps in one of those hours prove that it got that far. */
export function advanceToLastSteps(walker: Walker, spans: Span[], points: StepPoint[]): Walker {
  const shares = sharePoints(points, spans);
  const last = spans.findLast((span, index) => (shares[index] ?? 0) > span.steps);
  if (!last || spans[0]?.from !== walker.ledger.current.to) return walker;
  const advanced = followClock(walker, { now: last.to - 1, zone: walker.ledger.zone });
  return withLedger(advanced, { current: { ...advanced.ledger.current, to: last.to } });
}

import type { Span, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { apportion } from '@/utils/numbers';

import { cutSpan } from './advance';
import { raiseSpans } from './credit';
import { keepsHistory, lastSeen, spansOf } from './ledger';
import { addWatchedMinutes } from './minutes';
import { addSteps } from '../days/day';
import { SECOND, overlap } from '../time/calendar';
import { withLedger } from '../walker/walker';

const FASTEST_STEPS_PER_SECOND = 6;
/** A sensor may hold back this many steps and then deliver them at once. */
const BATCH_SLACK_STEPS = 360;

/** One subscription to the live watch, whose values are totals since it began. */
export interface Watch {
  value: number;
  changedAt: Instant;
  /** The latest return to the foreground, midnight or boost edge. */
  anchoredAt: Instant;
}

export const newWatch = (now: Instant): Watch => ({ value: 0, changedAt: now, anchoredAt: now });

/** Lets a new subscription count on top of all that came before it. */
export const anchor = (walker: Walker): Walker =>
  raiseSpans(cutSpan(walker), (span) => ({ ...span, watchSteps: span.steps }));

const mostWalkable = (from: Instant, to: Instant) =>
  (Math.max(0, to - from) / SECOND) * FASTEST_STEPS_PER_SECOND;

/**
 * With the clock set behind the open day, steps still count for that day. The span that history
 * will file them under notes them too, so that a later reading does not add them again.
 */
function placeBehindTime(walker: Walker, { to, steps }: StepPoint): Walker {
  const today = addSteps(walker.today, steps, steps);
  const past = walker.ledger.past.map((span) =>
    span.from < to && to <= span.to ? { ...span, steps: span.steps + steps } : span,
  );
  return {
    ...withLedger(walker, { past }),
    today: { ...today, carriedSteps: today.carriedSteps + steps },
  };
}

function placeSteps(walker: Walker, point: StepPoint): Walker {
  if (point.to < walker.today.start) return placeBehindTime(walker, point);
  const spans = spansOf(walker.ledger);
  const shares = apportion(
    point.steps,
    spans.map((span) => overlap(span, point)),
  );
  const raised = raiseSpans(walker, (span, index): Span => {
    const watchSteps = span.watchSteps + (shares[index] ?? 0);
    return watchSteps === span.watchSteps ? span : { ...span, watchSteps, steps: watchSteps };
  });
  return spans.reduce((next, span, index) => {
    const steps = shares[index];
    if (!steps) return next;
    const from = Math.max(span.from, point.from);
    return addWatchedMinutes(next, span.date, { from, to: Math.min(span.to, point.to), steps });
  }, raised);
}

/** Counts the watch's rise to `value`. A fall is a reset, and counts nothing. */
export function applyWatch(walker: Walker, watch: Watch, value: number, now: Instant): Walker {
  const steps = value - watch.value;
  if (steps <= 0) return walker;
  const isOnlySource = !keepsHistory(walker.ledger);
  if (isOnlySource && steps > mostWalkable(watch.changedAt, now) + BATCH_SLACK_STEPS) return walker;

  // Too many to have been walked since the anchor, they are a lump from before it.
  const isLump = steps > mostWalkable(watch.anchoredAt, now);
  const since = isLump ? watch.changedAt : Math.max(watch.changedAt, watch.anchoredAt);
  const placed = placeSteps(walker, { from: Math.min(since, now - 1), to: now, steps });
  return isOnlySource ? withLedger(placed, { readAt: lastSeen(placed.ledger) }) : placed;
}

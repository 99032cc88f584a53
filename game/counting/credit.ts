import type { Span } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { addSteps } from '../days/day';
import { changeClosedDay } from '../days/pastDays';
import { withLedger } from '../walker/walker';

const BOOSTED_XP_PER_STEP = 2;

function creditDay(walker: Walker, span: Span, steps: number): Walker {
  const xp = span.boosted ? steps * BOOSTED_XP_PER_STEP : steps;
  if (span.date === walker.today.date) {
    return { ...walker, today: addSteps(walker.today, steps, xp) };
  }
  return changeClosedDay(walker, span.date, (day) => ({
    ...addSteps(day, steps, xp),
    minutesPending: true,
  }));
}

/**
 * The one way in for counted steps. A source proposes a count for each span, the span keeps the
 * larger of that and its own, and its day gains only the difference.
 */
export function raiseSpans(walker: Walker, propose: (span: Span, index: number) => Span): Walker {
  let credited = walker;
  const raise = (span: Span, index: number): Span => {
    const proposed = propose(span, index);
    if (proposed.steps < span.steps) return { ...proposed, steps: span.steps };
    if (proposed.steps > span.steps) {
      credited = creditDay(credited, span, proposed.steps - span.steps);
    }
    return proposed;
  };
  const past = walker.ledger.past.map(raise);
  const current = raise(walker.ledger.current, past.length);
  return withLedger(credited, { past, current });
}

import type { StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import { stepsInside, stepsOf } from './points';
import { rangeOf } from './spans';
import { countOfSteps, larger } from '../days/count';
import { hasExactHours, hourOf, revise } from '../days/day';
import { changeDay, dayOn } from '../days/pastDays';
import { DAY } from '../time/calendar';
import { withLedger } from '../walker/walker';

/**
 * After days away, the hours take many queries and a day's total only one. These are the waiting
 * days that can take a total first: those whose steps all come from their own spans.
 */
export function planDayTotals(walker: Walker) {
  const { past, readAt, seenAt, move, doubt } = walker.ledger;
  if (seenAt - readAt < DAY || move || doubt) return [];
  return [...groupBy(past, (span) => span.date)].flatMap(([date, spans]) => {
    const range = rangeOf(spans);
    const isWaiting = date < walker.today.date && range.to > readAt;
    const isUnbroken = spans.every(
      (span, index) => span.from === (spans[index - 1]?.to ?? span.from),
    );
    const steps = stepsOf(spans);
    const day = dayOn(walker, date);
    const isAllTheirs =
      day?.counted.steps === steps &&
      hasExactHours(day) &&
      spans.every((span) => span.steps <= hourOf(day, span.hour).steps);
    return isWaiting && isUnbroken && isAllTheirs ? [{ ...range, steps, date }] : [];
  });
}

export function applyDayTotals(walker: Walker, points: readonly StepPoint[]): Walker {
  return planDayTotals(walker).reduce((next, { date, ...range }) => {
    const total = countOfSteps(stepsInside(range, points));
    const past = next.ledger.past.map((span) =>
      span.date === date ? { ...span, isShared: true } : span,
    );
    return changeDay(withLedger(next, { past }), date, (day) =>
      revise(day, { counted: larger(day.counted, total) }),
    );
  }, walker);
}

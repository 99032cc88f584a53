import type { Count, Day } from '@/types/day';
import type { ClockDoubt, Span } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { countOfSpans, sameHour } from './spans';
import { countOfSteps, minus, plus, smaller } from '../days/count';
import { addToHour, blankDay, hasExactHours, hourOf, raiseHour } from '../days/day';
import { changeDay } from '../days/pastDays';
import { withLedger } from '../walker/walker';

function creditInDoubt(walker: Walker, doubt: ClockDoubt, { date, hour }: Span, gain: Count) {
  const noted = doubt.days.find((day) => day.date === date) ?? blankDay(date, walker.today);
  const days = [...doubt.days.filter((day) => day !== noted), addToHour(noted, hour, gain)];
  const today = addToHour(walker.today, hour, gain);
  return withLedger({ ...walker, today }, { doubt: { ...doubt, days } });
}

/** The day gains only by as much as this phone's own count now passes what it holds. */
function topUp(day: Day, span: Span, spans: readonly Span[], gain: Count): Day {
  if (!hasExactHours(day)) {
    const lead = minus(countOfSpans(spans.filter(({ date }) => date === span.date)), day.counted);
    return addToHour(day, span.hour, smaller(gain, lead));
  }
  const ownHour = countOfSpans(spans.filter((each) => sameHour(each, span)));
  return raiseHour(day, span.hour, smaller(ownHour, plus(hourOf(day, span.hour), gain)));
}

/** Gives a span's day the span's `gain`. `spans` are all that are being read, this one included. */
export function credit(walker: Walker, span: Span, gain: Count, spans: () => readonly Span[]) {
  const { doubt } = walker.ledger;
  if (doubt && span.isDoubted) return creditInDoubt(walker, doubt, span, gain);
  return changeDay(walker, span.date, (day) =>
    span.isShared ? topUp(day, span, spans(), gain) : addToHour(day, span.hour, gain),
  );
}

/**
 * A source proposes a count for each span, the span keeps the larger of that and its own, and its
 * day gains only the difference. So no two sources are ever added together.
 */
export function raiseSpans(walker: Walker, spans: readonly Span[], proposed: readonly number[]) {
  const raised = [...spans];
  let credited = walker;
  spans.forEach((span, index) => {
    const steps = proposed[index] ?? 0;
    if (steps <= span.steps) return;
    raised[index] = { ...span, steps };
    credited = credit(
      credited,
      span,
      countOfSteps(steps - span.steps, span.isBoosted),
      () => raised,
    );
  });
  return { walker: credited, spans: raised };
}

import type { Day } from '@/types/day';
import type { Span, StepPoint } from '@/types/ledger';
import type { DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { raiseSpans } from './credit';
import { horizonOf, retire, startOf } from './ledger';
import { withActiveMinutes } from './minutes';
import { sharePoints, stepsOf } from './points';
import { layOut } from './spans';
import { addDay } from '../days/day';
import { addToDiary } from '../days/diary';
import { allDays, changeDay, firstDateOf, withAllDays } from '../days/pastDays';
import { EVERY_DATE, holdsDate, startOfDate } from '../time/calendar';
import { rebuildAwards } from '../walker/judgeDays';
import { withLedger, withProfile } from '../walker/walker';

/** The hours before onboarding that the phone still remembers, while they are worth asking for. */
export function planLookBack(walker: Walker): Span[] {
  const { ledger } = walker;
  if (ledger.looksBackUntil === null) return [];
  const range = { from: horizonOf(ledger), to: Math.min(ledger.countingSince, startOf(ledger)) };
  return layOut(walker, range, { ...EVERY_DATE, last: firstDateOf(walker), zone: ledger.zone });
}

export const onFirstDay = (walker: Walker, spans: readonly Span[]) =>
  spans.filter((span) => span.date === firstDateOf(walker));

/** Keeps those hours aside, so that the offer stands after the phone has forgotten them. */
export function applyLookBack(walker: Walker, points: StepPoint[], minutes: StepPoint[]): Walker {
  const { ledger, earlier } = walker;
  const spans = planLookBack(walker);
  const aside = withAllDays(walker, earlier.days, firstDateOf(walker));
  const raised = raiseSpans(aside, spans, sharePoints(points, spans));
  const days = allDays(withActiveMinutes(raised.walker, onFirstDay(walker, raised.spans), minutes));
  const hasGained = raised.walker !== aside && earlier.answer === null;
  return withLedger(
    hasGained
      ? { ...walker, earlier: { answer: null, days: days.filter((day) => day.steps > 0) } }
      : walker,
    {
      retired: retire(ledger, raised.spans),
      looksBackUntil: ledger.seenAt < (ledger.looksBackUntil ?? 0) ? ledger.looksBackUntil : null,
    },
  );
}

/** The first day then counts in full, and those before it go to the diary. */
export function acceptEarlierSteps(walker: Walker): Walker {
  const { answer, days } = walker.earlier;
  if (answer !== null) return walker;
  const date = firstDateOf(walker);
  const morning = days.find((day) => day.date === date);
  const whole = (day: Day) => (morning ? addDay(day, morning) : day);
  const accepted = addToDiary(
    changeDay({ ...walker, earlier: { answer: 'accepted', days } }, date, whole),
    'phone',
    days.filter((day) => day.date < date),
  );
  const createdAt = new Date(startOfDate(date, walker.ledger.zone)).toISOString();
  return rebuildAwards(withProfile(accepted, { createdAt }), date);
}

export const declineEarlierSteps = (walker: Walker): Walker => ({
  ...walker,
  earlier: { ...walker.earlier, answer: walker.earlier.answer ?? 'declined' },
});

/** The phone's own steps on these dates that no day holds, as they came before onboarding. */
export function uncountedEarlierSteps(walker: Walker, dates: DateRange) {
  const { answer, days } = walker.earlier;
  const counted = answer === 'accepted' ? firstDateOf(walker) : null;
  return stepsOf(days.filter(({ date }) => holdsDate(dates, date) && date !== counted));
}

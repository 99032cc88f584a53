import type { Day } from '@/types/day';
import type { Ledger, Span, StepPoint } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { sum } from '@/utils/numbers';

import { asLedgerSpans, spansOf } from './ledger';
import { rangeOf } from './spans';
import { totalOf } from '../days/count';
import { hourOf, revise, withHour } from '../days/day';
import { changeDay } from '../days/pastDays';
import { HOUR, MINUTE } from '../time/calendar';
import { lengthOf } from '../time/ranges';
import { withLedger } from '../walker/walker';

export const ACTIVE_MINUTE_STEPS = 60;

/** Steps by clock minute, counted from 1970. */
export type Minutes = Map<number, number>;

export const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE);

export const countActive = (minutes: Iterable<number>) =>
  [...minutes].filter((steps) => steps >= ACTIVE_MINUTE_STEPS).length;

/** Each point's steps fall evenly over its time. */
export function minutesOf(points: readonly StepPoint[]): Minutes {
  const minutes: Minutes = new Map();
  for (const point of points) {
    let given = 0;
    for (let minute = minuteOf(point.from); given < point.steps; minute++) {
      const part = Math.min(1, ((minute + 1) * MINUTE - point.from) / lengthOf(point));
      const steps = Math.round(point.steps * part) - given;
      minutes.set(minute, (minutes.get(minute) ?? 0) + steps);
      given += steps;
    }
  }
  return minutes;
}

const hourKey = ({ date, hour }: Span) => `${date} ${hour}`;

/** For each day, newest first, the time that holds its hours with unconfirmed minutes. */
export function minuteQueries(ledger: Ledger): TimeRange[] {
  const spans = spansOf(ledger);
  const pending = new Set(spans.filter((span) => span.needsMinutes).map(hourKey));
  const wanted = spans.filter((span) => pending.has(hourKey(span)));
  return [...groupBy(wanted, (span) => span.date).values()].map(rangeOf).reverse();
}

function confirmMinutes(day: Day, hour: number, minutes: readonly number[]): Day {
  const held = hourOf(day, hour);
  const found = Math.min(countActive(minutes), Math.floor(held.steps / ACTIVE_MINUTE_STEPS));
  // Until history has all of the hour's steps, the minutes that were counted live stand.
  const activeMinutes = sum(minutes) >= held.steps ? found : Math.max(found, held.activeMinutes);
  if (activeMinutes === held.activeMinutes) return day;
  const hours = withHour(day.hours, hour, { ...held, activeMinutes });
  const hasOnlyTotal = totalOf(day.hours).activeMinutes < day.counted.activeMinutes;
  const total = Math.max(
    totalOf(hours).activeMinutes,
    hasOnlyTotal ? day.counted.activeMinutes : 0,
  );
  return revise(day, { hours, counted: { ...day.counted, activeMinutes: total } });
}

/** Sets the active minutes of the spans' hours from points of a minute or so. */
export function withActiveMinutes(walker: Walker, spans: readonly Span[], points: StepPoint[]) {
  const minutes = minutesOf(points);
  // Only a span from format 1 is longer than the hour that summer time repeats.
  const dated = spans.filter((span) => !span.isDoubted && lengthOf(span) <= 2 * HOUR);
  return [...groupBy(dated, hourKey).values()].reduce((next, ofHour) => {
    if (ofHour.every(({ steps }) => steps === 0)) return next;
    const touched: Minutes = new Map();
    for (const { from, to } of ofHour) {
      for (let minute = minuteOf(from); minute * MINUTE < to; minute++) {
        touched.set(minute, minutes.get(minute) ?? 0);
      }
    }
    const [{ date, hour }] = ofHour;
    return changeDay(next, date, (day) => confirmMinutes(day, hour, [...touched.values()]));
  }, walker);
}

export function applyMinutes(walker: Walker, query: TimeRange, points: StepPoint[]): Walker {
  const { ledger } = walker;
  const isAsked = ({ from }: Span) => query.from <= from && from < query.to;
  const confirmed = withActiveMinutes(walker, spansOf(ledger).filter(isAsked), points);
  const spans = spansOf(ledger).map((span) =>
    isAsked(span) ? { ...span, needsMinutes: false } : span,
  );
  return withLedger(confirmed, asLedgerSpans(ledger, spans));
}

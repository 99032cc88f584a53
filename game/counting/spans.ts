import type { DayHour, Span, StepPoint } from '@/types/ledger';
import type { DateKey, DateRange, Instant, TimeRange } from '@/types/time';
import type { Boost, Walker } from '@/types/walker';

import { countOfSteps, totalOf } from '../days/count';
import { dateAt, endOfHourAt, hourAt } from '../time/calendar';
import { holdsInstant } from '../time/ranges';

/** How the phone's time falls into days: by this zone's clock, and on none but these dates. */
export interface Frame extends DateRange {
  zone: string;
  /** Before this, a span keeps the date that the clock shows, and is marked as in question. */
  doubtedUntil?: Instant;
}

export const newSpan = ({ from, to, steps }: StepPoint, date: DateKey, hour: number): Span => ({
  from,
  to,
  steps,
  date,
  hour,
  isBoosted: false,
  isShared: false,
  isDoubted: false,
  isRelived: steps > 0,
  recorded: steps,
  needsMinutes: false,
});

export const boostAt = (boosts: readonly Boost[], instant: Instant) =>
  boosts.find((boost) => holdsInstant(boost, instant));

export const sameHour = (a: DayHour, b: DayHour) => a.hour === b.hour && a.date === b.date;

export const countOfSpans = (spans: readonly Span[]) =>
  totalOf(spans.map(({ steps, isBoosted }) => countOfSteps(steps, isBoosted)));

/** From the start of the first span to the end of the last. */
export const rangeOf = (spans: readonly TimeRange[]): TimeRange => ({
  from: spans[0]?.from ?? 0,
  to: spans.at(-1)?.to ?? 0,
});

/** When the hour or the XP rate next changes. */
export function edgeAfter(instant: Instant, zone: string, boosts: readonly Boost[]): Instant {
  let edge = endOfHourAt(instant, zone);
  for (const { from, to } of boosts) {
    if (to > instant) edge = Math.min(edge, from > instant ? from : to);
  }
  return edge;
}

function placeIn(
  { zone, first, last, doubtedUntil = 0 }: Frame,
  point: StepPoint,
  at: Instant,
): Span {
  const date = dateAt(at, zone);
  if (date > last) return newSpan(point, last, 23);
  if (date < first && at >= doubtedUntil) return newSpan(point, first, 0);
  return { ...newSpan(point, date, hourAt(at, zone)), isDoubted: at < doubtedUntil };
}

/**
 * Cuts a range into spans. Where the clock has been before, a retired span comes back whole with the
 * steps already credited for it, even if it reaches past an end of the range.
 */
export function layOut({ ledger, progress }: Walker, range: TimeRange, frame: Frame): Span[] {
  const known = ledger.retired.filter(({ from, to }) => to > range.from && from < range.to);
  const spans: Span[] = [];
  for (let at = range.from; at < range.to;) {
    const next = known.find(({ to }) => to > at);
    const to = Math.min(
      range.to,
      edgeAfter(at, frame.zone, progress.boosts),
      next?.from ?? Infinity,
    );
    const point = next && next.from <= at ? next : { from: at, to, steps: 0 };
    spans.push({ ...placeIn(frame, point, at), isBoosted: !!boostAt(progress.boosts, at) });
    at = point.to;
  }
  return spans;
}

const areAlike = (a: Span, b: Span) =>
  sameHour(a, b) &&
  a.isBoosted === b.isBoosted &&
  a.isShared === b.isShared &&
  a.isDoubted === b.isDoubted;

/** Joins like neighbours, so that an hour is one span however often the app was opened in it. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (!last || !areAlike(last, span)) {
      joined.push(span);
      continue;
    }
    joined[joined.length - 1] = {
      ...last,
      to: span.to,
      steps: last.steps + span.steps,
      recorded: last.recorded + span.recorded,
      needsMinutes: last.needsMinutes || span.needsMinutes,
    };
  }
  return joined;
}

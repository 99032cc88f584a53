import type { Span, StepPoint, Stretch } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { retire } from './ledger';
import { sharePoints } from './points';
import { layOut, rangeOf } from './spans';
import { markDays } from '../days/pastDays';
import { DAY, HOUR, datesIn, hourAt, wallTimeAt } from '../time/calendar';
import { overlap } from '../time/ranges';
import { withLedger } from '../walker/walker';

export const NIGHT = { from: 22, until: 6 };

/** A day that loses this much to travel or to a wrong clock cannot break a streak. */
export const DISRUPTION = 3 * HOUR;

export const isNight = (hour: number) => hour >= NIGHT.from || hour < NIGHT.until;

/** The moment that leaves the fewest steps in the night, and of several such the latest. */
function momentOfMove(walker: Walker, stretch: Stretch, points: readonly StepPoint[]): Instant {
  const [before, after] = stretch.zones;
  if (before === after) return stretch.to;
  const hours = layOut(walker, stretch, { ...stretch, zone: after });
  const steps = sharePoints(points, hours);
  let best = { at: stretch.from, nightSteps: 0 };
  let nightSteps = 0;
  hours.forEach(({ from, to }, index) => {
    const [ifBefore = 0, ifAfter = 0] = stretch.zones.map((zone) =>
      isNight(hourAt((from + to) / 2, zone)) ? steps[index] : 0,
    );
    nightSteps += ifBefore - ifAfter;
    if (nightSteps <= best.nightSteps) best = { at: to, nightSteps };
  });
  return best.at;
}

/** Cuts a stretch by the zone on each side of its move, and marks the days that the move affects. */
export function layOutStretch(walker: Walker, stretch: Stretch, points: readonly StepPoint[]) {
  const [before, after] = stretch.zones;
  const at = momentOfMove(walker, stretch, points);
  const spans: Span[] = [
    ...layOut(walker, { from: stretch.from, to: at }, { ...stretch, zone: before }),
    ...layOut(walker, { from: at, to: stretch.to }, { ...stretch, zone: after }),
  ];
  const skipped = { from: wallTimeAt(at, before), to: wallTimeAt(at, after) };
  if (skipped.from === skipped.to) return { walker, spans };

  const shortened = datesIn(stretch).filter((date) => {
    const midnight = Date.parse(date);
    return overlap(skipped, { from: midnight, to: midnight + DAY }) >= DISRUPTION;
  });
  const steps = sharePoints(points, spans);
  const inferred = spans.filter((_, index) => steps[index]).map((span) => span.date);
  const marked = markDays(markDays(walker, shortened, 'isDisrupted'), inferred, 'hasInferredHours');
  return { walker: marked, spans };
}

/** Cuts the ledger's unread spans anew, now that their `points` tell when the zone changed. */
export function settleMove(walker: Walker, points: readonly StepPoint[]): Walker {
  const { ledger } = walker;
  const { move } = ledger;
  if (!move) return walker;
  const earlier = ledger.past.filter((span) => span.from < move.from);
  const later = ledger.past.filter((span) => span.from >= move.from && span.to > move.to);
  const unread = ledger.past.slice(earlier.length, ledger.past.length - later.length);

  const range = unread.length > 0 ? rangeOf(unread) : { from: move.to, to: move.to };
  const withBalances = withLedger(walker, { retired: retire(ledger, unread) });
  const cut = layOutStretch(withBalances, { ...move, ...range }, points);
  return {
    ...cut.walker,
    ledger: { ...ledger, past: [...earlier, ...cut.spans, ...later], move: null },
  };
}

import type { Span, StepPoint, Stretch } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { retire } from './ledger';
import { sharePoints } from './points';
import { layOut, rangeOf } from './spans';
import { markDays } from '../days/pastDays';
import { DAY, HOUR, dateAt, datesIn, hourAt, nearestDateIn, wallTimeAt } from '../time/calendar';
import { overlap, within } from '../time/ranges';
import { withLedger } from '../walker/walker';

export const NIGHT = { from: 22, until: 6 };

/** A day that loses this much to travel or to a wrong clock cannot break a streak. */
export const DISRUPTION = 3 * HOUR;

export const isNight = (hour: number) => hour >= NIGHT.from || hour < NIGHT.until;

/** The first and the last time for the move that leave the fewest steps in the night. */
function likeliestMove(walker: Walker, stretch: Stretch, points: readonly StepPoint[]): TimeRange {
  const [before, after] = stretch.zones;
  if (before === after) return { from: stretch.to, to: stretch.to };
  const hours = layOut(walker, stretch, { ...stretch, zone: after });
  const steps = sharePoints(points, hours);
  let best = { from: stretch.from, to: stretch.from, nightSteps: 0 };
  let nightSteps = 0;
  hours.forEach(({ from, to }, index) => {
    const [ifBefore = 0, ifAfter = 0] = stretch.zones.map((zone) =>
      isNight(hourAt((from + to) / 2, zone)) ? steps[index] : 0,
    );
    nightSteps += ifBefore - ifAfter;
    if (nightSteps < best.nightSteps) best = { from: to, to, nightSteps };
    if (nightSteps === best.nightSteps) best.to = to;
  });
  return best;
}

/** Cuts a stretch by the zone on each side of its move, and marks the days that the move affects. */
export function layOutStretch(walker: Walker, stretch: Stretch, points: readonly StepPoint[]) {
  const [before, after] = stretch.zones;
  const likeliest = likeliestMove(walker, stretch, points);
  const at = likeliest.to;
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
  const walked = spans.filter((_, index) => steps[index]);
  // Across half the world, a walk can be in daytime on either of two dates.
  const uncertain = within(walked, likeliest).flatMap(({ from, date }) => {
    const otherwise = nearestDateIn(stretch, dateAt(from, after));
    return otherwise === date ? [] : [date, otherwise];
  });
  const disrupted = markDays(walker, [...shortened, ...uncertain], 'isDisrupted');
  const marked = markDays(
    disrupted,
    walked.map((span) => span.date),
    'hasInferredHours',
  );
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

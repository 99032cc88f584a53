import type { DateKey, Instant, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { appendSpan, boostAt, lastSeen, newSpan } from './ledger';
import { closeDay, openDay } from '../days/day';
import { appendDays } from '../days/pastDays';
import { dateAt, endOfDate, shiftDate, startOfDate } from '../time/calendar';
import { withLedger } from '../walker/walker';

/** Longer than any phone remembers. An absence leaves no records before this. */
export const REVISABLE_DAYS = 14;

export const endOfOpenDay = ({ today, ledger }: Walker, zone: string) =>
  Math.max(endOfDate(today.date, zone), lastSeen(ledger));

/** When the date or the XP rate next changes. */
export function nextEdge(walker: Walker, zone: string): Instant {
  const boost = boostAt(walker.progress.boosts, lastSeen(walker.ledger));
  return Math.min(endOfOpenDay(walker, zone), boost?.to ?? Infinity);
}

function extendTo(walker: Walker, to: Instant, fullyWatched = false): Walker {
  const { current } = walker.ledger;
  return to > current.to
    ? withLedger(walker, { current: { ...current, to, fullyWatched } })
    : walker;
}

/** Ends the current span and begins another, on the open day and at the XP rate then in force. */
export function cutSpan(walker: Walker, from = lastSeen(walker.ledger)): Walker {
  const boosted = boostAt(walker.progress.boosts, from) !== undefined;
  return withLedger(walker, {
    past: appendSpan(walker.ledger.past, walker.ledger.current),
    current: newSpan(walker.today.date, from, boosted),
  });
}

/** Closes the open day at the last time seen, and opens `date`. */
export function turnDay(walker: Walker, date: DateKey, start = lastSeen(walker.ledger)): Walker {
  const closed = closeDay(walker.today, lastSeen(walker.ledger));
  const pastDays = appendDays(walker.pastDays, [closed]);
  return cutSpan({ ...walker, pastDays, today: openDay(date, start, walker.profile) }, start);
}

function openNextDay(walker: Walker, { now, zone }: LocalTime): Walker {
  const tomorrow = shiftDate(walker.today.date, 1);
  const oldest = shiftDate(dateAt(now, zone), -REVISABLE_DAYS);
  const turned =
    tomorrow < oldest
      ? turnDay(walker, oldest, startOfDate(oldest, zone))
      : turnDay(walker, tomorrow);
  return withLedger(turned, { past: turned.ledger.past.filter((span) => span.date >= oldest) });
}

/**
 * Brings the days and spans forward to now. It reads no steps, so it never waits for the phone.
 * `watching` says that the live watch has run since the current span began.
 */
export function advance(walker: Walker, time: LocalTime, watching = false): Walker {
  let next = walker;
  for (let edge = nextEdge(next, time.zone); edge <= time.now; edge = nextEdge(next, time.zone)) {
    const endsDay = edge === endOfOpenDay(next, time.zone);
    next = extendTo(next, edge, watching && next === walker);
    next = endsDay ? openNextDay(next, time) : cutSpan(next);
  }
  if (next.today !== walker.today) next = withLedger(next, { leftAt: lastSeen(walker.ledger) });
  return extendTo(next, time.now);
}

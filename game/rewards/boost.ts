import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { MINUTE, hourAt } from '../time/calendar';
import { holdsInstant, lengthOf } from '../time/ranges';
import { withProgress } from '../walker/walker';

export const BOOST_MINUTES = 60;
export const BOOSTS_PER_DAY = 2;

/** Enough that a clock moved over several dates and back finds each date's boosts still used. */
export const BOOSTS_KEPT = 4 * BOOSTS_PER_DAY;

export function boostsLeft({ progress, today }: Walker) {
  const used = progress.boosts.filter((boost) => boost.date === today.date).length;
  return Math.max(0, BOOSTS_PER_DAY - used);
}

const boostAt = ({ progress }: Walker, instant: Instant) =>
  progress.boosts.find((boost) => holdsInstant(boost, instant));

export function boostMinutesLeft(walker: Walker, now: Instant) {
  const at = Math.max(now, walker.ledger.seenAt);
  return Math.ceil(((boostAt(walker, at)?.to ?? at) - at) / MINUTE);
}

export const canBoost = (walker: Walker) =>
  boostsLeft(walker) > 0 && !boostAt(walker, walker.ledger.seenAt);

export function startBoost(walker: Walker): Walker {
  if (!canBoost(walker)) return walker;
  const { seenAt: from, zone } = walker.ledger;
  const boost = { date: walker.today.date, from, to: from + BOOST_MINUTES * MINUTE };
  const boostHours = [...walker.today.boostHours, hourAt(from, zone)];
  const marked = { ...walker, today: { ...walker.today, boostHours } };
  return withProgress(marked, { boosts: [...walker.progress.boosts, boost].slice(-BOOSTS_KEPT) });
}

/** A boost goes on through a small fall of the clock for the time that it had left. None runs again. */
export function rewindBoosts(walker: Walker, fall: number): Walker {
  const now = walker.ledger.seenAt;
  const boosts = walker.progress.boosts.map((boost) => {
    if (boost.to <= now) return boost;
    const to = fall < lengthOf(boost) ? Math.max(now, boost.to - fall) : now;
    return { ...boost, from: Math.min(boost.from, now), to };
  });
  return withProgress(walker, { boosts });
}

import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { cutSpan } from '../counting/advance';
import { boostAt } from '../counting/spans';
import { MINUTE } from '../time/calendar';
import { withProgress } from '../walker/walker';

export const BOOST_MINUTES = 60;
export const BOOSTS_PER_DAY = 2;

/** Enough that a clock moved over several dates and back finds each date's boosts still used. */
const BOOSTS_KEPT = 4 * BOOSTS_PER_DAY;

export function boostsLeft({ progress, today }: Walker) {
  const used = progress.boosts.filter((boost) => boost.date === today.date).length;
  return Math.max(0, BOOSTS_PER_DAY - used);
}

export function boostMinutesLeft({ progress, ledger }: Walker, now: Instant) {
  const at = Math.max(now, ledger.seenAt);
  return Math.ceil(((boostAt(progress.boosts, at)?.to ?? at) - at) / MINUTE);
}

export const canBoost = (walker: Walker) =>
  boostsLeft(walker) > 0 && !walker.ledger.current.isBoosted;

export function startBoost(walker: Walker): Walker {
  if (!canBoost(walker)) return walker;
  const from = walker.ledger.seenAt;
  const boost = { date: walker.today.date, from, to: from + BOOST_MINUTES * MINUTE };
  const boostHours = [...walker.today.boostHours, walker.ledger.current.hour];
  const marked = { ...walker, today: { ...walker.today, boostHours } };
  return cutSpan(
    withProgress(marked, { boosts: [...walker.progress.boosts, boost].slice(-BOOSTS_KEPT) }),
  );
}

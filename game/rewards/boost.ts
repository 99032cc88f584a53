import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { cutSpan } from '../counting/advance';
import { boostAt, lastSeen } from '../counting/ledger';
import { MINUTE } from '../time/calendar';
import { withProgress } from '../walker/walker';

export const BOOST_MINUTES = 60;
export const BOOSTS_PER_DAY = 2;

const boostsToday = ({ progress, today }: Walker) =>
  progress.boosts.filter((boost) => boost.date === today.date);

export const boostsLeft = (walker: Walker) =>
  Math.max(0, BOOSTS_PER_DAY - boostsToday(walker).length);

export function boostMinutesLeft({ progress, ledger }: Walker, now: Instant) {
  const at = Math.max(now, lastSeen(ledger));
  return Math.ceil(((boostAt(progress.boosts, at)?.to ?? at) - at) / MINUTE);
}

export const canBoost = (walker: Walker) =>
  boostsLeft(walker) > 0 && !walker.ledger.current.boosted;

export function startBoost(walker: Walker): Walker {
  if (!canBoost(walker)) return walker;
  const from = lastSeen(walker.ledger);
  const boost = { date: walker.today.date, from, to: from + BOOST_MINUTES * MINUTE };
  return cutSpan(withProgress(walker, { boosts: [...boostsToday(walker), boost] }));
}

import type { DateKey, Instant } from '@/types/time';
import type { Awards, Walker } from '@/types/walker';

import { lengthOf } from '../time/ranges';
import { withLedger, withProfile, withProgress } from '../walker/walker';

/** A boost goes on through a small fall of the clock for the time that it had left. None runs again. */
export const rewindBoosts = (walker: Walker, now: Instant) =>
  withProgress(walker, {
    boosts: walker.progress.boosts.map((boost) => {
      const fall = walker.ledger.seenAt - now;
      return {
        ...boost,
        from: now,
        to: fall < lengthOf(boost) ? Math.max(now, boost.to - fall) : now,
      };
    }),
  });

/** Corrects every date and instant, but for the days' own, that a wrong clock left behind. */
export function redate(
  walker: Walker,
  trueDate: (date: DateKey) => DateKey,
  trueInstant: (instant: Instant) => Instant,
): Walker {
  const { progress, profile, ledger } = walker;
  const orNull = (date: DateKey | null) => date && trueDate(date);
  const ofAwards = (awards: Awards) =>
    Object.fromEntries(Object.entries(awards).map(([id, date]) => [id, trueDate(date)]));
  const redated = withProgress(
    {
      ...walker,
      completions: ofAwards(walker.completions),
      badges: ofAwards(walker.badges),
      earlier: {
        ...walker.earlier,
        days: walker.earlier.days.map((day) => ({ ...day, date: trueDate(day.date) })),
      },
    },
    {
      boosts: progress.boosts.map((boost) => ({ ...boost, date: trueDate(boost.date) })),
      goalCheeredOn: orNull(progress.goalCheeredOn),
      cheeredBestDay: orNull(progress.cheeredBestDay),
      lastSaverUsedDate: orNull(progress.lastSaverUsedDate),
    },
  );
  const createdAt = new Date(trueInstant(Date.parse(profile.createdAt))).toISOString();
  const countingSince = trueInstant(ledger.countingSince);
  return withLedger(withProfile(redated, { createdAt }), { countingSince });
}

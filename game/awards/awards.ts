import { BADGES, type BadgeCategory } from '@/config/badges';
import type { DayRecord } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Awards, Walker } from '@/types/walker';

import { laterDate } from '../time/calendar';

/** An award is never taken back, and keeps the earliest day that earned it. */
export function award(awards: Awards, id: string, date: DateKey): Awards {
  const held = awards[id];
  return held !== undefined && held <= date ? awards : { ...awards, [id]: date };
}

export const joinAwards = (a: Awards, b: Awards) =>
  Object.entries(b).reduce((joined, [id, date]) => award(joined, id, date), a);

/** A longer stride may be a slip of the thumb, so it wins nothing before midnight. */
export const awardDistanceCmOf = (day: DayRecord) =>
  day.steps * Math.min(day.strideCm, day.startingStrideCm);

export function awardBadges(
  badges: Awards,
  reached: Partial<Record<BadgeCategory, number>>,
  date: DateKey,
): Awards {
  return BADGES.reduce(
    (earned, { id, category, target }) =>
      (reached[category] ?? 0) >= target ? award(earned, id, date) : earned,
    badges,
  );
}

/** Gives a date to every award that a wrong clock put before it. */
export function withAwardsFrom(walker: Walker, first: DateKey): Walker {
  const redated = (awards: Awards) =>
    Object.fromEntries(Object.entries(awards).map(([id, date]) => [id, laterDate(date, first)]));
  return { ...walker, completions: redated(walker.completions), badges: redated(walker.badges) };
}

import { BADGES, type BadgeCategory } from '@/config/badges';
import type { DateKey } from '@/types/time';
import type { Awards } from '@/types/walker';

/** An award is never taken back, and keeps the earliest day that earned it. */
export function award(awards: Awards, id: string, date: DateKey): Awards {
  const held = awards[id];
  return held !== undefined && held <= date ? awards : { ...awards, [id]: date };
}

export const joinAwards = (a: Awards, b: Awards) =>
  Object.entries(b).reduce((joined, [id, date]) => award(joined, id, date), a);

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

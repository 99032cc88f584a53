import { RANKS, TOP_LEVEL, XP_PER_STAR, type Rank } from '@/config/ranks';

export function rankOf(level: number): Rank {
  const rank = RANKS[level - 1];
  if (!rank) throw new RangeError(`There is no level ${level}`);
  return rank;
}

const TOP_XP = rankOf(TOP_LEVEL).xpRequired;

export const levelAt = (xp: number) =>
  xp >= TOP_XP ? TOP_LEVEL : RANKS.findIndex((rank) => rank.xpRequired > xp);

export const starsAt = (xp: number) => Math.max(0, Math.floor((xp - TOP_XP) / XP_PER_STAR));

export const xpOfStar = (star: number) => TOP_XP + star * XP_PER_STAR;

export interface Climb {
  /** The next rank's name, or null when the next prize is a star. */
  nextRankName: string | null;
  xpToGo: number;
  /** How much of this stretch is done, from 0 to 1. */
  fraction: number;
}

export function climbAt(xp: number): Climb {
  const level = levelAt(xp);
  const next = RANKS[level];
  const from = rankOf(level).xpRequired + starsAt(xp) * XP_PER_STAR;
  const to = next?.xpRequired ?? from + XP_PER_STAR;
  return {
    nextRankName: next?.rankName ?? null,
    xpToGo: to - xp,
    fraction: (xp - from) / (to - from),
  };
}

import { TOP_LEVEL, type Rank } from '@/config/ranks';
import type { Totals } from '@/types/totals';
import { indices } from '@/utils/numbers';

import { rankOf } from './levels';

export interface Celebration {
  rank: Rank;
  previous: Rank;
  /** Levels crossed on the way, which get no celebration of their own. */
  passed: number[];
  scale: 'level' | 'band' | 'top';
  totalXp: number;
  steps: number;
  distanceCm: number;
}

export function celebrationOf(
  fromLevel: number,
  level: number,
  { totalXp, steps, distanceCm }: Pick<Totals, 'totalXp' | 'steps' | 'distanceCm'>,
): Celebration {
  const rank = rankOf(level);
  const previous = rankOf(Math.max(1, fromLevel));
  const bandScale = rank.band === previous.band ? 'level' : 'band';
  return {
    rank,
    previous,
    passed: indices(Math.max(0, level - previous.level - 1)).map((n) => previous.level + 1 + n),
    scale: level === TOP_LEVEL ? 'top' : bandScale,
    totalXp,
    steps,
    distanceCm,
  };
}

/** A level's celebration again, with the figures of the moment that it was reached. */
export const replayOf = (level: number, lifetime: Totals) =>
  celebrationOf(level - 1, level, {
    ...lifetime,
    ...lifetime.milestones[level - 1],
    totalXp: rankOf(level).xpRequired,
  });

import { TOP_LEVEL, type Rank } from '@/config/ranks';
import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

import { rankOf } from './levels';
import { milestoneAt } from './milestones';
import { daysBetween } from '../time/calendar';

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
export function replayOf(level: number, walker: Walker) {
  const totalXp = rankOf(level).xpRequired;
  const { steps = 0, distanceCm = 0 } = milestoneAt(walker, totalXp) ?? {};
  return celebrationOf(level - 1, level, { totalXp, steps, distanceCm });
}

export interface WholeClimb {
  days: number;
  steps: number;
  distanceCm: number;
  bestDaySteps: number;
}

/** From the first day to the step that reached the top level. Undefined until then. */
export function wholeClimb(walker: Walker, firstDate: DateKey): WholeClimb | undefined {
  const top = milestoneAt(walker, rankOf(TOP_LEVEL).xpRequired);
  return (
    top && {
      days: daysBetween(firstDate, top.date) + 1,
      steps: top.steps,
      distanceCm: top.distanceCm,
      bestDaySteps: top.bestDay?.steps ?? 0,
    }
  );
}

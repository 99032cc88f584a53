import type { DayRecord } from '@/types/day';
import type { Visit } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import { climbAt } from './levels';

/** What Home's figures are worked out from. */
export interface DayAndXp {
  day: DayRecord;
  totalXp: number;
}

/** Today as the walker last saw it. A day that they have yet to see starts from nothing. */
export function asLastSeen({ day, totalXp }: DayAndXp, visit: Visit): DayAndXp {
  const steps = visit.date === day.date ? Math.min(visit.steps, day.steps) : 0;
  const xpSince = Math.max(0, totalXp - visit.totalXp);
  return {
    day: {
      ...day,
      steps,
      xpEarned: Math.max(0, day.xpEarned - xpSince),
      activeMinutes: day.steps && Math.round((day.activeMinutes * steps) / day.steps),
    },
    totalXp: totalXp - xpSince,
  };
}

/** The XP in all at which the next stone or star is won. */
export const nextPrizeAt = (xp: number) => xp + climbAt(xp).xpToGo;

const PACES_IN_A_STRETCH = 9;
const FEWEST_PACES = 2;

/** The figure's walk for a change of XP, in parts of the trail. A new stretch starts from the cairn. */
export function walkBetween(earlierXp: number, xp: number) {
  const from = nextPrizeAt(earlierXp) === nextPrizeAt(xp) ? climbAt(earlierXp).fraction : 0;
  const to = climbAt(xp).fraction;
  const paces = FEWEST_PACES + Math.round((to - from) * PACES_IN_A_STRETCH);
  return { from, to, paces: xp > earlierXp ? clamp(paces, FEWEST_PACES, PACES_IN_A_STRETCH) : 0 };
}

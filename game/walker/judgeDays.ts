import type { ClosedDay, OpenDay } from '@/types/day';
import type { Totals } from '@/types/totals';
import type { Awards, Walker } from '@/types/walker';

import { awardBadges } from '../awards/awards';
import { circuitAfter, type Circuit } from '../awards/circuit';
import { allClosedDays } from '../days/pastDays';
import { NO_TOTALS, followsOn, addToTotals } from '../days/totals';
import { withDuels } from '../duels/duel';

/** The game as it stands after a run of days. */
export interface JudgedDays {
  totals: Totals;
  circuit: Circuit;
  badges: Awards;
  /** The streak that the latest day ended, if it ended one. */
  streakLost: number;
}

export const startJudging = (totals: Totals, completions: Awards, badges: Awards): JudgedDays => ({
  totals,
  circuit: { completions, attempts: {} },
  badges,
  streakLost: 0,
});

export function judgeDay(before: JudgedDays, day: ClosedDay | OpenDay): JudgedDays {
  const isNextDay = followsOn(before.totals, day);
  const totals = addToTotals(before.totals, day);
  const reached = {
    milestone: totals.steps,
    streak: totals.longestStreak,
    distance: totals.distanceCm,
  };
  return {
    totals,
    circuit: circuitAfter(before.circuit, totals.milestones[0]?.date ?? day.date, day, isNextDay),
    badges: awardBadges(before.badges, reached, day.date),
    streakLost: isNextDay && totals.currentStreak === 0 ? before.totals.currentStreak : 0,
  };
}

export function keepAwards(
  walker: Walker,
  { circuit: { completions }, badges }: JudgedDays,
): Walker {
  const isUnchanged = completions === walker.completions && badges === walker.badges;
  return isUnchanged ? walker : { ...walker, completions, badges };
}

/** Goes over every closed day and duel again, as a restore or a repair needs. */
export function rebuildAwards(walker: Walker): Walker {
  const start = startJudging(NO_TOTALS, walker.completions, walker.badges);
  const judged = allClosedDays(walker.pastDays).reduce(judgeDay, start);
  return withDuels(keepAwards(walker, judged), walker.duels);
}

import type { ClosedDay, OpenDay } from '@/types/day';
import type { Tally } from '@/types/tally';
import type { Awards, Walker } from '@/types/walker';

import { awardBadges } from './awards';
import { circuitAfter, type Circuit } from './circuit';
import { withDuels } from './duels/duel';
import { allClosedDays } from './history';
import { EMPTY_TALLY, followsOn, tallyDay } from './tally';

/** The game as it stands after a run of days. */
export interface Reckoning {
  tally: Tally;
  circuit: Circuit;
  badges: Awards;
  /** The streak that the latest day ended, if it ended one. */
  streakLost: number;
}

export const startReckoning = (tally: Tally, completions: Awards, badges: Awards): Reckoning => ({
  tally,
  circuit: { completions, attempts: {} },
  badges,
  streakLost: 0,
});

export function reckonDay(before: Reckoning, day: ClosedDay | OpenDay): Reckoning {
  const isNextDay = followsOn(before.tally, day);
  const tally = tallyDay(before.tally, day);
  const reached = {
    milestone: tally.steps,
    streak: tally.longestStreak,
    distance: tally.distanceCm,
  };
  return {
    tally,
    circuit: circuitAfter(before.circuit, tally.milestones[0]?.date ?? day.date, day, isNextDay),
    badges: awardBadges(before.badges, reached, day.date),
    streakLost: isNextDay && tally.currentStreak === 0 ? before.tally.currentStreak : 0,
  };
}

export function keepAwards(
  walker: Walker,
  { circuit: { completions }, badges }: Reckoning,
): Walker {
  const isUnchanged = completions === walker.completions && badges === walker.badges;
  return isUnchanged ? walker : { ...walker, completions, badges };
}

/** Goes over every closed day and duel again, as a restore or a repair needs. */
export function rebuildAwards(walker: Walker): Walker {
  const start = startReckoning(EMPTY_TALLY, walker.completions, walker.badges);
  const reckoning = allClosedDays(walker.history).reduce(reckonDay, start);
  return withDuels(keepAwards(walker, reckoning), walker.duels);
}

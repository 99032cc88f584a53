import type { Tally } from '@/types/tally';
import type { DateKey } from '@/types/time';
import type { History, Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { horizonOf } from './counting/ledger';
import { starsAt } from './levels';
import { tallyDay, tallyDays } from './tally';

/** What follows from the stored facts. It is never stored itself. */
export interface Standing {
  /** Every day, today included. */
  lifetime: Tally;
  /** The same, but stopping short of the first day that still waits to be read. */
  judged: Tally;
  firstDate: DateKey;
  /** No closed day waits to be read. */
  caughtUp: boolean;
  level: number;
  stars: number;
  /** A day that waits to be read cannot break this. */
  streak: number;
}

const tallyClosedDays = memoizeLast((history: History, waitingCount: number) => {
  const judgedCount = history.recent.length - waitingCount;
  const waiting = history.recent.slice(judgedCount);
  const judged = tallyDays(history.archiveTally, history.recent.slice(0, judgedCount));
  return {
    judged,
    all: tallyDays(judged, waiting),
    hopefulStreak: judged.currentStreak + waiting.filter((day) => day.goalMet).length,
  };
});

function countWaitingDays({ history: { recent }, ledger }: Walker) {
  const knownUpTo = Math.max(ledger.readAt, horizonOf(ledger));
  return recent.length - 1 - recent.findLastIndex((day) => day.end <= knownUpTo);
}

export function standingOf(walker: Walker): Standing {
  const waitingCount = countWaitingDays(walker);
  const closed = tallyClosedDays(walker.history, waitingCount);
  const lifetime = tallyDay(closed.all, walker.today);
  const caughtUp = waitingCount === 0;
  return {
    lifetime,
    judged: caughtUp ? lifetime : closed.judged,
    firstDate: lifetime.milestones[0]?.date ?? walker.today.date,
    caughtUp,
    level: lifetime.milestones.length,
    stars: starsAt(lifetime.totalXp),
    streak: caughtUp ? lifetime.currentStreak : closed.hopefulStreak,
  };
}

import type { Tally } from '@/types/tally';
import type { DateKey } from '@/types/time';
import type { Awards, History, Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import type { Circuit } from './circuit';
import { horizonOf } from './counting/ledger';
import { starsAt } from './levels';
import { reckonDay, startReckoning, type Reckoning } from './reckoning';
import { followsOn } from './tally';

/** What follows from the stored facts. It is never stored itself. */
export interface Standing {
  /** Every day, today included. */
  lifetime: Tally;
  circuit: Circuit;
  /** Stops short of the first day that still waits to be read. Awards are kept from this. */
  judged: Reckoning;
  firstDate: DateKey;
  /** No closed day waits to be read. */
  caughtUp: boolean;
  level: number;
  stars: number;
  /** A day that waits to be read cannot break this. */
  streak: number;
  streakLostYesterday: number;
}

const reckonClosedDays = memoizeLast(
  ({ archiveTally, recent }: History, completions: Awards, badges: Awards, judgedCount: number) => {
    const start = startReckoning(archiveTally, completions, badges);
    const judged = recent.slice(0, judgedCount).reduce(reckonDay, start);
    const waiting = recent.slice(judgedCount);
    return {
      judged,
      all: waiting.reduce(reckonDay, judged),
      hopefulStreak: judged.tally.currentStreak + waiting.filter((day) => day.goalMet).length,
    };
  },
);

export function standingOf({ history, today, ledger, completions, badges }: Walker): Standing {
  const knownUpTo = Math.max(ledger.readAt, horizonOf(ledger));
  const judgedCount = history.recent.findLastIndex((day) => day.end <= knownUpTo) + 1;
  const caughtUp = judgedCount === history.recent.length;
  const closed = reckonClosedDays(history, completions, badges, judgedCount);
  const live = reckonDay(closed.all, today);
  const { tally } = live;
  const hasYesterday = followsOn(closed.all.tally, today);
  return {
    lifetime: tally,
    circuit: live.circuit,
    judged: caughtUp ? live : closed.judged,
    firstDate: tally.milestones[0]?.date ?? today.date,
    caughtUp,
    level: tally.milestones.length,
    stars: starsAt(tally.totalXp),
    streak: caughtUp ? tally.currentStreak : closed.hopefulStreak,
    streakLostYesterday: caughtUp && hasYesterday ? closed.all.streakLost : 0,
  };
}

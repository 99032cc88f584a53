import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { Awards, PastDays, Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { judgeDay, startJudging, type JudgedDays } from './judgeDays';
import type { Circuit } from '../awards/circuit';
import { starsAt } from '../climb/levels';
import { horizonOf } from '../counting/ledger';
import { followsOn } from '../days/totals';

/** What follows from the stored facts. It is never stored itself. */
export interface GameState {
  /** Every day, today included. */
  lifetime: Totals;
  circuit: Circuit;
  /** Stops short of the first day that still waits to be read. Awards are kept from this. */
  judged: JudgedDays;
  firstDate: DateKey;
  /** No closed day waits to be read. */
  caughtUp: boolean;
  level: number;
  stars: number;
  /** A day that waits to be read cannot break this. */
  streak: number;
  streakLostYesterday: number;
}

const judgeClosedDays = memoizeLast(
  (
    { archiveTotals, recent }: PastDays,
    completions: Awards,
    badges: Awards,
    judgedCount: number,
  ) => {
    const start = startJudging(archiveTotals, completions, badges);
    const judged = recent.slice(0, judgedCount).reduce(judgeDay, start);
    const waiting = recent.slice(judgedCount);
    return {
      judged,
      all: waiting.reduce(judgeDay, judged),
      hopefulStreak: judged.totals.currentStreak + waiting.filter((day) => day.goalMet).length,
    };
  },
);

export function gameStateOf({ pastDays, today, ledger, completions, badges }: Walker): GameState {
  const knownUpTo = Math.max(ledger.readAt, horizonOf(ledger));
  const judgedCount = pastDays.recent.findLastIndex((day) => day.end <= knownUpTo) + 1;
  const caughtUp = judgedCount === pastDays.recent.length;
  const closed = judgeClosedDays(pastDays, completions, badges, judgedCount);
  const live = judgeDay(closed.all, today);
  const { totals } = live;
  const hasYesterday = followsOn(closed.all.totals, today);
  return {
    lifetime: totals,
    circuit: live.circuit,
    judged: caughtUp ? live : closed.judged,
    firstDate: totals.milestones[0]?.date ?? today.date,
    caughtUp,
    level: totals.milestones.length,
    stars: starsAt(totals.totalXp),
    streak: caughtUp ? totals.currentStreak : closed.hopefulStreak,
    streakLostYesterday: caughtUp && hasYesterday ? closed.all.streakLost : 0,
  };
}

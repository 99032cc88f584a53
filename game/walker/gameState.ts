import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { Awards, PastDays, Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { judgeDay, judgePastDays, type JudgedDays } from './judgeDays';
import type { Circuit } from '../awards/circuit';
import { levelAt, starsAt } from '../climb/levels';
import { firstWaitingDate } from '../counting/ledger';
import { NO_TOTALS, followsOn, joinTotals } from '../days/totals';
import { shiftDate } from '../time/calendar';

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

/** More than any phone remembers. Whatever changes older days has their awards rebuilt. */
const DAYS_IN_ONE_READING = 12;

const judgeClosedDays = memoizeLast(
  (pastDays: PastDays, completions: Awards, badges: Awards, waitingFrom: DateKey) => {
    const awards = { completions, badges };
    const from = shiftDate(waitingFrom, -DAYS_IN_ONE_READING);
    const { judged, waiting } = judgePastDays(pastDays, awards, from, waitingFrom);
    return {
      judged,
      all: waiting.reduce(judgeDay, judged),
      hopefulStreak: judged.totals.currentStreak + waiting.filter((day) => day.goalMet).length,
    };
  },
);

const totalsOfMonths = memoizeLast((months: PastDays) =>
  months.map((month) => month.totals()).reduce(joinTotals, NO_TOTALS),
);

/** The steps and XP of days that wait for their dates count already. The streak is today's. */
const withLater = (totals: Totals, laterDays: PastDays): Totals => {
  const { steps, totalXp, distanceCm, bestDay } = joinTotals(totals, totalsOfMonths(laterDays));
  return { ...totals, steps, totalXp, distanceCm, bestDay };
};

export function gameStateOf(walker: Walker): GameState {
  const { pastDays, today, laterDays, completions, badges } = walker;
  const waitingFrom = firstWaitingDate(walker);
  const caughtUp = waitingFrom === today.date;
  const closed = judgeClosedDays(pastDays, completions, badges, waitingFrom);
  const live = judgeDay(closed.all, today);
  const totals = laterDays.length > 0 ? withLater(live.totals, laterDays) : live.totals;
  const hasYesterday = followsOn(closed.all.totals, today.date);
  return {
    lifetime: totals,
    circuit: live.circuit,
    judged: caughtUp ? live : closed.judged,
    firstDate: totals.firstDate ?? today.date,
    caughtUp,
    level: levelAt(totals.totalXp),
    stars: starsAt(totals.totalXp),
    streak: caughtUp ? totals.currentStreak : closed.hopefulStreak,
    streakLostYesterday: caughtUp && hasYesterday ? closed.all.streakLost : 0,
  };
}

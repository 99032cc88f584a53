import type { DayRecord } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { Awards, PastDays, Walker } from '@/types/walker';

import { withProgress } from './walker';
import { awardBadges, awardDistanceCmOf } from '../awards/awards';
import { circuitAfter, joinWinningDays, type Circuit } from '../awards/circuit';
import { firstWaitingDate } from '../counting/ledger';
import { MOST_DAYS_PASSED_OVER } from '../days/passOver';
import { firstDateOf, splitPastDays } from '../days/pastDays';
import { followsOn, joinTotals, totalsOfDay } from '../days/totals';
import { withDuels } from '../duels/duel';
import { DAY, shiftDate } from '../time/calendar';

/** No challenge looks further back than this. */
const LONGEST_WINDOW_DAYS = 30;

/** The game as it stands after a run of days. */
export interface JudgedDays {
  totals: Totals;
  circuit: Circuit;
  badges: Awards;
  /** The lifetime distance that counts for badges. */
  awardDistanceCm: number;
  /** The streak that the latest day ended, if it ended one. */
  streakLost: number;
}

export const startJudging = (totals: Totals, completions: Awards, badges: Awards): JudgedDays => ({
  totals,
  circuit: { completions, attempts: {}, winningDays: {} },
  badges,
  awardDistanceCm: totals.distanceCm,
  streakLost: 0,
});

export function judgeDay(before: JudgedDays, day: DayRecord): JudgedDays {
  const isNextDay = followsOn(before.totals, day.date);
  const totals = joinTotals(before.totals, totalsOfDay(day));
  const goesOn = isNextDay && totals.closingUnseen <= MOST_DAYS_PASSED_OVER;
  const reached = {
    milestone: totals.steps,
    streak: totals.longestStreak,
    distance: before.awardDistanceCm + awardDistanceCmOf(day),
  };
  return {
    totals,
    circuit: circuitAfter(before.circuit, totals.firstDate ?? day.date, day, goesOn),
    badges: awardBadges(before.badges, reached, day.date),
    awardDistanceCm: reached.distance,
    streakLost: isNextDay && totals.currentStreak === 0 ? before.totals.currentStreak : 0,
  };
}

/** Judges the closed days that bear on `from` and later. Those from `until` on are left waiting. */
export function judgePastDays(
  pastDays: PastDays,
  { completions, badges }: Pick<Walker, 'completions' | 'badges'>,
  from: DateKey,
  until: DateKey,
) {
  const { totalsBefore, days } = splitPastDays(pastDays, shiftDate(from, -LONGEST_WINDOW_DAYS));
  const start = startJudging(totalsBefore, completions, badges);
  return {
    judged: days.filter((day) => day.date < until).reduce(judgeDay, start),
    waiting: days.filter((day) => day.date >= until),
  };
}

/** A fall of the clock passes over a week, and may join two streaks until the clock is put right. */
const hasJustFallen = ({ timeline, ledger }: Walker) =>
  timeline.falls.some(({ to, backAt }) => backAt === null && Math.abs(ledger.seenAt - to) < DAY);

export function keepAwards(walker: Walker, { circuit, badges }: JudgedDays): Walker {
  if (hasJustFallen(walker)) return walker;
  const { completions } = circuit;
  const held = walker.progress.winningDays;
  const winningDays = joinWinningDays(held, circuit.winningDays, completions);
  const noted = winningDays === held ? walker : withProgress(walker, { winningDays });
  const isUnchanged = completions === walker.completions && badges === walker.badges;
  return isUnchanged ? noted : { ...noted, completions, badges };
}

/** Gives what the closed days from `from` on have earned, after they have changed. */
export function rebuildAwards(walker: Walker, from = firstDateOf(walker)): Walker {
  const { judged } = judgePastDays(walker.pastDays, walker, from, firstWaitingDate(walker));
  return withDuels(keepAwards(walker, judged), walker.duels);
}

import type { Period } from '@/types/recap';
import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { PastDays } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { highest } from '@/utils/highest';
import { sum } from '@/utils/numbers';

import { datesOf, lastMonthOf } from './periods';
import { starsAt } from '../climb/levels';
import { NO_TOTALS, joinTotals } from '../days/totals';
import { monthOf } from '../time/calendar';

const FEWEST_DAYS_WALKED = 7;

export interface RecapDay {
  date: DateKey;
  steps: number;
  goalMet: boolean;
}

/** A month or a year, looked back on. */
export interface Recap extends Pick<Totals, 'steps' | 'distanceCm' | 'bestDay' | 'longestStreak'> {
  period: Period;
  /** One for every date. */
  days: RecapDay[];
  daysWalked: number;
  goalsMet: number;
  /** Among the walker's months or years. One that is neither is compared with nothing. */
  standing: 'first' | 'best' | null;
  /** Of a year with steps in more than one. */
  bestMonth: Period | null;
  /** The XP in all as it ended. */
  totalXp: number;
  starsLit: number;
}

const monthsIn = (pastDays: PastDays, period: Period) =>
  pastDays.filter(({ key }) => key.startsWith(period));

const recordsOf = (months: PastDays) => months.flatMap((month) => month.records());

const countWalked = (days: readonly RecapDay[]) => days.filter((day) => day.steps > 0).length;

const total = (months: PastDays, figure: 'steps' | 'totalXp') =>
  sum(months.map((month) => month.totals()[figure]));

export const hasRecap = (pastDays: PastDays, period: Period, today: DateKey) =>
  lastMonthOf(period) < monthOf(today) &&
  countWalked(recordsOf(monthsIn(pastDays, period))) >= FEWEST_DAYS_WALKED;

function isBest(pastDays: PastDays, period: Period, steps: number) {
  const periods = groupBy(pastDays, ({ key }) => key.slice(0, period.length));
  return [...periods].every(
    ([other, months]) => other === period || total(months, 'steps') < steps,
  );
}

export function recapOf(pastDays: PastDays, period: Period): Recap {
  const months = monthsIn(pastDays, period);
  const earlier = pastDays.filter(({ key }) => key < period);
  const totals = months.map((month) => month.totals()).reduce(joinTotals, NO_TOTALS);
  const records = new Map(recordsOf(months).map((day) => [day.date, day]));
  const days = datesOf(period).map(
    (date): RecapDay => records.get(date) ?? { date, steps: 0, goalMet: false },
  );
  const walkedMonths = months.filter((month) => month.totals().steps > 0);
  const bestMonth = highest(walkedMonths, (month) => month.totals().steps);
  const xpBefore = total(earlier, 'totalXp');
  const totalXp = xpBefore + totals.totalXp;
  const standing = isBest(pastDays, period, totals.steps) ? 'best' : null;
  return {
    period,
    days,
    steps: totals.steps,
    distanceCm: totals.distanceCm,
    bestDay: totals.bestDay,
    longestStreak: totals.longestStreak,
    daysWalked: countWalked(days),
    goalsMet: days.filter((day) => day.goalMet).length,
    standing: xpBefore === 0 ? 'first' : standing,
    bestMonth: bestMonth && walkedMonths.length > 1 ? bestMonth.key : null,
    totalXp,
    starsLit: starsAt(totalXp) - starsAt(xpBefore),
  };
}

/** Goals are worth showing where at least half the days with steps met theirs. */
export const wasGoalUsual = ({ goalsMet, daysWalked }: Recap) => 2 * goalsMet >= daysWalked;

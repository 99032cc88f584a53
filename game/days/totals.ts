import type { DayRecord } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Totals } from '@/types/totals';

import { distanceCmOf } from './day';
import { MOST_DAYS_PASSED_OVER, breaksStreak, isPassedOver, isUnseen } from './passOver';
import { isNextDate } from '../time/calendar';

export const NO_TOTALS: Totals = {
  firstDate: null,
  lastDate: null,
  steps: 0,
  totalXp: 0,
  distanceCm: 0,
  daysMet: 0,
  daysPassedOver: 0,
  bestDay: null,
  openingStreak: null,
  currentStreak: 0,
  longestEndedStreak: 0,
  longestStreak: 0,
  openingUnseen: null,
  closingUnseen: 0,
};

export const followsOn = ({ lastDate }: Totals, date: DateKey) =>
  lastDate !== null && isNextDate(lastDate, date);

export function totalsOfDay(day: DayRecord): Totals {
  const { date, steps } = day;
  const streak = Number(day.isClosed && day.goalMet);
  const unseen = isUnseen(day);
  return {
    firstDate: date,
    lastDate: date,
    steps,
    totalXp: day.xpEarned,
    distanceCm: distanceCmOf(day),
    daysMet: streak,
    daysPassedOver: Number(day.savedByStreakSaver || isPassedOver(day)),
    bestDay: steps > 0 ? { date, steps } : null,
    openingStreak: breaksStreak(day) ? 0 : null,
    currentStreak: streak,
    longestEndedStreak: 0,
    longestStreak: streak,
    openingUnseen: unseen ? null : 0,
    closingUnseen: Number(unseen),
  };
}

/**
 * The totals of one run of days and a later one. Dates between them count as missed. Since runs of
 * any length join, a change to an old day costs only its own month.
 */
export function joinTotals(a: Totals, b: Totals): Totals {
  if (a.firstDate === null) return b;
  if (b.firstDate === null) return a;
  const unseen = a.closingUnseen + (b.openingUnseen ?? b.closingUnseen);
  const runsOn = followsOn(a, b.firstDate) && unseen <= MOST_DAYS_PASSED_OVER;
  const runsOnFor = runsOn ? b.openingStreak : 0;
  const ended = runsOnFor === null ? null : a.currentStreak + runsOnFor;
  const currentStreak = b.currentStreak + (ended === null ? a.currentStreak : 0);
  const longestEndedStreak = Math.max(a.longestEndedStreak, b.longestEndedStreak, ended ?? 0);
  return {
    firstDate: a.firstDate,
    lastDate: b.lastDate,
    steps: a.steps + b.steps,
    totalXp: a.totalXp + b.totalXp,
    distanceCm: a.distanceCm + b.distanceCm,
    daysMet: a.daysMet + b.daysMet,
    daysPassedOver: a.daysPassedOver + b.daysPassedOver,
    bestDay: (b.bestDay?.steps ?? 0) > (a.bestDay?.steps ?? 0) ? b.bestDay : a.bestDay,
    openingStreak: a.openingStreak ?? ended,
    currentStreak,
    longestEndedStreak,
    longestStreak: Math.max(longestEndedStreak, currentStreak),
    openingUnseen: a.openingUnseen ?? (b.openingUnseen === null ? null : unseen),
    closingUnseen: b.openingUnseen === null ? unseen : b.closingUnseen,
  };
}

export const totalsOfDays = (days: readonly DayRecord[]) =>
  days.map(totalsOfDay).reduce(joinTotals, NO_TOTALS);

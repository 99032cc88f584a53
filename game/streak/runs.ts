import type { DayRecord } from '@/types/day';
import type { DateKey, DateRange } from '@/types/time';
import type { Totals } from '@/types/totals';
import type { PastDays } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { splitPastDays } from '../days/pastDays';
import { NO_TOTALS, joinTotals, totalsOfDay } from '../days/totals';
import { EVERY_DATE, monthOf } from '../time/calendar';

export interface RunEnd {
  days: number;
  /** The day that ended it, or null while it goes on. */
  endedOn: DateKey | null;
}

/** A streak, from its first met day to its last. */
export interface Run extends RunEnd, DateRange {}

/** The longest streak that ends in `next`, or 0. The totals alone know what ends one. */
const streakEndedIn = (before: Totals, next: Totals) =>
  joinTotals({ ...before, longestEndedStreak: 0 }, next).longestEndedStreak;

function runEndsIn(totalsBefore: Totals, records: readonly DayRecord[]): RunEnd[] {
  let before = totalsBefore;
  return records.flatMap((day) => {
    const totals = totalsOfDay(day);
    const days = streakEndedIn(before, totals);
    before = joinTotals(before, totals);
    return days > 0 ? [{ days, endedOn: day.date }] : [];
  });
}

/** The runs that ended on `date` or later, oldest first. */
export function runEndsSince(pastDays: PastDays, date: DateKey) {
  const { totalsBefore, days } = splitPastDays(pastDays, date);
  return runEndsIn(totalsBefore, days);
}

/** Counts back over the met days before `date`. The latest is 1. */
function metDayBefore(pastDays: PastDays, date: DateKey, count: number) {
  const key = monthOf(date);
  let left = count;
  for (const month of pastDays.filter((each) => each.key <= key).reverse()) {
    const metDays = () => month.records().filter((day) => day.goalMet && day.date < date);
    const held = month.key < key ? month.totals().daysMet : metDays().length;
    if (held >= left) return metDays()[held - left]?.date ?? date;
    left -= held;
  }
  return date;
}

export function withDates(pastDays: PastDays, end: RunEnd): Run {
  const until = end.endedOn ?? EVERY_DATE.last;
  return {
    ...end,
    first: metDayBefore(pastDays, until, end.days),
    last: metDayBefore(pastDays, until, 1),
  };
}

/** Takes them oldest first, and of equals puts the later ahead. */
const longest = <Item extends { days: number }>(items: Item[], count: number) =>
  items
    .filter(({ days }) => days > 0)
    .reverse()
    .sort((a, b) => b.days - a.days)
    .slice(0, count);

/** Longest first. Months' totals tell where those end, so only a few months are gone through. */
export function bestRuns(pastDays: PastDays, count: number): Run[] {
  let totals = NO_TOTALS;
  const months = pastDays.map((month) => {
    const before = totals;
    totals = joinTotals(before, month.totals());
    return { month, before, days: streakEndedIn(before, month.totals()) };
  });
  const best = longest(months, count);
  const ends = months
    .filter((each) => best.includes(each))
    .flatMap(({ month, before }) => runEndsIn(before, month.records()))
    .concat({ days: totals.currentStreak, endedOn: null });
  return longest(ends, count).map((end) => withDates(pastDays, end));
}

export const countDaysMet = (pastDays: PastDays) =>
  sum(pastDays.map((month) => month.totals().daysMet));

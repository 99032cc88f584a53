import type { DatedSteps } from '@/types/diary';
import type { DateKey } from '@/types/time';

import type { Stamp } from './dateCells';
import { daysBetween } from '../time/calendar';

const WEEK = 7;
/** Few walk this far on most days, and most do in a week. */
const LIKELY_A_WEEK = 25_000;

const median = (values: readonly number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

/** A daily file repeats a date at another time only now and then, as after a flight. */
export function areIntervals(stamps: readonly Stamp[]) {
  const times = new Map<DateKey, string>();
  const divided = new Set<DateKey>();
  for (const { date, time } of stamps) {
    if ((times.get(date) ?? time) !== time) divided.add(date);
    times.set(date, time);
  }
  return divided.size > 0 && divided.size >= times.size / (divided.size < 3 ? 2 : 10);
}

/** Whether each row adds up a week or a month. Takes one for each date, in order. */
export function arePeriods(days: readonly DatedSteps[]) {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || daysBetween(first.date, last.date) < 3 * days.length) return false;
  const gaps = days.slice(1).map((day, index) => daysBetween(days[index]?.date ?? '', day.date));
  const weekGaps = gaps.filter((gap) => gap === WEEK).length;
  const isWeekly = weekGaps > 1 && weekGaps * 2 > gaps.length;
  return isWeekly || (median(gaps) >= WEEK && median(days.map((day) => day.steps)) > LIKELY_A_WEEK);
}

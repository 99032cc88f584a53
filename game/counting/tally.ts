import type { Count, Tally } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import { noteGain } from './counter';
import { noteFiled } from './ledger';
import { noteUnreadTime } from './readTime';
import { NO_COUNT, countOfSteps, larger, plus, totalOf } from '../days/count';
import { NO_HOURS, hasHours, revise } from '../days/day';
import { changeDay, dayOrBlank } from '../days/pastDays';

/** Steps in one hour. */
export interface HourCount {
  hour: number;
  count: Count;
}

/** What a source without hours says of a day. */
export const totalOnly = (date: DateKey, steps = 0): Tally => ({
  date,
  counted: countOfSteps(steps),
  hours: NO_HOURS,
  isEstimated: false,
  hasForeignHours: false,
});

export function tallyOf({ date, counted, hours, isEstimated, hasForeignHours }: Tally): Tally {
  return { date, counted, hours, isEstimated, hasForeignHours };
}

/** Whether another source would put the same steps in the same hours. */
export const hasExactHours = (tally: Tally) => !tally.isEstimated && !tally.hasForeignHours;

/** Adds steps that the tally is known not to hold, as they are of another time. */
export function withMore(tally: Tally, more: readonly HourCount[]): Tally {
  const hours = tally.hours.slice();
  for (const { hour, count } of more) hours[hour] = plus(hours[hour] ?? NO_COUNT, count);
  const counted = totalOf([tally.counted, ...more.map(({ count }) => count)]);
  return { ...tallyOf(tally), hours, counted };
}

/**
 * The one rule by which sources meet. Each hour keeps the larger count, and the day the larger of its
 * hours' sum and either total. Hours that cannot be compared come whole from the larger total.
 * It gives `held` itself if `said` has nothing new.
 */
export function atLeast(held: Tally, said: Tally): Tally {
  const total = larger(held.counted, said.counted);
  if (!hasExactHours(held) || !hasExactHours(said)) {
    const lead = said.counted.steps - held.counted.steps;
    const isBetter = lead > 0 || (lead === 0 && hasExactHours(said) && hasHours(said));
    if (isBetter) return { ...tallyOf(said), counted: total };
    return total === held.counted ? held : { ...tallyOf(held), counted: total };
  }
  const hours = held.hours.map((count, hour) => larger(count, said.hours[hour] ?? NO_COUNT));
  const isSame = total === held.counted && hours.every((count, hour) => count === held.hours[hour]);
  return isSame ? held : { ...tallyOf(held), hours, counted: larger(total, totalOf(hours)) };
}

/** The only way in which a source adds steps to a day. */
export function raiseDay(walker: Walker, said: Tally): Walker {
  const held = dayOrBlank(walker, said.date);
  const tally = atLeast(held, said);
  if (tally === held) return walker;
  const raised = changeDay(noteFiled(walker), said.date, (day) => revise(day, tally));
  const isFirst = held.isClosed && held.steps === 0;
  return isFirst ? noteUnreadTime(raised, { first: said.date, last: said.date }) : raised;
}

export const raiseDays = (walker: Walker, tallies: readonly Tally[]) =>
  [...groupBy(tallies, ({ date }) => date).values()]
    .map((ofDate) => ofDate.reduce(atLeast))
    .reduce((next, said) => noteGain(next, raiseDay(next, said), said.date), walker);

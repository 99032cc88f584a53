import type { Day } from '@/types/day';
import type { Milestone, Totals } from '@/types/totals';
import type { Walker } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import { totalOf } from '../days/count';
import { dayOn } from '../days/pastDays';
import { NO_TOTALS, joinTotals, totalsOfDay } from '../days/totals';

/** How many of a day's steps it took to earn the first `xp` of its XP. */
function stepsToEarn(day: Day, xp: number) {
  const timed = totalOf(day.hours);
  if (timed.steps + timed.bonusXp < day.xpEarned)
    return Math.round((xp * day.counted.steps) / day.xpEarned);
  let [steps, left] = [0, xp];
  day.hours.forEach((count, hour) => {
    const earned = Math.min(left, count.steps + count.bonusXp);
    // A boost lasts an hour, so it runs to the end of the one it began in, and opens the next.
    const plainBefore = day.boostHours.includes(hour) ? count.steps - count.bonusXp : 0;
    steps += earned - clamp(Math.floor((earned - plainBefore) / 2), 0, count.bonusXp);
    left -= earned;
  });
  return steps;
}

/** Where the walker stood on reaching `xp`, or undefined if they have yet to. */
export function milestoneAt(
  walker: Pick<Walker, 'pastDays' | 'today'>,
  xp: number,
): Milestone | undefined {
  let before = NO_TOTALS;
  function reaches(next: Totals) {
    if (before.totalXp + next.totalXp >= xp) return true;
    before = joinTotals(before, next);
    return false;
  }
  const month = walker.pastDays.find((each) => reaches(each.totals()));
  const record = (month?.records() ?? [walker.today]).find((each) => reaches(totalsOfDay(each)));
  if (!record) return undefined;

  const xpThatDay = xp - before.totalXp;
  const boostedDay = record.counted.bonusXp > 0 && dayOn(walker, record.date);
  const steps = Math.min(record.steps, boostedDay ? stepsToEarn(boostedDay, xpThatDay) : xpThatDay);
  return {
    date: record.date,
    steps: before.steps + steps,
    distanceCm: before.distanceCm + steps * record.strideCm,
    bestDay: joinTotals(before, totalsOfDay({ ...record, steps })).bestDay,
  };
}

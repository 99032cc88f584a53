import type { Milestone, Totals } from '@/types/totals';
import type { Walker } from '@/types/walker';

import { allClosedDays } from '../days/pastDays';
import { NO_TOTALS, addToTotals } from '../days/totals';

/** Where the walker stood on reaching `xp`, or undefined if they have yet to. */
export function milestoneAt(
  { pastDays, today }: Pick<Walker, 'pastDays' | 'today'>,
  xp: number,
): (Milestone & Pick<Totals, 'bestDay'>) | undefined {
  let before = NO_TOTALS;
  for (const day of [...allClosedDays(pastDays), today]) {
    const after = addToTotals(before, day);
    if (after.totalXp >= xp) {
      const steps = Math.round(((xp - before.totalXp) * day.steps) / Math.max(1, day.xpEarned));
      return {
        date: day.date,
        steps: before.steps + steps,
        distanceCm: before.distanceCm + steps * day.strideCm,
        bestDay: after.bestDay,
      };
    }
    before = after;
  }
}

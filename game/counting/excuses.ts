import type { Excuse } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';

import { noteUnreadTime } from './readTime';
import { changeDay, firstDateOf } from '../days/pastDays';
import { HOUR, datesIn, laterDate, shiftDate } from '../time/calendar';

/** Zones this far apart, or a clock this far out, can cost a day its steps. */
export const DISRUPTION = 3 * HOUR;

/** A clock that leaps by years must not give every date between a record. */
const MOST_DAYS_EXCUSED = 90;

/** Excuses the walker's days from the earliest of some dates to the latest. */
export function excuseDays(walker: Walker, dates: readonly DateKey[], excuse: Excuse): Walker {
  const [earliest = '', last = ''] = [[...dates].sort()[0], dates.reduce(laterDate)];
  const limits = [earliest, firstDateOf(walker), shiftDate(last, -MOST_DAYS_EXCUSED)];
  const range = { first: limits.reduce(laterDate), last };
  const excused = datesIn(range).reduce(
    (next, date) => changeDay(next, date, (day) => (day.excuse ? day : { ...day, excuse })),
    walker,
  );
  return noteUnreadTime(excused, range);
}

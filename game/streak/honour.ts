import type { DateKey } from '@/types/time';
import type { PastDays, Visit, Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { runEndsSince, withDates } from './runs';
import { daysBetween, nearestDateIn, shiftDate } from '../time/calendar';

const SHORTEST_HONOURED_RUN = 7;
/** A run's end is news for so many days, and for longer to a walker who has been away since. */
const DAYS_AS_NEWS = { least: 3, most: 31 };

// Home asks on every live step, and the answer changes only with these.
const findRun = memoizeLast(
  (pastDays: PastDays, today: DateKey, lastSeenOn: DateKey, honouredEnd: DateKey | null) => {
    const since = nearestDateIn(
      { first: shiftDate(today, -DAYS_AS_NEWS.most), last: shiftDate(today, -DAYS_AS_NEWS.least) },
      lastSeenOn,
    );
    const end = runEndsSince(pastDays, since).findLast(({ days }) => days >= SHORTEST_HONOURED_RUN);
    if (!end) return null;
    const run = withDates(pastDays, end);
    // Late steps can add a day to a run that was honoured. Another run takes a whole week.
    const wasHonoured =
      honouredEnd !== null && Math.abs(daysBetween(honouredEnd, run.last)) < SHORTEST_HONOURED_RUN;
    return wasHonoured ? null : run;
  },
);

/** The run of a week or more that has just ended, until its card is closed. */
export const runToHonour = ({ pastDays, today, progress }: Walker, lastVisit: Visit) =>
  findRun(pastDays, today.date, lastVisit.date, progress.honouredRunEnd);

import type { OpenDay } from '@/types/day';
import type { DateKey, Instant } from '@/types/time';
import { clockTime } from '@/utils/clockTime';
import { memoizeLast } from '@/utils/memoizeLast';
import { indices, sum } from '@/utils/numbers';

import { minuteOf } from './minutes';
import { DAY, HOUR, endOfDate, instantOf } from '../time/calendar';

const HOURS = indices(24);

/** Where each hour on the clock begins, as an index into the day's minutes. */
const hourStarts = memoizeLast((date: DateKey, start: Instant, zone: string) => {
  const isOrdinary = endOfDate(date, zone) - start === DAY;
  return HOURS.map((hour) => {
    const time = clockTime(hour);
    const from = isOrdinary || hour === 0 ? start + hour * HOUR : instantOf(date, time, zone);
    return Math.max(0, minuteOf(from) - minuteOf(start));
  });
});

/** The open day's steps under the 24 hours of the local clock. */
export function stepsByHour({ date, start, minutes }: OpenDay, zone: string): number[] {
  const starts = hourStarts(date, start, zone);
  return starts.map((from, hour) => sum(minutes.slice(from, starts[hour + 1])));
}

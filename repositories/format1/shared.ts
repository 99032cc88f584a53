import * as v from 'valibot';

import { countActive, minuteOf } from '@/game/counting/minutes';
import { NO_HOURS } from '@/game/days/day';
import { HOUR, MINUTE, endOfDate, hourAt, startOfDate } from '@/game/time/calendar';
import type { Day } from '@/types/day';
import type { DateKey, Instant, TimeRange } from '@/types/time';
import { sum } from '@/utils/numbers';

import { dateKey, shortList } from '../schemas';
import type { KnownGap } from '../unzonedTimeline';

/** Travel could stretch a day, but not to three. */
const MOST_MINUTES = 3 * 24 * 60;

/** Steps by minute from a day's start, with each run of still minutes as one negative number. */
export const minutesSchema = v.pipe(
  v.array(v.pipe(v.number(), v.safeInteger())),
  v.check((packed) => sum(packed.map((value) => Math.max(1, -value))) <= MOST_MINUTES),
  v.transform((packed) =>
    packed.flatMap((value) => (value < 0 ? new Array<number>(-value).fill(0) : [value])),
  ),
);

/** Gives a day its hours, if its minutes hold all of its steps. */
export function withHoursFrom(day: Day, start: Instant, minutes: number[], zone: string): Day {
  if (sum(minutes) !== day.counted.steps || start !== startOfDate(day.date, zone)) return day;
  const byHour = NO_HOURS.map((): number[] => []);
  minutes.forEach((steps, index) => {
    if (steps > 0) byHour[hourAt((minuteOf(start) + index) * MINUTE, zone)]?.push(steps);
  });
  const hours = byHour.map((ofHour) => ({
    steps: sum(ofHour),
    bonusXp: 0,
    activeMinutes: countActive(ofHour),
  }));
  return { ...day, hours };
}

const unreadSchema = v.object({ unread: shortList(v.object({ first: dateKey, last: dateKey })) });

/** Format 1 kept when each day began and ended. */
export type DayTimes = ReadonlyMap<DateKey, TimeRange>;

/**
 * Format 1 kept, in its progress, only the dates of what the phone had forgotten. The first and the
 * last hold some steps, so they can be read again only if this zone's midnights cut them.
 */
export function gapsFrom(progress: unknown, times: DayTimes, zone: string): KnownGap[] {
  const ranges = v.is(unreadSchema, progress) ? progress.unread : [];
  function livedElsewhere(date: DateKey) {
    const time = times.get(date);
    return time && time.from !== startOfDate(date, zone) ? time : undefined;
  }
  return ranges
    .map(({ first, last }): KnownGap => ({
      from: livedElsewhere(first)?.to ?? startOfDate(first, zone),
      to: livedElsewhere(last)?.from ?? endOfDate(last, zone),
      cause: 'forgotten',
      isTold: false,
    }))
    .filter(({ from, to }) => from < to);
}

const SHORTEST_FAIR_DAY = 12 * HOUR;

/** Format 1 has no mark for a day that travel cut short. Its length tells. */
export const withExcuseFor = (day: Day, length: number): Day =>
  length < SHORTEST_FAIR_DAY ? { ...day, excuse: 'earlierRelease' } : day;

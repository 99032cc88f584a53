import type { Excuse } from '@/types/day';
import type { DateKey, DateRange, Instant, TimeRange } from '@/types/time';
import type { Cut, LapseCause, Timeline } from '@/types/timeline';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { noteFiled, startOf, withTimeline } from './ledger';
import { tallyOf } from './tally';
import { loggedDateAt, loggedDatesOf, timeAround, timeOn } from '../clock/zoneLog';
import { MOST_DAYS_PASSED_OVER, firmest } from '../days/passOver';
import { changeDays, dayOn, firstDateOf, recordsIn } from '../days/pastDays';
import { DAY, datesIn, earlierDate, laterDate, shiftDate, wakingHoursOf } from '../time/calendar';
import { holesIn, joined, lengthOf, rangeOf, within, without } from '../time/ranges';

const CUTS_KEPT = 8;
const REACH = MOST_DAYS_PASSED_OVER + 1;
/** A clock that leaps by years must not give every date between a record. */
const MOST_DAYS_EXCUSED = 90;

/** The parts of a range since the start that no source has covered. */
export const unreadIn = (walker: Walker, { from, to }: TimeRange) =>
  holesIn(walker.timeline.read, {
    from: Math.max(from, startOf(walker)),
    to: Math.min(to, walker.ledger.seenAt),
  });

function unreadSecondsOn(walker: Walker, date: DateKey) {
  if (unreadIn(walker, timeAround(date)).length === 0) return 0;
  const waking = timeOn(walker.timeline.zones, date, wakingHoursOf);
  return Math.floor(sum(waking.flatMap((each) => unreadIn(walker, each)).map(lengthOf)) / 1000);
}

/**
 * Gives the closed days their unread time, as each must be judged by its own record. A date without a
 * record is a missed day, so every date that a streak could still reach is given one.
 */
export function noteUnreadTime(walker: Walker, { first, last }: DateRange): Walker {
  const near = { first: shiftDate(first, -REACH), last: shiftDate(last, REACH) };
  const records = new Map(recordsIn(walker, near).map((day) => [day.date, day]));
  const reached = [...records.values()].flatMap(({ date, steps, savedByStreakSaver, excuse }) => {
    const isLast =
      (steps || savedByStreakSaver || excuse) && !records.get(shiftDate(date, 1))?.steps;
    return isLast ? datesIn({ first: date, last: shiftDate(date, REACH) }) : date;
  });
  return reached.reduce((noted, date) => {
    if (date >= walker.today.date) return noted;
    const unreadSeconds = unreadSecondsOn(walker, date);
    const isKnown = unreadSeconds === (records.get(date) ?? dayOn(walker, date))?.unreadSeconds;
    return isKnown ? noted : changeDays(noted, [date], { unreadSeconds });
  }, walker);
}

/** Excuses the walker's days from the earliest of some dates to the latest. */
export function excuseDays(walker: Walker, dates: readonly DateKey[], excuse: Excuse): Walker {
  const last = dates.reduce(laterDate);
  const limits = [firstDateOf(walker), shiftDate(last, -MOST_DAYS_EXCUSED)];
  const range = { first: limits.reduce(laterDate, dates.reduce(earlierDate)), last };
  const isFirmer = (held: Excuse | null = null) => firmest(held, excuse) !== held;
  const blamed = datesIn(range).filter((date) => isFirmer(dayOn(walker, date)?.excuse));
  return noteUnreadTime(changeDays(walker, blamed, { excuse }), range);
}

/** Changes the read time or the zones in the `changed` ranges, and with them the days' unread time. */
export const reviseTime = (walker: Walker, changes: Partial<Timeline>, changed: TimeRange[]) =>
  joined(changed)
    .map((range) => loggedDatesOf(walker.timeline.zones, range))
    .filter(({ first }) => first < walker.today.date)
    .reduce(noteUnreadTime, withTimeline(walker, changes));

export function withReadTime(walker: Walker, more: TimeRange[], changed = more): Walker {
  const read = joined([...walker.timeline.read, ...more]);
  return reviseTime(noteFiled(walker, rangeOf(more).to), { read }, changed);
}

/** Notes time that a source is known to have covered. */
export function markRead(walker: Walker, covered: readonly TimeRange[]): Walker {
  const fresh = joined(covered).flatMap((range) => unreadIn(walker, range));
  return withReadTime(walker, fresh);
}

export const markUnread = (walker: Walker, range: TimeRange) =>
  reviseTime(walker, { read: without(walker.timeline.read, [range]) }, [range]);

/** Gives the reason for whatever is unread between the last reading and `until`. */
export function explainUnread(walker: Walker, until: Instant, reason: LapseCause): Walker {
  const { lapses } = walker.timeline;
  if (unreadIn(walker, { from: lapses.at(-1)?.until ?? 0, to: until }).length === 0) return walker;
  const cause = walker.ledger.lostAccess ? 'accessOff' : reason;
  const earlier = lapses.at(-1)?.cause === cause ? lapses.slice(0, -1) : lapses;
  return withTimeline(walker, { lapses: [...earlier, { until, cause }] });
}

/** A day whose `read` time goes on after the cut was lived by a clock that has gone back since. */
export function withCut(walker: Walker, cut: Cut, read = walker.timeline.read): Walker {
  const { cuts } = walker.timeline;
  const isRelived = within(read, { from: cut.at, to: cut.at + DAY }).length > 0;
  if (isRelived || cut.counted.steps === 0 || cuts.some(({ at }) => at === cut.at)) return walker;
  const kept = [...cuts.slice(1 - CUTS_KEPT), { ...tallyOf(cut), at: cut.at }];
  return withTimeline(walker, { cuts: kept.sort((a, b) => a.at - b.at) });
}

/** For when the next reading cannot reach back over the last: its steps add to those filed so far. */
export function cutAfterLastSteps(walker: Walker): Walker {
  const at = walker.ledger.filedUntil;
  const day = dayOn(walker, loggedDateAt(walker.timeline.zones, at));
  return day ? withCut(walker, { ...day, at }) : walker;
}

import type { DateKey, DateRange, Instant, TimeRange } from '@/types/time';
import type { Cut, LapseCause } from '@/types/timeline';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { startOf, withLedger, withTimeline } from './ledger';
import { tallyOf } from './tally';
import { loggedDateAt, loggedDatesOf, timeAround, timeOn } from '../clock/zoneLog';
import { MOST_DAYS_PASSED_OVER } from '../days/passOver';
import { changeDay, dayOn, recordsIn } from '../days/pastDays';
import { SECOND, isNextDate, shiftDate, wakingHoursOf } from '../time/calendar';
import { holesIn, joined, lengthOf } from '../time/ranges';

const CUTS_KEPT = 8;

/** The parts of a range since the start that no source has covered. */
export const unreadIn = (walker: Walker, { from, to }: TimeRange) =>
  holesIn(walker.timeline.read, {
    from: Math.max(from, startOf(walker)),
    to: Math.min(to, walker.ledger.seenAt),
  });

function unreadSecondsOn(walker: Walker, date: DateKey) {
  if (unreadIn(walker, timeAround(date)).length === 0) return 0;
  const waking = timeOn(walker.timeline.zones, date, wakingHoursOf);
  return Math.floor(sum(waking.flatMap((each) => unreadIn(walker, each)).map(lengthOf)) / SECOND);
}

/**
 * Gives the closed days their unread time, as each must be judged by its own record. A date without a
 * record is a missed day, so every date that a streak could still reach is given one.
 */
export function noteUnreadTime(walker: Walker, { first, last }: DateRange): Walker {
  const reach = MOST_DAYS_PASSED_OVER + 1;
  const records = recordsIn(walker, {
    first: shiftDate(first, -reach),
    last: shiftDate(last, reach),
  });
  let noted = walker;
  let datesLeft = 0;
  records.forEach((record, index) => {
    const next = records[index + 1]?.date ?? walker.today.date;
    if (record.steps > 0 || record.savedByStreakSaver || record.excuse) datesLeft = reach;
    for (let { date } = record; record.isClosed; date = shiftDate(date, 1)) {
      const unreadSeconds = unreadSecondsOn(walker, date);
      const isKnown = date === record.date && unreadSeconds === record.unreadSeconds;
      if (!isKnown) noted = changeDay(noted, date, (day) => ({ ...day, unreadSeconds }));
      if (datesLeft-- <= 0 || isNextDate(date, next)) break;
    }
  });
  return noted;
}

/** Replaces the read time, which differs from before only in the `changed` ranges. */
export const withReadTime = (walker: Walker, read: TimeRange[], changed: readonly TimeRange[]) =>
  changed
    .map((range) => loggedDatesOf(walker.timeline.zones, range))
    .filter(({ first }) => first < walker.today.date)
    .reduce(noteUnreadTime, withTimeline(walker, { read }));

/** Notes time that a source is known to have covered. */
export function markRead(walker: Walker, covered: readonly TimeRange[]): Walker {
  const { read } = walker.timeline;
  const fresh = joined(covered).flatMap((range) => unreadIn(walker, range));
  const filedUntil = Math.max(walker.ledger.filedUntil, ...fresh.map(({ to }) => to));
  if (fresh.length === 0) return walker;
  return withReadTime(withLedger(walker, { filedUntil }), joined([...read, ...fresh]), fresh);
}

/** Gives the reason for whatever is unread between the last reading and `until`. */
export function explainUnread(walker: Walker, until: Instant, reason: LapseCause): Walker {
  const { lapses } = walker.timeline;
  if (unreadIn(walker, { from: lapses.at(-1)?.until ?? 0, to: until }).length === 0) return walker;
  const cause = walker.ledger.lostAccess ? 'accessOff' : reason;
  const earlier = lapses.at(-1)?.cause === cause ? lapses.slice(0, -1) : lapses;
  return withTimeline(walker, { lapses: [...earlier, { until, cause }] });
}

export function withCut(walker: Walker, cut: Cut): Walker {
  const { cuts } = walker.timeline;
  if (cut.counted.steps === 0 || cuts.some(({ at }) => at === cut.at)) return walker;
  const kept = [...cuts.slice(1 - CUTS_KEPT), { ...tallyOf(cut), at: cut.at }];
  return withTimeline(walker, { cuts: kept.sort((a, b) => a.at - b.at) });
}

/** For when the next reading cannot reach back over the last: its steps add to those filed so far. */
export function cutAfterLastSteps(walker: Walker): Walker {
  const at = walker.ledger.filedUntil;
  const day = dayOn(walker, loggedDateAt(walker.timeline.zones, at));
  return day ? withCut(walker, { ...day, at }) : walker;
}

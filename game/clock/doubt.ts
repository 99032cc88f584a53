import type { Day } from '@/types/day';
import type { ClockDoubt } from '@/types/ledger';
import type { DateKey, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { redate } from './redate';
import { leaveWrongClock } from './strays';
import { advance, layFrom, readBackTo } from '../counting/advance';
import { closeGaps, reachOf } from '../counting/gaps';
import { asLedgerSpans, horizonOf, spansOf } from '../counting/ledger';
import { stepsOf } from '../counting/points';
import { DISRUPTION, NIGHT } from '../counting/travel';
import { addDay, takeFromDay } from '../days/day';
import { allDays, changeDay, dayOn, firstDateOf, markDays, withAllDays } from '../days/pastDays';
import { reopenUnfinishedDuels } from '../duels/duel';
import {
  DAY,
  HOUR,
  dateAt,
  datesFrom,
  datesIn,
  daysBetween,
  earlierDate,
  laterDate,
  nearestDateIn,
  shiftDate,
  startOfDate,
} from '../time/calendar';
import { withLedger } from '../walker/walker';

/** A clock that is out by this much has the wrong date, and not just the wrong time of day. */
export const WRONG_DATE = DAY - DISRUPTION;

const fallOf = (doubt: ClockDoubt) => doubt.fellFrom - doubt.fellTo;

/** Time passed unseen as well, so the two clocks are at least the fall apart. */
const daysApart = (doubt: ClockDoubt) => Math.ceil((fallOf(doubt) - DISRUPTION) / DAY);

/** The time that the clock fell from is known only to the hour. */
export const hasComeRight = ({ today }: Walker, doubt: ClockDoubt, { now, zone }: LocalTime) =>
  dateAt(now, zone) >= today.date && (fallOf(doubt) < WRONG_DATE || now > doubt.fellFrom - HOUR);

/** A clock that was behind ran for no longer than the right one was away. */
export const furthestReached = (doubt: ClockDoubt, { now }: LocalTime) =>
  now - fallOf(doubt) + DISRUPTION;

/** Under a clock that ran hours ahead, steps in the small hours were the evening's before. */
function firstRobbedDate(walker: Walker, date: DateKey) {
  const hasQuietNight = (each: DateKey) =>
    stepsOf(dayOn(walker, each)?.hours.slice(0, NIGHT.until) ?? []) === 0;
  return datesFrom(shiftDate(date, -6), 7).findLast(hasQuietNight) ?? date;
}

export function excuseFrom(walker: Walker, doubt: ClockDoubt, date: DateKey) {
  const first = fallOf(doubt) < WRONG_DATE ? firstRobbedDate(walker, date) : date;
  const dates = datesIn({ first: laterDate(first, firstDateOf(walker)), last: walker.today.date });
  return markDays(walker, dates, 'isDisrupted');
}

const addDays = (walker: Walker, days: readonly Day[], dateOf = (date: DateKey) => date) =>
  days.reduce(
    (next, day) => changeDay(next, dateOf(day.date), (held) => addDay(held, day)),
    walker,
  );

const withoutDoubtedSteps = (walker: Walker, doubt: ClockDoubt): Walker => ({
  ...walker,
  today: doubt.days.reduce(takeFromDay, walker.today),
});

/** A clock that was ahead made gaps of time that the phone still holds, and of time yet to come. */
export function reclaimGaps(walker: Walker): Walker {
  const [{ seenAt }, reach] = [walker.ledger, reachOf(walker.ledger)];
  const gap = walker.gaps.find(
    ({ to, cause }) => to > (cause === 'forgotten' ? horizonOf(walker.ledger) : seenAt),
  );
  if (!gap) return walker;
  const from = Math.max(reach, gap.from);
  return readBackTo(closeGaps(walker, { from, to: gap.to > seenAt ? Infinity : gap.to }), from);
}

/** Believes the clock: opens its date, keeps only `days`, and reads the phone's memory anew. */
export function reopen(walker: Walker, doubt: ClockDoubt, days: readonly Day[]): Walker {
  const { seenAt, zone } = walker.ledger;
  const date = dateAt(seenAt, zone);
  const countingSince = Math.min(walker.ledger.countingSince, seenAt);
  const start = Math.max(countingSince, horizonOf(walker.ledger));
  const dated = reopenUnfinishedDuels(withAllDays(walker, days, date));
  const opened = leaveWrongClock(withLedger(dated, { countingSince }), doubt.fellFrom);
  return reclaimGaps(readBackTo(layFrom(opened, Math.max(start, startOfDate(date, zone))), start));
}

/** The clock is back where it fell from. Steps counted meanwhile go to their true dates. */
export function comeRight(before: Walker, doubt: ClockDoubt, time: LocalTime): Walker {
  const walker = advance(withoutDoubtedSteps(before, doubt), time);
  const wasBehind =
    fallOf(doubt) >= WRONG_DATE && time.now - before.ledger.seenAt >= fallOf(doubt) - DISRUPTION;
  const lived = { first: before.today.date, last: walker.today.date };
  const trueDate = (date: DateKey) =>
    nearestDateIn(lived, shiftDate(date, wasBehind ? daysApart(doubt) : 0));

  const reached = furthestReached(doubt, time);
  const spans = spansOf(walker.ledger).map((span) => {
    const wasLived =
      span.isDoubted && (!wasBehind || span.from < Math.max(reached, walker.ledger.countingSince));
    return { ...span, isDoubted: false, date: wasLived ? trueDate(span.date) : span.date };
  });
  const fellOn = dateAt(doubt.fellTo, time.zone);
  const trusted = leaveWrongClock(
    withLedger(walker, asLedgerSpans(walker.ledger, spans)),
    before.ledger.seenAt,
    Math.min(reached, doubt.fellFrom),
  );
  const settled = addDays(trusted, doubt.days, trueDate);
  return excuseFrom(settled, doubt, wasBehind ? trueDate(fellOn) : fellOn);
}

/** The walker says that the phone's date is right, so the days lived under the old one move back. */
export function confirmClock(walker: Walker): Walker {
  const { doubt, zone, seenAt } = walker.ledger;
  if (!doubt) return walker;
  const [fellOn, open] = [dateAt(doubt.fellTo, zone), walker.today.date];
  const atLeast = Math.max(daysBetween(fellOn, open), daysApart(doubt));
  // A date that is out by about a year is out by exactly that.
  const byYear = daysBetween(fellOn.slice(0, 4) + open.slice(4), open);
  const error = byYear > atLeast && byYear < atLeast + 7 ? byYear : atLeast;

  const leaptOn = fallOf(doubt) >= WRONG_DATE ? dateAt(doubt.aheadSince, zone) : open;
  const firstWrong = earlierDate(leaptOn, shiftDate(fellOn, 1));
  const trueDate = (date: DateKey) => (date < firstWrong ? date : shiftDate(date, -error));

  const days = allDays(withoutDoubtedSteps(walker, doubt));
  const wrong = days.filter((day) => day.date >= firstWrong && day.counted.steps > 0);
  const redated = redate(walker, trueDate, (at) =>
    dateAt(at, zone) < firstWrong ? at : Math.min(seenAt, at - error * DAY),
  );
  const past = walker.ledger.past.map((span) => ({
    ...span,
    isDoubted: false,
    date: span.isDoubted ? span.date : trueDate(span.date),
  }));
  const opened = reopen(
    withLedger(redated, { past }),
    doubt,
    days.filter((day) => day.date < firstWrong),
  );
  const moved = addDays(addDays(opened, wrong, trueDate), doubt.days);
  const first = earlierDate(fellOn, trueDate(wrong[0]?.date ?? open));
  // An empty day just before them may mean that the clock was a day further out.
  const eve = shiftDate(first, -1);
  return excuseFrom(moved, doubt, dayOn(moved, eve)?.steps ? first : eve);
}

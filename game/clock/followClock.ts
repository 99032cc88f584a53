import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { WRONG_DATE, leapBefore, noteAbsence } from './absences';
import { comeRight, excuseFrom, fallOf, hasComeRight, reopen } from './doubt';
import { rewindBoosts } from './redate';
import { advance, layFrom } from '../counting/advance';
import { spansOf } from '../counting/ledger';
import { stepsOf } from '../counting/points';
import { DISRUPTION, NIGHT } from '../counting/travel';
import { allDays } from '../days/pastDays';
import { dateAt, shiftDate, startOfDate } from '../time/calendar';
import { withLedger } from '../walker/walker';

/** Nothing is moved. Where the date has gone back, counting goes on in doubt. */
function fallBack(before: Walker, { now, zone }: LocalTime): Walker {
  const { seenAt, readAt } = before.ledger;
  const date = dateAt(now, zone);
  const walker = withLedger(rewindBoosts(before, now), {
    seenAt: now,
    zone,
    readAt: Math.min(readAt, now),
    looksBackUntil: null,
    move: null,
  });
  if (seenAt - now < DISRUPTION || walker.ledger.doubt) return layFrom(walker, now);

  const doubt = { fellFrom: seenAt, fellTo: now, readAt, days: [] };
  const days = allDays(walker);
  const kept = days.filter((day) => day.date <= date || day.date > walker.today.date);
  const leftAt = leapBefore(walker.ledger, fallOf(doubt))?.from || Infinity;
  const undoesAnEmptyLeap =
    (fallOf(doubt) < WRONG_DATE || leftAt <= now + DISRUPTION) &&
    stepsOf(kept) === stepsOf(days) &&
    !spansOf(walker.ledger).some((span) => span.from > now && span.steps > 0);
  if (date < walker.today.date && !undoesAnEmptyLeap) {
    return layFrom(withLedger(walker, { doubt }), startOfDate(date, zone));
  }
  // Under a clock that ran ahead, steps in the small hours were the evening's before.
  const tookAnEvening = stepsOf(walker.today.hours.slice(0, NIGHT.until)) > 0;
  return excuseFrom(reopen(walker, doubt, kept), tookAnEvening ? shiftDate(date, -1) : date);
}

/** Brings the walker to what the clock says now, forward or back. */
export function followClock(walker: Walker, time: LocalTime): Walker {
  const { seenAt, doubt } = walker.ledger;
  if (time.now < seenAt) return fallBack(walker, time);
  if (doubt && !hasComeRight(walker, doubt, time)) return advance(walker, time);
  const noted = noteAbsence(walker, { from: seenAt, to: time.now });
  return doubt ? comeRight(noted, doubt, time) : advance(noted, time);
}

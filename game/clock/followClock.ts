import type { Ledger } from '@/types/ledger';
import type { Instant, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { WRONG_DATE, comeRight, excuseFrom, hasComeRight, reclaimGaps, reopen } from './doubt';
import { rewindBoosts } from './redate';
import { advance, layFrom } from '../counting/advance';
import { lastWalkingAt, spansOf } from '../counting/ledger';
import { stepsOf } from '../counting/points';
import { DISRUPTION } from '../counting/travel';
import { allDays } from '../days/pastDays';
import { dateAt, startOfDate } from '../time/calendar';
import { inOrder } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** A leap leaves as long a time without steps, so all since the last such time came after it. */
function aheadSince(ledger: Ledger, fall: number) {
  const walked = inOrder([...ledger.retired, ...spansOf(ledger)]).filter(
    ({ from, steps }) => steps > 0 && from >= ledger.countingSince && from < ledger.seenAt,
  );
  const starts = [...walked.map(({ from }) => from), ledger.seenAt];
  return (
    starts.findLast((at, index) => at - (walked[index - 1]?.to ?? 0) >= fall - DISRUPTION) ??
    ledger.seenAt
  );
}

/** Nothing is moved. Where the date has gone back, counting goes on in doubt. */
function fallBack(before: Walker, { now, zone }: LocalTime): Walker {
  const { seenAt, readAt } = before.ledger;
  const [date, fall] = [dateAt(now, zone), seenAt - now];
  const walker = withLedger(rewindBoosts(before, now), {
    seenAt: now,
    zone,
    readAt: Math.min(readAt, now),
    looksBackUntil: null,
    move: null,
  });
  if (walker.ledger.doubt) return layFrom(walker, now);
  if (fall < DISRUPTION) return reclaimGaps(layFrom(walker, now));

  const doubt = {
    fellFrom: seenAt,
    fellTo: now,
    aheadSince: aheadSince(before.ledger, fall),
    readAt,
    days: [],
  };
  const days = allDays(walker);
  const kept = days.filter((day) => day.date <= date || day.date > walker.today.date);
  const leftAt = walker.ledger.absence?.from ?? Infinity;
  const undoesAnEmptyLeap =
    (fall < WRONG_DATE || leftAt <= now + DISRUPTION) &&
    stepsOf(kept) === stepsOf(days) &&
    !spansOf(walker.ledger).some((span) => span.from > now && span.steps > 0);
  if ((date < walker.today.date || fall >= WRONG_DATE) && !undoesAnEmptyLeap) {
    return layFrom(withLedger(walker, { doubt }), startOfDate(date, zone));
  }
  return excuseFrom(reopen(walker, doubt, kept), doubt, date);
}

/** Absences with no step between them are one. */
function noteAbsence(walker: Walker, now: Instant): Walker {
  const { absence, seenAt, retired } = walker.ledger;
  const lastSteps = lastWalkingAt(walker.ledger) ?? retired.at(-1)?.to ?? 0;
  const from = absence && lastSteps <= absence.from ? absence.from : seenAt;
  return withLedger(walker, { absence: { from, to: now } });
}

/** Brings the walker to what the clock says now, forward or back. */
export function followClock(walker: Walker, time: LocalTime): Walker {
  const { seenAt, doubt } = walker.ledger;
  if (time.now < seenAt) return fallBack(walker, time);
  if (doubt && !hasComeRight(walker, doubt, time)) return advance(walker, time);
  const noted = time.now - seenAt < WRONG_DATE ? walker : noteAbsence(walker, time.now);
  return doubt ? comeRight(noted, doubt, time) : advance(noted, time);
}

import type { Ledger, StepPoint } from '@/types/ledger';
import type { DateKey, Instant, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { forgetUnreachable, reachOf } from './gaps';
import { retire, spansOf, startOf } from './ledger';
import { boostAt, edgeAfter, layOut } from './spans';
import { blankDay, withSettings } from '../days/day';
import { changeDay, withPastDay } from '../days/pastDays';
import { EVERY_DATE, dateAt, laterDate } from '../time/calendar';
import { lengthOf, overlap } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** When the current span has to end. */
function nextEdge({ ledger: { current, seenAt, zone }, progress }: Walker): Instant {
  const edge = edgeAfter(seenAt, zone, progress.boosts);
  return current.to > seenAt ? Math.min(edge, current.to) : edge;
}

export const isInCurrentSpan = (walker: Walker, { now, zone }: LocalTime) =>
  zone === walker.ledger.zone && now >= walker.ledger.seenAt && now < nextEdge(walker);

/** A recorded point may cross into `at` from the span before, and then that has to be read too. */
const startOfWalk = (retired: readonly StepPoint[], at: Instant) =>
  retired.reduceRight((start, { from, to }) => (to >= start ? Math.min(start, from) : start), at);

/** Retires the spans that reach past `from`, and lays new ones from there to the time last seen. */
export function layFrom(walker: Walker, from: Instant): Walker {
  const { ledger, today } = walker;
  const { seenAt, zone } = ledger;
  const spans = spansOf(ledger);
  const kept = spans.filter((span) => span.to <= from && lengthOf(span) > 0);
  const lifted = spans.filter((span) => span.to > from);
  const retired = lifted.length > 0 ? retire(ledger, lifted) : ledger.retired;

  const start = Math.max(
    kept.at(-1)?.to ??
      (lifted.length > 0 ? startOfWalk(retired, Math.min(from, startOf(ledger))) : startOf(ledger)),
    reachOf(ledger),
  );
  const range = { from: start, to: seenAt + 1 };
  const laid = layOut(withLedger(walker, { retired }), range, {
    zone,
    first: today.date,
    last: laterDate(today.date, dateAt(seenAt, zone)),
    doubtedUntil: ledger.doubt?.fellFrom,
  });
  const last = laid.pop() ?? ledger.current;
  const isBoosted = !!boostAt(walker.progress.boosts, seenAt);
  return withLedger(walker, {
    past: [...kept, ...laid],
    current: { ...last, isBoosted, to: last.steps > 0 ? last.to : seenAt },
    retired: retired.filter((point) => overlap(point, range) === 0),
  });
}

/** Ends the current span and begins another, at the XP rate now in force. */
export const cutSpan = (walker: Walker) => layFrom(walker, walker.ledger.seenAt);

function openDate(walker: Walker, date: DateKey): Walker {
  const due = [walker.today, ...walker.laterDays].filter((day) => day.date < date);
  const waiting = walker.laterDays.find((day) => day.date === date);
  const opened: Walker = {
    ...walker,
    pastDays: due.reduce(withPastDay, walker.pastDays),
    today: waiting ? withSettings(waiting, walker.profile) : blankDay(date, walker.profile),
    laterDays: walker.laterDays.filter((day) => day.date > date),
  };
  const passed = walker.ledger.past.filter((span) => span.date > walker.today.date);
  return [...new Set(passed.map((span) => span.date))].reduce(
    (next, each) => changeDay(next, each, (day) => day),
    opened,
  );
}

/** Brings the days and spans forward to now. It reads no steps, so it never waits for the phone. */
export function advance(walker: Walker, time: LocalTime): Walker {
  const { now, zone } = time;
  const { ledger, today } = walker;
  if (isInCurrentSpan(walker, time)) {
    const current = { ...ledger.current, to: Math.max(now, ledger.current.to) };
    return now === ledger.seenAt ? walker : withLedger(walker, { seenAt: now, current });
  }

  const date = laterDate(today.date, dateAt(now, zone));
  const move: Ledger['move'] =
    zone === ledger.zone
      ? ledger.move
      : { from: ledger.seenAt, to: now, first: today.date, last: date, zones: [ledger.zone, zone] };
  const laid = forgetUnreachable(cutSpan(withLedger(walker, { seenAt: now, zone, move })));
  return date === today.date ? laid : openDate(laid, date);
}

/** Extends the ledger back to `from`, so that the next reading covers that time too. */
export function readBackTo(walker: Walker, from: Instant): Walker {
  const { ledger, today } = walker;
  const range = { from, to: startOf(ledger) };
  if (lengthOf(range) <= 0) return walker;
  const earlier = layOut(walker, range, { ...EVERY_DATE, last: today.date, zone: ledger.zone });
  return withLedger(walker, {
    past: [...earlier, ...ledger.past],
    retired: ledger.retired.filter((point) => overlap(point, range) === 0),
    readAt: from,
  });
}

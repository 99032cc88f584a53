import type { Gap, GapCause, Ledger } from '@/types/ledger';
import type { DateRange, Instant, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { keepsHistory, horizonOf, retire, spansOf } from './ledger';
import { DAY, HOUR, dateAt, daysBetween, laterDate, nearestDateIn } from '../time/calendar';
import { inOrder, lengthOf, overlap, within, without } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** Steps without dates are spread over no more than this: from the counter, or the live sensor. */
const LONGEST_LUMP = { counted: 90 * DAY, live: 7 * DAY };

/** The earliest instant to which a reading could still add steps. */
export const reachOf = (ledger: Ledger) =>
  keepsHistory(ledger)
    ? horizonOf(ledger)
    : ledger.seenAt - LONGEST_LUMP[ledger.counter ? 'counted' : 'live'];

/** A few minutes between two phones do not make a day unread. */
export const isWorthTelling = (gap: Gap) => lengthOf(gap) >= HOUR;

/** Narrows each gap's dates to what is left of its time, and joins those that run on. */
export function tidyGaps(gaps: readonly Gap[]): Gap[] {
  const tidy: Gap[] = [];
  for (const gap of inOrder(gaps)) {
    const dates = gap.zones.flatMap((zone) => [dateAt(gap.from, zone), dateAt(gap.to - 1, zone)]);
    const [first = gap.first, , , last = gap.last] = dates
      .map((date) => nearestDateIn(gap, date))
      .sort();
    const before = tidy.at(-1);
    const runsOn =
      before?.to === gap.from && before.cause === gap.cause && `${before.zones}` === `${gap.zones}`;
    if (runsOn) tidy[tidy.length - 1] = { ...before, to: gap.to, last };
    else tidy.push({ ...gap, first, last });
  }
  return tidy;
}

export const closeGaps = (walker: Walker, read: TimeRange): Walker =>
  walker.gaps.some((gap) => overlap(gap, read) > 0)
    ? { ...walker, gaps: tidyGaps(without(walker.gaps, [read])) }
    : walker;

/** The time before `until` that waits to be read, and of which nothing is known. */
export function unreadBefore({ ledger, gaps, today }: Walker, until: Instant, cause: GapCause) {
  // Under a clock that fell back, the time up to the last reading before it is not unread.
  const from = Math.max(ledger.readAt, ledger.doubt?.readAt ?? 0);
  if (from >= until) return [];
  const spans = spansOf(ledger);
  const lastRead = spans.findLast((span) => span.from < from && !span.isDoubted);
  const { move } = ledger;
  const zone = move?.zones[0] ?? ledger.zone;
  const gap: Gap = {
    // A relived span can only be compared whole with what it held.
    from: lastRead?.isRelived && lastRead.to > from ? lastRead.from : from,
    to: until,
    first: lastRead?.date ?? dateAt(from, zone),
    last: move?.first ?? laterDate(today.date, dateAt(until, zone)),
    zones: [zone, zone],
    cause,
    isTold: false,
  };
  const moved = move
    ? within(
        [{ ...gap, ...move, to: until, last: laterDate(move.last, dateAt(until, ledger.zone)) }],
        gap,
      )
    : [];
  const known = within(spans, gap).filter(
    (span) => span.isShared || (span.steps > 0 && !span.isRelived),
  );
  return tidyGaps(without([...without([gap], moved), ...moved], [...known, ...within(gaps, gap)]));
}

/** Gives up on the unread time before `until`, which becomes a gap. */
export function giveUpBefore(walker: Walker, until: Instant, cause: GapCause): Walker {
  const { ledger } = walker;
  const lost = unreadBefore(walker, until, ledger.lostAccess ? 'accessOff' : cause);
  const gone = ledger.past.filter((span) => span.to <= until);
  if (lost.length === 0 && gone.length === 0 && ledger.readAt >= until) return walker;
  const past = ledger.past
    .slice(gone.length)
    .map((span) => (span.from < until && span.steps === 0 ? { ...span, from: until } : span));
  const gaps = lost.length > 0 ? tidyGaps([...walker.gaps, ...lost]) : walker.gaps;
  const readAt = Math.max(ledger.readAt, until);
  return withLedger({ ...walker, gaps }, { past, retired: retire(ledger, gone), readAt });
}

export const forgetUnreachable = (walker: Walker) =>
  giveUpBefore(
    walker,
    reachOf(walker.ledger),
    keepsHistory(walker.ledger) ? 'forgotten' : 'recorderStopped',
  );

/** The dates that the gaps touch, as few ranges as may be. */
export function datesOfGaps(gaps: readonly Gap[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { first, last } of gaps.filter(isWorthTelling)) {
    const before = ranges.at(-1);
    if (before && daysBetween(before.last, first) <= 1) before.last = laterDate(before.last, last);
    else ranges.push({ first, last });
  }
  return ranges;
}

export const untoldGaps = (gaps: readonly Gap[]) =>
  gaps.filter((gap) => !gap.isTold && isWorthTelling(gap));

export const withGapsTold = (walker: Walker): Walker => ({
  ...walker,
  gaps: walker.gaps.map((gap) => ({ ...gap, isTold: true })),
});

import type { Handover, Ledger, Span, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { raiseSpans } from './credit';
import { asLedgerSpans, horizonOf, retire, spansOf, startOf } from './ledger';
import { sharePoints } from './points';
import { boostAt, countOfSpans, joinSpans, sameHour } from './spans';
import { countOfSteps, plus } from '../days/count';
import { raiseHour } from '../days/day';
import { changeDay } from '../days/pastDays';
import { DAY, HOUR, MINUTE, dateAt, shiftDate } from '../time/calendar';
import { lengthOf, overlap } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** What to ask the phone's history for: every span, with what it gave for it last time. */
export const planReading = (ledger: Ledger): StepPoint[] =>
  spansOf(ledger)
    .filter((span) => lengthOf(span) > 0)
    .map(({ from, to, recorded }) => ({
      from,
      to,
      steps: from < horizonOf(ledger) ? 0 : recorded,
    }));

/** A point across the very start of the ledger counts from onboarding on, unless it has before. */
function trimToStart(ledger: Ledger, points: readonly StepPoint[]) {
  const start = startOf(ledger);
  return points.map((point) => {
    if (point.from >= start || point.to <= start) return point;
    if (ledger.retired.some((span) => overlap(span, point) > 0)) return point;
    const counted = point.to - Math.max(point.from, Math.min(start, ledger.countingSince));
    const steps = Math.floor((point.steps * counted) / lengthOf(point));
    return { from: start, to: point.to, steps };
  });
}

/**
 * A point across the start of the current span is split by what was counted live after it. The live
 * sensor can be a minute behind, so until then such a point, and any after it, has to wait.
 */
function behindLive({ current, seenAt }: Ledger, points: readonly StepPoint[]) {
  const isSplit = points.some(({ from, to }) => from < current.from && current.from < to);
  const settled = Math.max(current.from, seenAt - MINUTE);
  return isSplit ? points.filter(({ to }) => to <= settled || to > seenAt) : points;
}

/** Notes that all time up to `readAt` is read, and retires the spans that can no longer change. */
export function markRead(walker: Walker, readAt: Instant): Walker {
  const { ledger } = walker;
  // History can lag, so yesterday is read again all day.
  const yesterday = shiftDate(dateAt(readAt, ledger.zone), -1);
  // An absence may have been a leap of the clock, so that steps in it are still on their way.
  const absence =
    ledger.absence && Math.abs(readAt - ledger.absence.to) < HOUR ? ledger.absence : null;
  const isLive = (span: Span) =>
    span.needsMinutes ||
    span.to > (absence?.from ?? Infinity) - HOUR ||
    span.to > readAt - (span.date >= yesterday ? 2 * DAY : DAY / 2);
  const past = joinSpans(ledger.past);
  const firstLive = past.find(isLive) ?? ledger.current;
  const first = past.findIndex((span) => sameHour(span, firstLive));
  const done = first < 0 ? past : past.slice(0, first);
  return withLedger(walker, {
    past: past.slice(done.length),
    retired: done.length > 0 ? retire(ledger, done) : ledger.retired,
    handovers: ledger.handovers.filter(({ to }) => to > readAt - DAY / 2),
    readAt,
    failures: null,
  });
}

/** Takes in the points of a good reading. */
export function applyReading(walker: Walker, points: readonly StepPoint[]): Walker {
  const { ledger } = walker;
  const shares = sharePoints(behindLive(ledger, trimToStart(ledger, points)), spansOf(ledger));
  const read = spansOf(ledger).map((span, index) => {
    const recorded = shares[index] ?? 0;
    if (recorded <= span.recorded) return span;
    return { ...span, recorded, needsMinutes: !span.isDoubted };
  });
  const raised = raiseSpans(walker, read, shares);
  return withLedger(raised.walker, asLedgerSpans(ledger, raised.spans));
}

/** Adds to a backup's last hour the `steps` that this phone counted in the rest of it. */
export function applyHandover(walker: Walker, handover: Handover, steps: number): Walker {
  const later = spansOf(walker.ledger).filter(
    (span) => sameHour(span, handover) && span.from >= handover.to,
  );
  const isBoosted = !!boostAt(walker.progress.boosts, handover.from);
  const after = plus(countOfSteps(steps, isBoosted), countOfSpans(later));
  return changeDay(walker, handover.date, (day) =>
    raiseHour(day, handover.hour, plus(handover.saved, after)),
  );
}

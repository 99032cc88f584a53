import type { Ledger, Span, StepPoint } from '@/types/ledger';
import type { DateRange, Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { raiseSpans } from './credit';
import { horizonOf, lastSeen, spansOf } from './ledger';
import { sharePoints, stepsInside } from './points';
import { DAY, HOUR, MINUTE, dateAt, overlap, shiftDate } from '../time/calendar';
import { withLedger, withProgress } from '../walker/walker';

const LONGEST_HISTORY_LAG = 3 * HOUR;
const LONGEST_WATCH_LAG = MINUTE;
/** After this, the day of the last recorded step is over and whole, even one of 25 hours. */
const LONGEST_SILENCE = DAY + HOUR + LONGEST_HISTORY_LAG;
const UNREAD_RANGES_KEPT = 10;

/** What to ask the phone's history for. */
export interface ReadingPlan {
  /** In order. A source that can only give totals gives one between each pair. */
  edges: Instant[];
  readAt: Instant;
  settledAt: Instant;
}

const startOf = (ledger: Ledger) => (ledger.past[0] ?? ledger.current).from;

export function planReading(ledger: Ledger): ReadingPlan {
  const readAt = lastSeen(ledger);
  // A recorder that is about to be started afresh may forget all that it holds now.
  const lag = ledger.recordingSince === null ? 0 : LONGEST_HISTORY_LAG;
  const settledAt = Math.max(ledger.settledAt, readAt - lag);
  const starts = spansOf(ledger)
    .filter((span) => span.to > horizonOf(ledger))
    .map((span) => span.from);
  const edges = [...new Set([...starts, ledger.settledAt, settledAt, readAt])]
    .filter((edge) => edge >= (starts[0] ?? readAt))
    .sort((a, b) => a - b);
  return { edges, readAt, settledAt };
}

const crosses = (point: StepPoint, edge: Instant) => point.from < edge && edge < point.to;

function usablePoints(ledger: Ledger, plan: ReadingPlan, points: readonly StepPoint[]) {
  const { countingSince, current } = ledger;
  // A point across the anchor is split by the watch's count, so history must not run ahead of it.
  const needsWatch = points.some((point) => crosses(point, current.from));
  const awaitsWatch = (point: StepPoint) =>
    needsWatch && point.to > Math.max(current.from, plan.readAt - LONGEST_WATCH_LAG);
  return points
    .filter((point) => point.to <= plan.readAt && !awaitsWatch(point))
    .map((point) => {
      if (!crosses(point, countingSince)) return point;
      const part = (point.to - countingSince) / (point.to - point.from);
      return { from: countingSince, to: point.to, steps: Math.floor(point.steps * part) };
    });
}

function raiseToHistory(walker: Walker, plan: ReadingPlan, points: readonly StepPoint[]): Walker {
  const { ledger } = walker;
  const spans = spansOf(ledger);
  const old = points.filter(({ to }) => to <= ledger.settledAt);
  const settling = points.filter(({ to }) => to > ledger.settledAt && to <= plan.settledAt);
  const fresh = points.filter(({ to }) => to > plan.settledAt);

  // The count kept from earlier stands where the phone has forgotten a span's start, and where a
  // point across that start was shared out already.
  const forgottenUntil = Math.max(horizonOf(ledger), ledger.recordingSince ?? 0);
  const remembered = ({ from, settledSteps }: Span) =>
    from < forgottenUntil || old.some((point) => crosses(point, from)) ? settledSteps : 0;
  const notFresh = (span: Span) => span.steps - stepsInside(span, fresh);

  const oldShare = sharePoints(old, spans, (span) =>
    Math.max(remembered(span), notFresh(span) - stepsInside(span, settling)),
  );
  const oldSteps = (span: Span) => Math.max(remembered(span), oldShare(span));
  const settlingShare = sharePoints(settling, spans, (span) => notFresh(span) - oldSteps(span));
  const settledSteps = (span: Span) => oldSteps(span) + settlingShare(span);
  const freshShare = sharePoints(fresh, spans, (span) => span.steps - settledSteps(span));
  const misdated = (span: Span) =>
    sum(ledger.misdated.map((point) => (overlap(span, point) > 0 ? point.steps : 0)));

  return raiseSpans(walker, (span) => ({
    ...span,
    settledSteps: settledSteps(span),
    steps: settledSteps(span) + freshShare(span) - misdated(span),
  }));
}

function noteUnreadDays(walker: Walker, zone: string): Walker {
  const { ledger, progress } = walker;
  if (ledger.readAt >= horizonOf(ledger)) return walker;
  const range: DateRange = {
    first: dateAt(ledger.readAt, zone),
    last: dateAt(horizonOf(ledger) - 1, zone),
  };
  return withProgress(walker, { unread: [...progress.unread, range].slice(-UNREAD_RANGES_KEPT) });
}

/** Takes in a good reading, and lets go of the spans that no later reading will cover. */
export function applyReading(
  walker: Walker,
  plan: ReadingPlan,
  points: readonly StepPoint[],
  zone: string,
): Walker {
  const usable = usablePoints(walker.ledger, plan, points);
  const raised = raiseToHistory(noteUnreadDays(walker, zone), plan, usable);
  const dayBefore = shiftDate(dateAt(plan.readAt, zone), -1);
  const isRevisable = (span: Span) => span.date >= dayBefore || span.to > plan.readAt - DAY / 2;
  const past = raised.ledger.past.filter(isRevisable);
  const start = startOf({ ...raised.ledger, past });
  return withLedger(raised, {
    past,
    readAt: plan.readAt,
    settledAt: plan.settledAt,
    failingSince: null,
    misdated: raised.ledger.misdated.filter((point) => point.to > start),
  });
}

export const noteFailedReading = (walker: Walker): Walker =>
  withLedger(walker, { failingSince: walker.ledger.failingSince ?? lastSeen(walker.ledger) });

/**
 * Starting the phone's recorder again may cost what it holds, so that is done only when it is not
 * running or seems to have stopped. `points` is null after a failed reading.
 */
export function shouldStartRecording(ledger: Ledger, points: readonly StepPoint[] | null): boolean {
  const now = lastSeen(ledger);
  if (ledger.recordingSince === null) return true;
  if (now - ledger.recordingSince < DAY) return false;
  if (points) return !points.some((point) => point.steps > 0 && point.to > now - LONGEST_SILENCE);
  return now - (ledger.failingSince ?? now) > 7 * DAY;
}

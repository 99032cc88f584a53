import type { Span, StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import { apportion, sum } from '@/utils/numbers';

import { overlap } from '../time/calendar';

const holds = (range: TimeRange, point: StepPoint) =>
  range.from <= point.from && point.to <= range.to;

/** The steps of the points that lie wholly in the range. */
export const stepsInside = (range: TimeRange, points: readonly StepPoint[]) =>
  sum(points.map((point) => (holds(range, point) ? point.steps : 0)));

interface Account {
  span: Span;
  known: number;
  steps: number;
}

function splitPoint(point: StepPoint, accounts: Account[]) {
  let left = point.steps;
  const give = (account: Account, wanted: number) => {
    const steps = Math.min(left, Math.max(0, wanted));
    account.steps += steps;
    left -= steps;
    return steps;
  };
  const placed = accounts.map((account) => give(account, account.known - account.steps));
  const byTime = apportion(
    point.steps,
    accounts.map(({ span }) => (span.fullyWatched ? 0 : overlap(span, point))),
  );
  accounts.forEach((account, index) => give(account, (byTime[index] ?? 0) - (placed[index] ?? 0)));
}

/**
 * Shares recorded points, oldest first, among spans. A point across an edge first covers the steps
 * that each side is already `known` to hold, and only the rest is split by time. Otherwise a step
 * that the watch placed on one side would be counted again on the other.
 */
export function sharePoints(
  points: readonly StepPoint[],
  spans: readonly Span[],
  known: (span: Span) => number,
): (span: Span) => number {
  const accounts = spans.map((span) => ({
    span,
    known: known(span),
    steps: stepsInside(span, points),
  }));
  for (const point of points) {
    // One that begins before the first span was shared out while the earlier span was still kept.
    if (point.from < (spans[0]?.from ?? 0)) continue;
    const touched = accounts.filter(({ span }) => overlap(span, point) > 0);
    if (touched.length > 1) splitPoint(point, touched);
  }
  return (span) => accounts.find((account) => account.span === span)?.steps ?? 0;
}

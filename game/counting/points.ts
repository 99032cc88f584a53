import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import { apportion, sum } from '@/utils/numbers';

import { lengthOf, overlap } from '../time/ranges';

export const stepsOf = (points: readonly { steps: number }[]) =>
  sum(points.map(({ steps }) => steps));

/** The steps of the points that lie wholly in the range. */
export const stepsInside = (range: TimeRange, points: readonly StepPoint[]) =>
  stepsOf(points.filter(({ from, to }) => range.from <= from && to <= range.to));

interface Account {
  span: StepPoint;
  share: number;
}

function splitPoint(point: StepPoint, accounts: readonly Account[]) {
  let left = point.steps;
  const give = (account: Account, wanted: number) => {
    const steps = Math.min(left, Math.max(0, wanted));
    account.share += steps;
    left -= steps;
    return steps;
  };
  const placed = accounts.map((account) => give(account, account.span.steps - account.share));
  const byTime = apportion(
    point.steps,
    accounts.map(({ span }) => overlap(span, point)),
  );
  accounts.forEach((account, index) => give(account, (byTime[index] ?? 0) - (placed[index] ?? 0)));
}

/**
 * Shares points among spans, both oldest first. A point across an edge first covers the steps that
 * each side already holds, and only the rest is split by time. Otherwise a step that was counted
 * live on one side would be counted again on the other.
 */
export function sharePoints(points: readonly StepPoint[], spans: readonly StepPoint[]): number[] {
  const accounts = spans.map((span) => ({ span, share: 0 }));
  const crossing: StepPoint[] = [];
  let place = 0;
  for (const point of points) {
    while ((accounts[place]?.span.to ?? Infinity) <= point.from) place++;
    const account = accounts[place];
    if (account && point.to <= account.span.to && point.from >= account.span.from) {
      account.share += point.steps;
    } else {
      crossing.push(point);
    }
  }
  for (const point of crossing) {
    const touched = accounts.filter(({ span }) => span.from < point.to && point.from < span.to);
    const isCovered = sum(touched.map(({ span }) => overlap(span, point))) === lengthOf(point);
    // The rest of such a point was shared out by an earlier reading, or will be by a later one.
    if (isCovered) splitPoint(point, touched);
  }
  return accounts.map(({ share }) => share);
}

import type { Tally } from '@/types/day';
import type { Slot, StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { apportion, clamp, sum } from '@/utils/numbers';

import { totalOnly, withMore, type HourCount } from './tally';
import { slotsOver } from '../clock/zoneLog';
import { countOfSteps } from '../days/count';
import { hourOf } from '../days/day';
import { dayOn } from '../days/pastDays';
import { lengthOf, within } from '../time/ranges';

/** One source's count for one slot. */
export type SlotCount = Slot & HourCount;

export const stepsOf = (points: readonly { steps: number }[]) =>
  sum(points.map(({ steps }) => steps));

export const liesIn = (point: TimeRange, range: TimeRange) =>
  range.from <= point.from && point.to <= range.to;

/** The points that have steps, and of one across the edge of the `allowed` time, its share by time. */
export const trimPoints = (points: readonly StepPoint[], allowed: readonly TimeRange[]) =>
  points.flatMap((point) => {
    if (allowed.some((range) => liesIn(point, range))) return point.steps > 0 ? point : [];
    const shareOf = (part: TimeRange) =>
      Math.floor((point.steps * lengthOf(part)) / lengthOf(point));
    return within(allowed, point).map((part) => ({ ...part, steps: shareOf(part) }));
  });

type Share = Slot & { steps: number };

/** The end of a slot that a point crosses, and the point's steps on either side of it. */
type Edge = { next: Share; before: number; after: number };

function splitByTime(point: StepPoint, touched: readonly Share[], edgeAfter: Map<Share, Edge>) {
  const byTime = apportion(point.steps, within(touched, point).map(lengthOf));
  touched.forEach((share, index) => {
    const [before = 0, after = 0] = byTime.slice(index, index + 2);
    const next = touched[index + 1];
    share.steps += before;
    if (next) edgeAfter.set(share, { next, before, after });
  });
}

const kindOf = ({ date, hour, isBoosted }: Slot) => `${date} ${hour} ${isBoosted}`;

/** What a slot's hour holds at its XP rate, up to any cut after it, beyond one source's shares. */
function lackingIn(walker: Walker, slot: Slot, alike: readonly Share[] = []) {
  const cuts = walker.timeline.cuts.filter(({ date }) => date === slot.date);
  const before = cuts.findLast(({ at }) => at <= slot.from);
  const after = cuts.find(({ at }) => at > slot.from);
  const atItsRate = (tally: Tally | undefined) => {
    const { steps, bonusXp } = hourOf(tally, slot.hour);
    return slot.isBoosted ? bonusXp : steps - bonusXp;
  };
  const since = (from = -Infinity) => stepsOf(within(alike, { from, to: after?.at ?? Infinity }));
  const said = Math.max(since(), atItsRate(before) + since(before?.at));
  return atItsRate(after ?? dayOn(walker, slot.date)) - said;
}

/**
 * Shares one source's points, oldest first, among slots. Say a point has 700 steps from 10:57 to 11:04.
 * By time, 300 are before 11:00. But if the live sensor saw 380 there, 380 it is, or 700 would be 780.
 */
export function countBySlot(walker: Walker, points: readonly StepPoint[]) {
  const shares = slotsOver(walker, points).map((slot): Share => ({ ...slot, steps: 0 }));
  const edgeAfter = new Map<Share, Edge>();
  let first = 0;
  for (const point of points) {
    while ((shares[first]?.to ?? Infinity) <= point.from) first++;
    let end = first + 1;
    while ((shares[end]?.from ?? Infinity) < point.to) end++;
    const share = shares[first];
    if (share && end === first + 1) share.steps += point.steps;
    else splitByTime(point, shares.slice(first, end), edgeAfter);
  }

  const { cuts } = walker.timeline;
  const byKind = groupBy(shares, kindOf);
  const lacking = (share: Share) => lackingIn(walker, share, byKind.get(kindOf(share)));
  // What a slot can take (1) or spare (−1), if the slots after it do the same.
  function slackIn(share: Share, way: 1 | -1): number {
    const edge = edgeAfter.get(share);
    const onward = edge ? Math.min(way > 0 ? edge.before : edge.after, slackIn(edge.next, way)) : 0;
    return Math.max(0, way * lacking(share) + onward);
  }
  for (const [share, { next, before, after }] of edgeAfter) {
    const wanted = clamp(lacking(share), -Math.min(before, share.steps), after);
    // An estimated cut may hold all of a point, in hours that cannot show it.
    const isHeld = next.hour === share.hour && cuts.find(({ at }) => at === share.to)?.isEstimated;
    const steps = isHeld ? after : wanted && clamp(wanted, -slackIn(next, 1), slackIn(next, -1));
    share.steps += steps;
    next.steps -= steps;
  }
  return shares.map((share) => ({ ...share, count: countOfSteps(share.steps, share.isBoosted) }));
}

/** What one source says of each day: its own whole count, and each cut with the steps after it. */
export const talliesOf = ({ timeline }: Walker, counts: readonly SlotCount[]): Tally[] =>
  [...groupBy(counts, ({ date }) => date)].flatMap(([date, ofDate]) =>
    [{ ...totalOnly(date), at: -Infinity }, ...timeline.cuts].flatMap((cut) => {
      const after = ofDate.filter(({ from }) => from >= cut.at);
      return cut.date === date ? withMore(cut, after) : [];
    }),
  );

import type { Tally } from '@/types/day';
import type { Slot, StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { apportion, sum } from '@/utils/numbers';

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

function splitByTime(point: StepPoint, touched: readonly Share[]) {
  const byTime = apportion(point.steps, within(touched, point).map(lengthOf));
  return touched.map((share, index) => ({ share, steps: byTime[index] ?? 0 }));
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
  const crossing: { share: Share; steps: number }[][] = [];
  let first = 0;
  for (const point of points) {
    while ((shares[first]?.to ?? Infinity) <= point.from) first++;
    let end = first + 1;
    while ((shares[end]?.from ?? Infinity) < point.to) end++;
    const share = shares[first];
    if (share && end === first + 1) share.steps += point.steps;
    else crossing.push(splitByTime(point, shares.slice(first, end)));
  }
  for (const { share, steps } of crossing.flat()) share.steps += steps;

  const byKind = groupBy(shares, kindOf);
  const lacking = (share: Share) => lackingIn(walker, share, byKind.get(kindOf(share)));
  const edges = crossing.flatMap((parts) => parts.map((_, at) => parts.slice(at)).slice(0, -1));
  const edgeAfter = new Map(edges.map((edge) => [edge[0]?.share, edge]));
  // A slot also makes room by passing on its part of the next point.
  function roomIn(share: Share): number {
    const [own, next] = edgeAfter.get(share) ?? [];
    return Math.max(
      0,
      lacking(share) + (own && next ? Math.min(own.steps, roomIn(next.share)) : 0),
    );
  }
  for (const [early, late] of edges) {
    if (!early || !late) continue;
    const spared = lacking(early.share) < 0 ? Math.min(early.steps, roomIn(late.share)) : 0;
    const steps = Math.max(-spared, Math.min(late.steps, lacking(early.share)));
    early.share.steps += steps;
    late.share.steps -= steps;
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

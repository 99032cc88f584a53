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
import { lengthOf, overlap, within } from '../time/ranges';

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

/** What a slot's hour holds at its XP rate and on its side of any cut, beyond the shares so far. */
function unexplainedIn(walker: Walker, slot: Slot, shares: readonly Share[]) {
  const cuts = walker.timeline.cuts.filter(({ date }) => date === slot.date);
  const before = cuts.findLast(({ at }) => at <= slot.from);
  const after = cuts.find(({ at }) => at > slot.from);
  const atItsRate = (tally: Tally | undefined) => {
    const { steps, bonusXp } = hourOf(tally, slot.hour);
    return slot.isBoosted ? bonusXp : steps - bonusXp;
  };
  const side = { from: before?.at ?? -Infinity, to: after?.at ?? Infinity };
  const alike = shares.filter(
    (each) => each.hour === slot.hour && each.isBoosted === slot.isBoosted && liesIn(each, side),
  );
  return atItsRate(after ?? dayOn(walker, slot.date)) - atItsRate(before) - stepsOf(alike);
}

/**
 * Shares one source's points, oldest first, among slots. Say a point has 700 steps from 10:57 to 11:04.
 * By time, 300 are before 11:00. But if the live sensor saw 380 there, 380 it is, or 700 would be 780.
 */
export function countBySlot(walker: Walker, points: readonly StepPoint[]) {
  const shares = slotsOver(walker, points).map((slot): Share => ({ ...slot, steps: 0 }));
  const crossing: [StepPoint, Share[]][] = [];
  let first = 0;
  for (const point of points) {
    while ((shares[first]?.to ?? Infinity) <= point.from) first++;
    let end = first + 1;
    while ((shares[end]?.from ?? Infinity) < point.to) end++;
    const share = shares[first];
    if (share && end === first + 1) share.steps += point.steps;
    else crossing.push([point, shares.slice(first, end)]);
  }

  const byDate = groupBy(shares, ({ date }) => date);
  for (const [point, touched] of crossing) {
    let left = point.steps;
    const give = (share: Share, wanted: number) => {
      const steps = Math.min(left, Math.max(0, wanted));
      share.steps += steps;
      left -= steps;
      return steps;
    };
    const covered = touched.map((share) =>
      give(share, unexplainedIn(walker, share, byDate.get(share.date) ?? [])),
    );
    const lengths = touched.map((share) => overlap(share, point));
    const byTime = apportion(point.steps, lengths);
    touched.forEach((share, index) => give(share, (byTime[index] ?? 0) - (covered[index] ?? 0)));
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

import { inOrder } from '@/game/time/ranges';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';

const stepsBefore = ({ from, to, steps }: StepPoint, instant: number) =>
  instant >= to ? steps : Math.floor((steps * Math.max(0, instant - from)) / (to - from));

/** The truth that a pretend phone reports from: each walk's steps fall evenly over its time. */
export function stepsBetween(walks: readonly StepPoint[], from: number, to: number) {
  let steps = 0;
  for (const walk of walks) {
    if (walk.to > from && walk.from < to) steps += stepsBefore(walk, to) - stepsBefore(walk, from);
  }
  return Math.max(0, steps);
}

interface Grid {
  length: number;
  offset: number;
}

/** The part of a walk that lies in a range, as the short points in which a phone records it. */
export function cutOnGrid(walk: StepPoint, { length, offset }: Grid, range: TimeRange) {
  const points: StepPoint[] = [];
  const end = Math.min(walk.to, range.to);
  for (let from = Math.max(walk.from, range.from); from < end;) {
    const to = Math.min(end, (Math.floor((from - offset) / length) + 1) * length + offset);
    points.push({ from, to, steps: stepsBetween([walk], from, to) });
    from = to;
  }
  return points;
}

/** One sensor's records of the walks in a range, oldest first. They never overlap, though walks may. */
export function recordsOf(walks: readonly StepPoint[], range: TimeRange, length: number) {
  const records: StepPoint[] = [];
  for (const point of inOrder(
    walks.flatMap((walk) => cutOnGrid(walk, { length, offset: 0 }, range)),
  )) {
    const last = records.at(-1);
    if (last && point.from < last.to) {
      last.to = Math.max(last.to, point.to);
      last.steps += point.steps;
    } else {
      records.push(point);
    }
  }
  return records;
}

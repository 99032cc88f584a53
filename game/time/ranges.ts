import type { Instant, TimeRange } from '@/types/time';

export const lengthOf = ({ from, to }: TimeRange) => to - from;

export const holdsInstant = ({ from, to }: TimeRange, instant: Instant) =>
  from <= instant && instant < to;

export const overlap = (a: TimeRange, b: TimeRange) =>
  Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

export const inOrder = <Range extends TimeRange>(ranges: readonly Range[]) =>
  [...ranges].sort((a, b) => a.from - b.from);

/** The parts of the ranges that lie inside `bounds`. */
export const within = <Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange) =>
  ranges
    .filter((range) => overlap(range, bounds) > 0)
    .map((range): Range => ({
      ...range,
      from: Math.max(range.from, bounds.from),
      to: Math.min(range.to, bounds.to),
    }));

/** The parts of the ranges that lie outside every hole. */
export const without = <Range extends TimeRange>(ranges: Range[], holes: readonly TimeRange[]) =>
  holes.reduce(
    (left: Range[], hole) => [
      ...within(left, { from: -Infinity, to: hole.from }),
      ...within(left, { from: hole.to, to: Infinity }),
    ],
    ranges,
  );

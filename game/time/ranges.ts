import type { Instant, TimeRange } from '@/types/time';

export const ALL_TIME: TimeRange = { from: -Infinity, to: Infinity };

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

/** From the start of the first range to the end of the last. */
export const rangeOf = (ranges: readonly TimeRange[]): TimeRange => ({
  from: ranges[0]?.from ?? 0,
  to: ranges.at(-1)?.to ?? 0,
});

export const widened = ({ from, to }: TimeRange, by: number) => ({ from: from - by, to: to + by });

/** The same time in as few ranges as may be, oldest first. */
export function joined(ranges: readonly TimeRange[]): TimeRange[] {
  const few: TimeRange[] = [];
  for (const { from, to } of inOrder(ranges)) {
    const last = few.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else if (from < to) few.push({ from, to });
  }
  return few;
}

/** The time in `bounds` that some joined ranges leave out. Recent time is found at once. */
export function holesIn(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  const near = ranges.slice(
    ranges.findLastIndex(({ to }) => to <= bounds.from) + 1,
    ranges.findLastIndex(({ from }) => from < bounds.to) + 1,
  );
  return [bounds.from, ...near.map(({ to }) => to)]
    .map((from, index) => ({ from, to: near[index]?.from ?? bounds.to }))
    .filter(({ from, to }) => from < to);
}

/** The time that is in `ranges` and not in `others`. */
export function without(ranges: readonly TimeRange[], others: readonly TimeRange[]) {
  const taken = joined(others);
  return joined(ranges).flatMap((range) => holesIn(taken, range));
}

/** The time that is in both. */
export const inBoth = (a: readonly TimeRange[], b: readonly TimeRange[]) =>
  without(a, without([ALL_TIME], b));

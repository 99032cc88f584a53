import type { TimedCounts } from '@/types/importing';
import { sum } from '@/utils/numbers';

type ByTime = Map<string, number>;

/** All that a file says of one date. */
export interface DayCounts {
  /** The largest count that has no time. */
  whole: number;
  byDevice: Map<string, ByTime>;
}

/** Fewer rises than this may well be walks that happened to get longer. */
const TELLING_RISES = 5;
const RISES_FOR_EACH_FALL = 10;

function keepLargest(counts: ByTime, time: string, steps: number) {
  const held = counts.get(time) ?? 0;
  if (steps > held) counts.set(time, steps);
  return held === 0;
}

/** False if the day had a count for that time and device already. The larger stays. */
export function addCount(day: DayCounts, device: string, time: string, steps: number) {
  if (!time) {
    const isFirst = day.whole === 0;
    day.whole = Math.max(day.whole, steps);
    return isFirst;
  }
  const counts = day.byDevice.get(device) ?? new Map<string, number>();
  day.byDevice.set(device, counts);
  return keepLargest(counts, time, steps);
}

const inTimeOrder = (counts: ByTime) =>
  [...counts.keys()].sort().map((time) => counts.get(time) ?? 0);

const largestOf = (values: readonly number[]) => values.reduce((a, b) => Math.max(a, b), 0);

/** Whether counts climb through each day, as a pedometer's display does. */
export function mayBeRunningTotals(days: readonly DayCounts[]) {
  let [rises, falls] = [0, 0];
  for (const counts of days.flatMap((day) => [...day.byDevice.values()])) {
    if (counts.size < 2) continue;
    inTimeOrder(counts).forEach((steps, place, all) => {
      const before = all[place - 1] ?? steps;
      if (steps > before) rises++;
      if (steps < before) falls++;
    });
  }
  return rises >= TELLING_RISES && rises >= falls * RISES_FOR_EACH_FALL;
}

/** Devices that report at the same times fill in for each other. Others count one walk twice. */
function mergedIfInStep(devices: readonly ByTime[]) {
  if (devices.length < 2) return devices;
  const merged: ByTime = new Map();
  for (const counts of devices) counts.forEach((steps, time) => keepLargest(merged, time, steps));
  const sizes = devices.map((counts) => counts.size);
  const [shared, unshared] = [sum(sizes) - merged.size, merged.size - largestOf(sizes)];
  return shared >= unshared ? [merged] : devices;
}

/** A day's steps, and how many of its counts overlap those that were taken. */
export function stepsOfDay({ whole, byDevice }: DayCounts, timedCounts: TimedCounts) {
  const devices = [...byDevice.values()];
  const untimed = Number(whole > 0);
  let best = { steps: whole, counts: untimed };
  for (const counts of mergedIfInStep(devices)) {
    const steps = sum(
      timedCounts === 'parts' ? [...counts.values()] : inTimeOrder(counts).slice(-1),
    );
    if (steps > best.steps) best = { steps, counts: counts.size };
  }
  const held = untimed + sum(devices.map((counts) => counts.size));
  return { steps: Math.round(best.steps), overlaps: held - best.counts };
}

import { ACTIVE_MINUTE_STEPS } from '@/game/counting/minutes';
import { stepsOf } from '@/game/counting/points';
import { MINUTE } from '@/game/time/calendar';
import { joined, rangeOf, within } from '@/game/time/ranges';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';

import type { StepHistory } from './StepSource';

/** Every zone's hours begin on one of these, so a quiet block still lands in the right hour. */
const BLOCK = 15 * MINUTE;
/** Halving saves no queries on fewer ranges than a week has days. */
const FEW_RANGES = 8;

/** The multiple of `size` nearest the middle of a range, if there is one inside it. */
function middleOf({ from, to }: TimeRange, size: number) {
  const middle = Math.round((from + to) / 2 / size) * size;
  return from < middle && middle < to ? middle : undefined;
}

/** History over a phone that, like an iPhone, gives one total for each query. */
export function totalsHistory(
  days: number,
  countSteps: (range: TimeRange) => Promise<number>,
): StepHistory {
  const query = async ({ from, to }: TimeRange) => ({
    from,
    to,
    steps: await countSteps({ from, to }),
  });

  async function readRun(ranges: readonly StepPoint[]): Promise<StepPoint[]> {
    if (ranges.length <= FEW_RANGES) return Promise.all(ranges.map(query));
    if ((await countSteps(rangeOf(ranges))) === stepsOf(ranges)) return [...ranges];
    const middle = Math.floor(ranges.length / 2);
    const halves = [ranges.slice(0, middle), ranges.slice(middle)];
    return (await Promise.all(halves.map(readRun))).flat();
  }

  async function bisect(point: StepPoint, signal: AbortSignal): Promise<StepPoint[]> {
    if (signal.aborted) throw new Error('The reading was called off');
    if (point.steps <= 0) return [];
    const middle =
      middleOf(point, BLOCK) ??
      (point.steps >= ACTIVE_MINUTE_STEPS ? middleOf(point, MINUTE) : undefined);
    if (middle === undefined) return [point];
    const first = await query({ from: point.from, to: middle });
    const second = { from: middle, to: point.to, steps: point.steps - first.steps };
    return [...(await bisect(first, signal)), ...(await bisect(second, signal))];
  }

  return {
    days,
    readRanges: async (ranges) =>
      (await Promise.all(joined(ranges).map((run) => readRun(within(ranges, run))))).flat(),
    readMinutes: async (range, signal) => bisect(await query(range), signal),
  };
}

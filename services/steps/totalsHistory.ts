import {
  ACTIVE_MINUTE_STEPS,
  minuteCount,
  minuteOf,
  spreadOverMinutes,
} from '@/game/counting/minutes';
import { MINUTE } from '@/game/time/calendar';
import type { TimeRange } from '@/types/time';
import { indices, sum } from '@/utils/numbers';

import type { StepHistory } from './StepSource';

/** Every zone's hours begin on one of these, so a quiet block still lands in the right hour. */
const BLOCK = 15 * MINUTE;

/** The multiple of `size` nearest the middle of a range, if there is one inside it. */
function middleOf({ from, to }: TimeRange, size: number) {
  const middle = Math.round((from + to) / 2 / size) * size;
  return from < middle && middle < to ? middle : undefined;
}

/** History over a phone that, like an iPhone, always records and gives one total for each query. */
export function totalsHistory(
  days: number,
  countSteps: (range: TimeRange) => Promise<number>,
): StepHistory {
  return {
    historyDays: async () => days,
    startRecording: async () => {},
    stopRecording: async () => {},

    readRange: (edges) =>
      Promise.all(
        edges.slice(1).map(async (to, index) => {
          const range = { from: edges[index] ?? to, to };
          return { ...range, steps: await countSteps(range) };
        }),
      ),

    readMinutes(query, signal) {
      async function bisect(range: TimeRange): Promise<number[]> {
        if (signal.aborted) throw new Error('The reading was called off');
        const steps = await countSteps(range);
        const offset = minuteOf(range.from) - minuteOf(query.from);
        const known = indices(minuteCount(range)).map((index) => query.known[offset + index] ?? 0);
        if (steps === sum(known)) return known;

        const middle =
          (steps > 0 ? middleOf(range, BLOCK) : undefined) ??
          (steps >= ACTIVE_MINUTE_STEPS ? middleOf(range, MINUTE) : undefined);
        if (middle === undefined) return spreadOverMinutes({ ...range, steps });
        const firstHalf = await bisect({ from: range.from, to: middle });
        return firstHalf.concat(await bisect({ from: middle, to: range.to }));
      }
      return bisect({ from: query.from, to: query.to });
    },
  };
}

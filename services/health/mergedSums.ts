import {
  ComparisonPredicateOperator,
  queryStatisticsCollectionForQuantity,
} from '@kingstinct/react-native-healthkit';

import { MINUTE } from '@/game/time/calendar';
import type { StepPoint } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';
import { sum } from '@/utils/numbers';

import type { SumInterval } from './Health';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';

/**
 * Health takes whole every sample that touches the range, counts once what a watch and the phone
 * both saw, and shares the steps out by time over intervals that have an edge at `anchor`.
 */
async function querySums({ from, to }: TimeRange, anchor: Instant, interval: SumInterval) {
  const sums = await queryStatisticsCollectionForQuantity(
    STEP_COUNT,
    ['cumulativeSum'],
    new Date(anchor),
    { [interval]: 1 },
    {
      unit: 'count',
      filter: {
        date: { startDate: new Date(from), endDate: new Date(to) },
        metadata: {
          withMetadataKey: 'HKWasUserEntered',
          operatorType: ComparisonPredicateOperator.notEqualTo,
          value: true,
        },
      },
    },
  );
  return sums.flatMap<StepPoint>(({ startDate, endDate, sumQuantity }) =>
    startDate && endDate && sumQuantity
      ? { from: startDate.getTime(), to: endDate.getTime(), steps: sumQuantity.quantity }
      : [],
  );
}

const stepsOf = (points: StepPoint[]) => sum(points.map(({ steps }) => steps));

/** The steps that samples lying across the range's ends have outside it. */
async function queryOverhang({ from, to }: TimeRange) {
  const [atStart, atEnd] = await Promise.all([
    querySums({ from, to: from + 1 }, from, 'day'),
    querySums({ from: to - 1, to }, to, 'day'),
  ]);
  return {
    before: stepsOf(atStart.filter((point) => point.from < from)),
    after: stepsOf(atEnd.filter((point) => point.to > to)),
  };
}

export async function readMergedSums(range: TimeRange, interval: SumInterval) {
  const anchor = interval === 'minute' ? range.from - (range.from % MINUTE) : range.from;
  const [sums, { before, after }] = await Promise.all([
    querySums(range, anchor, interval),
    queryOverhang(range),
  ]);

  // Sums come in fractions. Rounding their running total, and not each, loses no step.
  const inside = stepsOf(sums) - before - after;
  let running = -before;
  let given = 0;
  return sums.flatMap((point) => {
    running += point.steps;
    const from = Math.max(point.from, range.from);
    const to = Math.min(point.to, range.to);
    const steps = Math.round(Math.min(running, inside)) - given;
    if (from >= to || steps <= 0) return [];
    given += steps;
    return { from, to, steps };
  });
}

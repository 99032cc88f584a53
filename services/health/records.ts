import { MOST_STEPS_IN_A_DAY } from '@/game/importing/countCells';
import { lengthOf, overlap } from '@/game/time/ranges';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import { groupBy } from '@/utils/groupBy';

/** A record as a health store gives it, with a key for the device or app that wrote it. */
export interface HealthRecord extends StepPoint {
  source: string;
}

/**
 * Of records that overlap, each moment counts for the one that began first. Rounding the running
 * total, and not each record, loses no step.
 */
function eachStepOnce(records: readonly StepPoint[]) {
  const taken = { from: -Infinity, to: -Infinity };
  let total = 0;
  return records.map((record) => {
    const { from, to } = record;
    const share = from < taken.to ? 1 - overlap(record, taken) / lengthOf(record) : 1;
    const exact = record.steps * share;
    const steps = Math.round(total + exact) - Math.round(total);
    total += exact;
    taken.to = Math.max(taken.to, to);
    return { from, to, steps };
  });
}

/** Any app can write to a health store, so a record of nonsense is left out and fails no read. */
export function listsBySource(records: readonly HealthRecord[], range: TimeRange): StepPoint[][] {
  const sound = records
    .filter(({ from, to, steps }) => from <= to && steps > 0 && steps <= MOST_STEPS_IN_A_DAY)
    .map((record) => (record.from < record.to ? record : { ...record, to: record.from + 1 }))
    .filter((record) => overlap(record, range) > 0);
  return [...groupBy(sound, ({ source }) => source).values()]
    .map((list) => list.sort((a, b) => a.from - b.from || b.to - a.to || b.steps - a.steps))
    .map((list) => eachStepOnce(list).filter(({ steps }) => steps > 0))
    .filter((list) => list.length > 0);
}

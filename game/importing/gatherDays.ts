import type { FileReading, LeftOutRows, Row, RowFault } from '@/types/importing';
import type { DateKey } from '@/types/time';

import { areIntervals, arePeriods } from './cadence';
import { MOST_STEPS_IN_A_DAY } from './countCells';
import type { Stamp } from './dateCells';

/** A row as it was read. What could not be read is undefined. */
export interface Entry {
  row: number;
  stamp: Stamp | undefined;
  steps: number | undefined;
}

function largestByDate() {
  const largest = new Map<DateKey, number>();
  return {
    has: (date: DateKey) => largest.has(date),
    add: (date: DateKey, steps: number) =>
      largest.set(date, Math.max(steps, largest.get(date) ?? 0)),
    inOrder: () =>
      [...largest.keys()].sort().map((date) => ({ date, steps: largest.get(date) ?? 0 })),
  };
}

/** One day for each date, with its largest count: apps repeat a date for each device or each sync. */
export function gatherDays(entries: readonly Entry[], otherRows: readonly Row[]): FileReading {
  const leftOut = new Map<RowFault, LeftOutRows>();
  function leaveOut(why: RowFault, row: number) {
    const rows = leftOut.get(why) ?? { why, count: 0, firstRow: row };
    rows.count++;
    leftOut.set(why, rows);
  }

  const [listed, kept] = [largestByDate(), largestByDate()];
  const walked: Stamp[] = [];
  for (const { row, stamp, steps } of entries) {
    if (stamp) listed.add(stamp.date, steps ?? 0);
    if (!stamp) leaveOut('badDate', row);
    else if (steps === undefined || steps > MOST_STEPS_IN_A_DAY) leaveOut('badCount', row);
    else if (steps === 0) leaveOut('noSteps', row);
    else {
      if (kept.has(stamp.date)) leaveOut('repeated', row);
      kept.add(stamp.date, steps);
      walked.push(stamp);
    }
  }
  otherRows.forEach((row) => leaveOut('otherSection', row.number));

  if (areIntervals(walked)) return { kind: 'refused', cause: 'intervals' };
  if (arePeriods(listed.inOrder())) return { kind: 'refused', cause: 'periods' };
  if (walked.length > 0)
    return { kind: 'days', days: kept.inOrder(), leftOut: [...leftOut.values()] };
  return { kind: 'refused', cause: entries.some((entry) => entry.stamp) ? 'noSteps' : 'noDates' };
}

import type { Answers, FileReading, LeftOutRows, RowFault } from '@/types/importing';
import type { DateKey } from '@/types/time';

import { spanOf } from './cadence';
import { MOST_STEPS_IN_A_DAY } from './countCells';
import type { Stamp } from './dateCells';
import { addCount, mayBeRunningTotals, stepsOfDay, type DayCounts } from './dayCounts';

/** A row as it was read. What could not be read is undefined. */
interface Entry {
  row: number;
  stamp: Stamp | undefined;
  device: string;
  steps: number | undefined;
}

interface ListedDay extends DayCounts {
  date: DateKey;
  firstRow: number;
  rowsTaken: number;
  /** A count that is too large for one day, and so may be a month's. */
  excess: number;
}

/** Takes a table's rows one by one, and makes one day of each date. */
export function dayGatherer() {
  const listed = new Map<DateKey, ListedDay>();
  const leftOut = new Map<RowFault, LeftOutRows>();

  function leaveOut(why: RowFault, firstRow: number, count = 1) {
    const rows = leftOut.get(why) ?? { why, count: 0, firstRow };
    rows.count += count;
    leftOut.set(why, rows);
  }

  function list(date: DateKey, firstRow: number) {
    const day = { date, firstRow, rowsTaken: 0, excess: 0, whole: 0, byDevice: new Map() };
    listed.set(date, day);
    return day;
  }

  function take({ row, stamp, device, steps }: Entry) {
    if (!stamp) return leaveOut('badDate', row);
    const day = listed.get(stamp.date) ?? list(stamp.date, row);
    if (steps === undefined || steps > MOST_STEPS_IN_A_DAY) {
      day.excess = steps ?? day.excess;
      leaveOut('badCount', row);
    } else if (steps === 0) leaveOut('noSteps', row);
    else if (addCount(day, device, stamp.time, steps)) day.rowsTaken++;
    else leaveOut('repeated', row);
  }

  function finish({ timedCounts, span: saidSpan }: Answers, isReport: boolean): FileReading {
    const dates = [...listed.keys()].sort().flatMap((date) => listed.get(date) ?? []);
    if (dates.length === 0) return { kind: 'refused', cause: 'noDates' };
    if (!timedCounts && mayBeRunningTotals(dates))
      return { kind: 'question', question: { about: 'timedCounts' } };

    const totals = dates.map((day) => {
      const { steps, overlaps } = stepsOfDay(day, timedCounts ?? 'parts');
      if (steps > MOST_STEPS_IN_A_DAY) leaveOut('badCount', day.firstRow, day.rowsTaken);
      else if (overlaps > 0) leaveOut('repeated', day.firstRow, overlaps);
      return { date: day.date, steps: steps || day.excess };
    });
    const span = saidSpan ?? spanOf(totals, isReport);
    if (span === 'unclear') return { kind: 'question', question: { about: 'span' } };
    if (span !== 'day')
      return { kind: 'refused', cause: span === 'period' ? 'periods' : 'runningTotal' };

    const days = totals.filter(({ steps }) => steps > 0 && steps <= MOST_STEPS_IN_A_DAY);
    if (days.length > 0) return { kind: 'days', days, leftOut: [...leftOut.values()] };
    const row = leftOut.get('badCount')?.firstRow;
    return row
      ? { kind: 'refused', cause: 'badCounts', row }
      : { kind: 'refused', cause: 'noSteps' };
  }

  return { take, leaveOut, finish };
}

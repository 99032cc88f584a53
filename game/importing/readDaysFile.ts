import { WORDS } from '@/config/importWords';
import type { Answers, FileReading, Row } from '@/types/importing';
import type { LocalTime } from '@/types/time';
import { asPart, forEachInSlices, type LongWork } from '@/utils/longWork';
import { memoize } from '@/utils/memoize';

import { MIDNIGHT, hasClockTime, timeKeyOf } from './clockTimes';
import { countReader } from './countCells';
import { dateReader, type Stamp } from './dateCells';
import { dayGatherer } from './gatherDays';
import { layoutOf, type Layout } from './layout';
import { splitRows } from './rows';
import { countCellsOf } from './stepColumns';
import { shiftDate } from '../time/calendar';

export interface TextFile {
  name: string;
  text: string;
}

/** Such as "<begin>", with which Privacy Friendly Pedometer starts. */
const NO_START = /^[<a-z >-]*$/i;

const justBefore = ({ date, time }: Stamp): Stamp =>
  time === MIDNIGHT
    ? { date: shiftDate(date, -1), time: '24:00' }
    : { date, time: time && `${time}<` };

function* readTable(layout: Layout, time: LocalTime, answers: Answers): LongWork<FileReading> {
  const { table, steps, dates, ends, times, devices } = layout;
  const datedBy = (row: Row) => (ends && NO_START.test(dates.cellIn(row)) ? ends : dates);
  const dateCells = table.rows.map((row) => datedBy(row).cellIn(row));
  const stampAt = yield* asPart(0, 0.4, dateReader(dateCells, time, layout.midnights, answers));
  if (!stampAt.ok) return stampAt.problem;

  const countCells = countCellsOf(table, steps);
  const countIn = countReader(countCells, Boolean(times) || dates.sample.some(hasClockTime));
  const timeIn = memoize(timeKeyOf);
  const days = dayGatherer();
  const gathering = forEachInSlices(table.rows, (row, place) => {
    let stamp = stampAt.value(place);
    if (stamp && datedBy(row) === ends) stamp = justBefore(stamp);
    if (stamp && times) stamp.time += timeIn(times.cellIn(row));
    const device = devices?.cellIn(row) ?? '';
    days.take({ row: row.number, stamp, device, steps: countIn(countCells[place] ?? '') });
  });
  yield* asPart(0.4, 1, gathering);

  for (const { rows } of layout.otherTables) {
    if (rows[0]) days.leaveOut('otherSection', rows[0].number, rows.length);
  }
  return days.finish(answers, WORDS.reported.test(steps.words));
}

/** Finds the daily steps in any app's CSV, or says what it would have to know, or why it cannot. */
export function* readDaysFile(
  file: TextFile,
  time: LocalTime,
  answers: Answers = {},
): LongWork<FileReading> {
  const rows = yield* asPart(0, 0.4, splitRows(file.text));
  if (!rows.ok) return { kind: 'refused', ...rows.problem };
  const layout = layoutOf(rows.value, file.name, answers.stepColumn);
  if (!layout.ok) return layout.problem;
  return yield* asPart(0.45, 1, readTable(layout.value, time, answers));
}

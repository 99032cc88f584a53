import { WORDS } from '@/config/importWords';
import { highest } from '@/utils/highest';

import { hasClockTime } from './clockTimes';
import { joinedColumn, labelledAs, mostly, type Column } from './columns';
import { isDate } from './dateCells';
import { instantIn, spreadsheetDayIn } from './numberedDates';
import type { Table } from './tables';
import { fullYear } from './writtenDates';

export function holdsDates(column: Column) {
  const { words, sample, index, label } = column;
  const isNamed =
    [WORDS.date, WORDS.timeOfDay, WORDS.end].some((name) => name.test(words)) &&
    !WORDS.steps.test(words);
  if (isNamed ? sample.some(isDate) : mostly(column, isDate)) return true;
  return (isNamed || (index === 0 && !label)) && mostly(column, spreadsheetDayIn);
}

/** How likely a column is to say when a row's steps began. */
const rankAsStart = ({ words }: Column) =>
  2 * Number(WORDS.date.test(words)) +
  Number(WORDS.time.test(words)) -
  4 * Number(WORDS.end.test(words)) -
  8 * Number(WORDS.written.test(words) || WORDS.otherMeasure.test(words));

function yearMonthAndDay(table: Table, columns: readonly Column[]) {
  const [year, month, day] = [WORDS.year, WORDS.month, WORDS.day].map((label) =>
    labelledAs(columns, label),
  );
  if (!year || !month || !day) return [];
  return joinedColumn(day, table, (row) =>
    [fullYear(year.cellIn(row)), month.cellIn(row), day.cellIn(row)].join('-'),
  );
}

/** The column that dates each row, and the one that says when it ended. They can be one. */
export function dateColumnsOf(table: Table, columns: readonly Column[]) {
  const dated = columns.concat(yearMonthAndDay(table, columns)).filter(holdsDates);
  return { dates: highest(dated, rankAsStart), ends: labelledAs(dated, WORDS.end) };
}

function holdsTimes(column: Column) {
  const { words } = column;
  if (WORDS.timeOfDay.test(words)) return true;
  if ([WORDS.written, WORDS.otherMeasure, WORDS.timeSpent].some((other) => other.test(words)))
    return false;
  return mostly(column, hasClockTime) || (WORDS.time.test(words) && mostly(column, instantIn));
}

/** Where a file keeps the time of day apart from its `dates`. */
export function timeColumnOf(table: Table, columns: readonly Column[], dates?: Column) {
  const areTimed = dates?.sample.some((cell) => hasClockTime(cell) || instantIn(cell));
  const minutes = labelledAs(columns, WORDS.minute);
  const hours = labelledAs(columns, WORDS.hour);
  if (hours && minutes)
    return joinedColumn(hours, table, (row) => `${hours.cellIn(row)}:${minutes.cellIn(row)}`);
  const others = columns.filter(
    (column) => column !== dates && !(areTimed && WORDS.end.test(column.words)),
  );
  return highest(others.filter(holdsTimes), rankAsStart);
}

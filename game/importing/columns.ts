import { WORDS } from '@/config/importWords';
import type { Row } from '@/types/importing';
import { highest } from '@/utils/highest';
import { indices } from '@/utils/numbers';

import { numberIn } from './countCells';
import { isDate } from './dateCells';
import { spreadsheetDayIn } from './numberedDates';
import type { Table } from './tables';
import { wordsOf } from './words';

export interface Column {
  index: number;
  label: string;
  words: string;
  /** Cells that hold anything, from all over the table. */
  sample: string[];
}

const SAMPLE_ROWS = 60;
const MOST_COLUMNS = 300;
const CLOCK_TIME = /^\d\d?:\d\d/;

export function columnsOf({ header, rows }: Table): Column[] {
  const count = Math.min(rows.length, SAMPLE_ROWS);
  const sampled = indices(count).map(
    (place) => rows[Math.floor((place * rows.length) / count)]?.cells ?? [],
  );
  const width = Math.max(header.length, ...sampled.map((cells) => cells.length));
  return indices(Math.min(width, MOST_COLUMNS)).map((index) => ({
    index,
    label: header[index] ?? '',
    words: wordsOf(header[index] ?? ''),
    sample: sampled.flatMap((cells) => cells[index] || []),
  }));
}

const mostly = ({ sample }: Column, fits: (cell: string) => unknown) =>
  sample.length > 0 && sample.filter((cell) => fits(cell)).length * 2 >= sample.length;

function holdsDates(column: Column) {
  const isNamed = WORDS.date.test(column.words) && !WORDS.steps.test(column.words);
  if (isNamed ? column.sample.some(isDate) : mostly(column, isDate)) return true;
  return (isNamed || (column.index === 0 && !column.label)) && mostly(column, spreadsheetDayIn);
}

export const dateColumnOf = (columns: readonly Column[]) =>
  highest(
    columns.filter(holdsDates),
    ({ words }) => Number(WORDS.date.test(words)) - 2 * Number(WORDS.otherDate.test(words)),
  );

/** Where a file keeps the time of day apart from the date. */
export const timeColumnOf = (columns: readonly Column[]) =>
  columns.find((column) =>
    column.words
      ? WORDS.timeOfDay.test(column.words)
      : mostly(column, (cell) => CLOCK_TIME.test(cell)),
  );

export interface StepColumns {
  candidates: Column[];
  /** Whether one of them surely holds steps. */
  isSure: boolean;
}

/** `context` is the file's name and the table's title, which count where no label names steps. */
export function stepColumnsOf(columns: readonly Column[], context: string): StepColumns {
  const open = columns.filter(
    ({ words }) => !WORDS.otherMeasure.test(words) && !WORDS.timeOfDay.test(words),
  );
  const whole = open.filter(({ words }) => WORDS.allSteps.test(words));
  if (whole.length > 0) return { candidates: whole, isSure: true };

  const counts = open.filter(
    (column) => mostly(column, (cell) => Number.isInteger(numberIn(cell))) && !holdsDates(column),
  );
  const named = counts.filter(({ words }) => WORDS.steps.test(words));
  if (named.length > 0) return { candidates: named, isSure: true };

  const saysSteps = WORDS.steps.test(context);
  if (!saysSteps && WORDS.otherMeasure.test(context)) return { candidates: [], isSure: false };
  const likely = counts.filter(
    ({ words }) =>
      WORDS.count.test(words) || (saysSteps && (counts.length === 1 || WORDS.value.test(words))),
  );
  // A column without a label beside labelled ones is more likely to number the rows.
  const isSure = likely.length === 1 && (counts.length === 1 || likely[0]?.label !== '');
  return { candidates: isSure ? likely : counts, isSure };
}

export const cellsOf = (rows: readonly Row[], { index }: Column) =>
  rows.map((row) => row.cells[index] ?? '');

/** A count typed as 6,543 without quotes falls into two cells, and makes its row too wide. */
export function countCellsOf({ header, rows }: Table, column: Column) {
  const cells = cellsOf(rows, column);
  if (header.length === 0) return cells;
  const isLast = column.index === header.length - 1;
  if (!isLast && cells.some((cell) => /^\d{4}/.test(cell))) return cells;
  return rows.map((row, place) => {
    const pair = row.cells.slice(column.index, column.index + 2).join();
    const isCut = row.cells.length > header.length && /^[1-9]\d{0,2},\d{3}$/.test(pair);
    return isCut ? pair : (cells[place] ?? '');
  });
}

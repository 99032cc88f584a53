import { WORDS } from '@/config/importWords';

import { mostly, type Column } from './columns';
import { numberIn } from './countCells';
import { holdsDates } from './dateColumns';
import type { Table } from './tables';
import { wordsOf } from './words';

export interface StepColumns {
  candidates: Column[];
  /** Whether one of them surely holds steps. */
  isSure: boolean;
}

export const NO_STEP_COLUMNS: StepColumns = { candidates: [], isSure: false };

const REMARK = /[([,:/–].*| - .*/;
const NOT_COUNTS = [WORDS.otherMeasure, WORDS.timeOfDay, WORDS.year, WORDS.month, WORDS.day];

const withoutRemark = ({ label }: Column) => wordsOf(label.replace(REMARK, ''));

/** "Steps (goal 10000)" holds steps, whereas "Steps (goal)" may hold the goal. */
function withoutStatedGoal(column: Column): Column {
  const remark = REMARK.exec(column.label)?.[0] ?? '';
  const statesGoal = WORDS.goal.test(wordsOf(remark)) && /\d/.test(remark);
  return statesGoal ? { ...column, words: withoutRemark(column) } : column;
}

const numbersIn = ({ sample }: Column) => sample.flatMap((cell) => numberIn(cell) ?? []);

/** "Total steps" can be all of one day's, or those of all days so far. */
function mayRunOn(column: Column, others: readonly Column[]) {
  if (!WORDS.total.test(column.words)) return false;
  const totals = numbersIn(column);
  const changes = totals.slice(1).map((total, place) => total - (totals[place] ?? 0));
  if (changes.every((change) => change >= 0)) return true;
  const isTelling = changes.length > 1 || others.flatMap(numbersIn).includes(-(changes[0] ?? 0));
  return isTelling && changes.every((change) => change <= 0);
}

/** `context` is the file's name and the table's title, which count where no label names steps. */
export function stepColumnsOf(columns: readonly Column[], context: string): StepColumns {
  const open = columns
    .map(withoutStatedGoal)
    .filter(({ words }) => !NOT_COUNTS.some((label) => label.test(words)));
  const whole = open.filter(({ words }) => WORDS.allSteps.test(words));
  if (whole.length > 0 && !whole.some((column) => mayRunOn(column, open)))
    return { candidates: whole, isSure: true };

  const figures = open.filter((column) => numbersIn(column).length > 0 && !holdsDates(column));
  const named = open.filter(
    (column) =>
      whole.includes(column) || (figures.includes(column) && WORDS.steps.test(column.words)),
  );
  if (named.length > 0) return { candidates: named, isSure: true };

  const counts = figures.filter((column) =>
    mostly(column, (cell) => Number.isInteger(numberIn(cell))),
  );
  const remarked = columns.filter((column) => WORDS.allSteps.test(withoutRemark(column)));
  if (remarked.length > 0) return { candidates: [...remarked, ...counts], isSure: false };

  const saysSteps = WORDS.steps.test(context);
  if (!saysSteps && WORDS.otherMeasure.test(context)) return NO_STEP_COLUMNS;
  const likely = counts.filter(
    ({ words }) =>
      WORDS.count.test(words) || (saysSteps && (counts.length === 1 || WORDS.value.test(words))),
  );
  // A column without a label beside labelled ones is more likely to number the rows.
  const isSure = likely.length === 1 && (counts.length === 1 || likely[0]?.label !== '');
  return { candidates: isSure ? likely : counts, isSure };
}

/** A count typed as 6,543 without quotes falls into two cells, and makes its row too wide. */
export function countCellsOf({ header, rows }: Table, column: Column) {
  const cells = rows.map(column.cellIn);
  if (header.length === 0) return cells;
  const isLast = column.index === header.length - 1;
  if (!isLast && cells.some((cell) => /^\d{4}/.test(cell))) return cells;
  return rows.map((row) => {
    const isTooWide = row.cells.length > header.length;
    const pair = isTooWide ? row.cells.slice(column.index, column.index + 2).join() : '';
    return pair && /^[1-9]\d{0,2},\d{3}(\.\d+)?$/.test(pair) ? pair : column.cellIn(row);
  });
}

import { WORDS } from '@/config/importWords';
import { groupBy } from '@/utils/groupBy';
import { memoize } from '@/utils/memoize';

import type { Table } from './tables';
import { wordsOf } from './words';

const STEPS_FIELD = /"steps" *: *"?([\d.]+)/;

/** Mi Fitness packs a row's figures into one cell, as JSON. */
const unpack = (cell: string) =>
  cell.startsWith('{') ? (STEPS_FIELD.exec(cell)?.[1] ?? '') : cell;

/** Where a column says what each row measures, the rows of steps are a table of their own. */
export function splitByMeasure(table: Table): Table[] {
  const labels = table.header.map(wordsOf);
  const column = labels.findIndex((words) => WORDS.measureName.test(words));
  if (column < 0 || labels.some((words) => WORDS.steps.test(words))) return [table];

  const namesSteps = memoize((cell: string) => WORDS.allSteps.test(wordsOf(cell)));
  const rows = groupBy(table.rows, ({ cells }) => namesSteps(cells[column] ?? ''));
  const ofSteps = rows
    .get(true)
    ?.map(({ number, cells }) => ({ number, cells: cells.map(unpack) }));
  if (!ofSteps) return [table];
  return [
    { ...table, title: wordsOf(ofSteps[0]?.cells[column] ?? ''), rows: ofSteps },
    { ...table, rows: rows.get(false) ?? [], isOtherMeasures: true },
  ];
}

import type { Row } from '@/types/importing';
import { indices } from '@/utils/numbers';

import type { Table } from './tables';
import { wordsOf } from './words';

export interface Column {
  index: number;
  label: string;
  words: string;
  /** Cells that hold anything, from all over the table. */
  sample: string[];
  cellIn: (row: Row) => string;
}

const SAMPLE_ROWS = 60;

/** Evenly spread but for a shift, without which every row of a file by the hour could be a midnight. */
function sampleOf(rows: readonly Row[]) {
  const count = Math.min(rows.length, SAMPLE_ROWS);
  const stride = rows.length / count;
  return indices(count).flatMap(
    (place) => rows[Math.floor(place * stride) + (place % Math.floor(stride))] ?? [],
  );
}

export function columnsOf({ header, rows }: Table): Column[] {
  const sampled = sampleOf(rows);
  const width = Math.max(header.length, ...sampled.map(({ cells }) => cells.length));
  return indices(width).map((index) => ({
    index,
    label: header[index] ?? '',
    words: wordsOf(header[index] ?? ''),
    sample: sampled.flatMap(({ cells }) => cells[index] || []),
    cellIn: ({ cells }) => cells[index] ?? '',
  }));
}

/** A column whose cells are put together from several. */
export const joinedColumn = (column: Column, { rows }: Table, cellIn: Column['cellIn']) => ({
  ...column,
  cellIn,
  sample: sampleOf(rows).map(cellIn),
});

export const labelledAs = (columns: readonly Column[], label: RegExp) =>
  columns.find(({ words }) => label.test(words));

export const mostly = ({ sample }: Column, fits: (cell: string) => unknown) =>
  sample.length > 0 && sample.filter((cell) => fits(cell)).length * 2 >= sample.length;

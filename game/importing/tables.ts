import { WORDS } from '@/config/importWords';
import type { Row } from '@/types/importing';
import { highest } from '@/utils/highest';

import { isDate } from './dateCells';
import { holdsValues } from './rows';
import { wordsOf } from './words';

export interface Table {
  /** Empty for a file with no header. */
  header: string[];
  /** The words that stand above it. */
  title: string;
  rows: Row[];
  /** Set where each row says that it measures something other than steps. */
  isOtherMeasures?: boolean;
}

/** How far above its values a header or a title is looked for. */
const HEADING_ROWS = 10;

const labelsIn = (row: Row) => row.cells.filter(Boolean);

const knownLabelsIn = (row: Row) =>
  labelsIn(row)
    .map(wordsOf)
    .filter((words) =>
      [WORDS.date, WORDS.time, WORDS.steps, WORDS.otherMeasure].some((known) => known.test(words)),
    );

/** Of the rows of words that stand above some values, the one that names their columns. */
function headerAmong(wordRows: readonly Row[], above: Table) {
  const candidates = wordRows
    .slice(-HEADING_ROWS)
    .filter((row) => row.cells.slice(1).some(Boolean));
  const header = highest(
    candidates.reverse(),
    (row) => labelsIn(row).length + 2 * knownLabelsIn(row).length,
  );
  const isAmongDays = above.rows.slice(0, HEADING_ROWS).some((row) => row.cells.some(isDate));
  if (!header || !isAmongDays || above.header.length + above.rows.length < 2) return header;
  // A remark between two days does not begin a new section.
  const isKnown = knownLabelsIn(header).length > 0 || header.cells[0] === above.header[0];
  const hasTitle = wordRows.some((row) => row.number < header.number && labelsIn(row).length === 1);
  return labelsIn(header).length > 1 && (isKnown || hasTitle) ? header : undefined;
}

/** A file's sections. Those under the same header, as when exports are pasted together, are one. */
export function tablesIn(rows: readonly Row[]): Table[] {
  let table: Table = { header: [], title: '', rows: [] };
  const tables = new Map([['', table]]);
  let wordRows: Row[] = [];

  rows.forEach((row, index) => {
    if (!holdsValues(row)) return wordRows.push(row);
    if (wordRows.length > 0) {
      const header = headerAmong(wordRows, table);
      if (header) {
        const key = header.cells.map(wordsOf).join().replace(/,+$/, '');
        table = tables.get(key) ?? { header: header.cells, title: '', rows: [] };
        tables.set(key, table);
      }
      if (table.rows.length === 0) {
        const above = rows.slice(Math.max(0, index - HEADING_ROWS), index);
        table.title = above
          .map((other) => (other === header ? '' : wordsOf(other.cells.join())))
          .join(' ');
      } else if (!header) {
        wordRows.forEach((remark) => table.rows.push(remark));
      }
      wordRows = [];
    }
    table.rows.push(row);
  });
  wordRows.forEach((remark) => table.rows.push(remark));
  return [...tables.values()];
}

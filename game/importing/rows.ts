import { parse } from 'papaparse';

import type { FileRefusal, Row } from '@/types/importing';
import { highest } from '@/utils/highest';
import { fail, succeed, type Result } from '@/utils/result';

import { numberIn } from './countCells';
import { isDate } from './dateCells';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 8000;
const SAMPLE_ROWS = 100;
const LATIN_WORDS = /^[ -/:-~]*$/;
const PADDING_BEFORE_QUOTE = /([,;|\t\n]) +"/g;
/** What spreadsheets put around a cell to keep it as text, and marks that cannot be seen. */
const WRAPPING = /^'|^="|"$|[\u200b-\u200f]/g;

const tidy = (cell: string) => cell && cell.replace(WRAPPING, '').trim();

export const isValue = (cell: string) =>
  !LATIN_WORDS.test(cell) && (isDate(cell) || numberIn(cell) !== undefined);

/** Titles and decimal commas mislead a count of separators, so count the rows that each makes sense of. */
function separatorOf(text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return highest(SEPARATORS, (delimiter) => {
    if (!sample.includes(delimiter)) return -1;
    const rows = parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROWS }).data;
    const values = rows.map((cells) => cells.map(tidy).filter(isValue));
    const datedRows = values.filter((cells) => cells.length > 1 && cells.some(isDate));
    return datedRows.length + values.flat().length / (rows.flat().filter(Boolean).length + 1);
  });
}

/** The rows that hold anything, up to so many. */
export function splitRows(file: string, most: number): Result<Row[], FileRefusal> {
  if (/\0|^%PDF/.test(file.slice(0, SAMPLE_LENGTH))) return fail({ cause: 'notText' });
  if (/^\s*([{<]|\[\s*[[{\]"])/.test(file.slice(0, SAMPLE_LENGTH)))
    return fail({ cause: 'notCsv' });

  const text = file
    .trimEnd()
    .replace(/\r+\n?/g, '\n')
    .replace(PADDING_BEFORE_QUOTE, '$1"');
  const rows: Row[] = [];
  let number = 0;
  let hasOpenQuote = false;
  parse<string[]>(text, {
    delimiter: separatorOf(text.trimStart()),
    newline: '\n',
    step({ data, errors }, parser) {
      number++;
      const cells = data.map(tidy);
      if (cells.some(Boolean)) rows.push({ number, cells });
      // An open quote swallows the rows after it, which would go missing unnoticed.
      hasOpenQuote = errors.length > 0;
      if (hasOpenQuote || rows.length === most) parser.abort();
    },
  });
  if (hasOpenQuote) return fail({ cause: 'openQuote', row: number });
  return rows.length > 0 ? succeed(rows) : fail({ cause: 'empty' });
}

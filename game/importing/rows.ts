import { parse, type ParseResult, type Parser } from 'papaparse';

import type { FileRefusal, Row } from '@/types/importing';
import { highest } from '@/utils/highest';
import type { LongWork } from '@/utils/longWork';
import { fail, succeed, type Result } from '@/utils/result';

import { numberIn } from './countCells';
import { isDate } from './dateCells';

/** More than a year of minutes, and few enough for a phone's memory. */
export const MOST_ROWS = 600_000;
const MOST_COLUMNS = 300;
const CHUNK_LENGTH = 50_000;

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 8000;
const SAMPLE_ROWS = 100;
const LATIN_WORDS = /^[ -/:-~]*$/;
const FIGURE = /^\d{1,13}([.,]\d+){0,2}$/;
const PADDING_BEFORE_QUOTE = /([,;|\t\n]) +"/g;
/** What spreadsheets put around a cell to keep it as text, and marks that cannot be seen. */
const WRAPPING = /^'|^="|"$|[\u200b-\u200f]/g;

const tidy = (cell: string) => cell && cell.replace(WRAPPING, '').trim();

const isValue = (cell: string) =>
  !LATIN_WORDS.test(cell) && (isDate(cell) || numberIn(cell) !== undefined);

const isFigure = (cell: string) => FIGURE.test(cell);

/** Nearly every row has a plain figure, which is far quicker to tell than a date. */
export const holdsValues = ({ cells }: Row) => cells.some(isFigure) || cells.some(isValue);

/** Anything may follow a time, so a row that is split in the wrong places can pass for a date. */
const isDateAlone = (cell: string) => isDate(cell) && !/[;|\t]/.test(cell);

/** Titles and decimal commas mislead a count of separators, so count the rows that each makes sense of. */
function separatorOf(text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return highest(SEPARATORS, (delimiter) => {
    if (!sample.includes(delimiter)) return -1;
    const rows = parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROWS }).data;
    const values = rows.map((cells) => cells.map(tidy).filter(isValue));
    const datedRows = values.filter((cells) => cells.length > 1 && cells.some(isDateAlone));
    return datedRows.length + values.flat().length / (rows.flat().filter(Boolean).length + 1);
  });
}

/** Parses each chunk only when it is asked for. */
function* chunksOf(text: string) {
  const ready: [ParseResult<string[]>, Parser][] = [];
  const config = {
    delimiter: separatorOf(text.trimStart()),
    newline: '\n' as const,
    chunkSize: CHUNK_LENGTH,
    chunk(chunk: ParseResult<string[]>, parser: Parser) {
      ready.push([chunk, parser]);
      parser.pause();
    },
  };
  parse(text, config);
  for (let next = ready.pop(); next; next = ready.pop()) {
    const [chunk, parser] = next;
    yield chunk;
    parser.resume();
  }
}

/** The rows that hold anything. */
export function* splitRows(file: string): LongWork<Result<Row[], FileRefusal>> {
  if (/\0|^%PDF/.test(file.slice(0, SAMPLE_LENGTH))) return fail({ cause: 'notText' });
  if (/^\s*([{<]|\[\s*[[{\]"])/.test(file.slice(0, SAMPLE_LENGTH)))
    return fail({ cause: 'notCsv' });

  const text = file
    .trimEnd()
    .replace(/\r+\n?/g, '\n')
    .replace(PADDING_BEFORE_QUOTE, '$1"');
  const rows: Row[] = [];
  let number = 0;
  for (const { data, errors, meta } of chunksOf(text)) {
    // An open quote swallows the rows after it, which would go missing unnoticed. A row that the
    // chunk's end has cut is parsed again with the next.
    const faulty = errors[0]?.row ?? data.length;
    if (faulty < data.length) return fail({ cause: 'openQuote', row: number + faulty + 1 });
    data.forEach((written) => {
      number++;
      const cells = written.slice(0, MOST_COLUMNS).map(tidy);
      if (cells.some(Boolean)) rows.push({ number, cells });
    });
    if (rows.length > MOST_ROWS) return fail({ cause: 'tooManyRows' });
    yield meta.cursor / text.length;
  }
  return rows.length > 0 ? succeed(rows) : fail({ cause: 'empty' });
}

import { WORDS } from '@/config/importWords';
import type { Answers, FileReading, FileRefusal, Row } from '@/types/importing';
import type { LocalTime } from '@/types/time';
import { highest } from '@/utils/highest';

import { columnsOf, dateColumnOf, stepColumnsOf, timeColumnOf, type Column } from './columns';
import { readCounts } from './countCells';
import { readDates } from './dateCells';
import { gatherDays } from './gatherDays';
import { roundingOf } from './numberedDates';
import { splitRows } from './rows';
import { tablesIn, type Table } from './tables';
import { wordsOf } from './words';

export interface TextFile {
  name: string;
  text: string;
}

const EXAMPLES = 3;

const refuse = (refusal: FileRefusal): FileReading => ({ kind: 'refused', ...refusal });

const cellsOf = (rows: readonly Row[], { index }: Column) =>
  rows.map((row) => row.cells[index] ?? '');

function layoutOf(table: Table, fileName: string) {
  const columns = columnsOf(table);
  const steps = stepColumnsOf(columns, `${wordsOf(fileName)} ${table.title}`);
  return { table, columns, dates: dateColumnOf(columns), times: timeColumnOf(columns), ...steps };
}

const askForColumn = (candidates: readonly Column[]): FileReading => ({
  kind: 'question',
  question: {
    about: 'stepColumn',
    choices: candidates.map(({ index, label, sample }) => ({
      column: index,
      label,
      examples: sample.slice(0, EXAMPLES),
    })),
  },
});

/** A count typed as 6,543 without quotes falls into two cells, and makes its row too wide. */
function countCellsOf({ header, rows }: Table, column: Column) {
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

/** Finds the daily steps in any app's CSV, or says what it would have to know, or why it cannot. */
export function readDaysFile(file: TextFile, time: LocalTime, answers: Answers = {}): FileReading {
  const split = splitRows(file.text);
  if (!split.ok) return refuse(split.problem);

  const layouts = tablesIn(split.value).map((table) => layoutOf(table, file.name));
  const dated = layouts.filter((layout) => layout.dates);
  const layout = highest(
    dated,
    ({ table, candidates, isSure }) =>
      Number(isSure) + Number(candidates.length > 0) + table.rows.length / split.value.length,
  );
  if (!layout?.dates) {
    const isTimed = layouts.some(({ times, isSure }) => times && isSure);
    const isByPeriod = layouts.some(({ columns }) =>
      columns.some(({ words }) => WORDS.period.test(words)),
    );
    return refuse({ cause: (isTimed && 'intervals') || (isByPeriod && 'periods') || 'noDates' });
  }

  const { table, columns, dates, times, candidates, isSure } = layout;
  if (candidates.length === 0) return refuse({ cause: 'notSteps' });
  if (WORDS.period.test(dates.words)) return refuse({ cause: 'periods' });
  const steps =
    isSure && candidates.length === 1
      ? candidates[0]
      : candidates.find(({ index }) => index === answers.stepColumn);
  if (!steps) return askForColumn(candidates);

  // Of tables that stand side by side, each has its own dates.
  const ownDates = columns.findLast(
    ({ index, label }) => index < steps.index && label && label === dates.label,
  );
  const dateCells = cellsOf(table.rows, ownDates ?? dates);
  if (roundingOf(dateCells) === 'ruinous') return refuse({ cause: 'roundedDates' });
  const stamps = readDates(dateCells, time, answers.dateOrder);
  if (!stamps.ok) return { kind: 'question', question: stamps.problem };

  const counts = readCounts(countCellsOf(table, steps));
  const entries = table.rows.map(({ number, cells }, place) => {
    const stamp = stamps.value[place];
    return {
      row: number,
      stamp:
        stamp && times && times !== dates ? { ...stamp, time: cells[times.index] ?? '' } : stamp,
      steps: counts[place],
    };
  });
  const sections = dated.filter((other) => other !== layout && other.table.header.length > 0);
  return gatherDays(
    entries,
    sections.flatMap((other) => other.table.rows),
  );
}

import { WORDS } from '@/config/importWords';
import type { Answers, FileReading, FileRefusal, Row } from '@/types/importing';
import type { LocalTime } from '@/types/time';
import { highest } from '@/utils/highest';

import {
  cellsOf,
  columnsOf,
  countCellsOf,
  dateColumnOf,
  stepColumnsOf,
  timeColumnOf,
  type Column,
} from './columns';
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
/** Enough to tell that a file is of the wrong kind, without the wait for a year of its minutes. */
const OPENING_ROWS = 30_000;

const refuse = (refusal: FileRefusal): FileReading => ({ kind: 'refused', ...refusal });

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

function readRows(
  rows: readonly Row[],
  fileName: string,
  time: LocalTime,
  answers: Answers,
): FileReading {
  const layouts = tablesIn(rows).map((table) => layoutOf(table, fileName));
  const dated = layouts.filter((layout) => layout.dates);
  const layout = highest(
    dated,
    ({ table, candidates, isSure }) =>
      Number(isSure) + Number(candidates.length > 0) + table.rows.length / rows.length,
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

/** Finds the daily steps in any app's CSV, or says what it would have to know, or why it cannot. */
export function readDaysFile(file: TextFile, time: LocalTime, answers: Answers = {}): FileReading {
  const read = (split: ReturnType<typeof splitRows>) =>
    split.ok ? readRows(split.value, file.name, time, answers) : refuse(split.problem);
  const opening = splitRows(file.text, OPENING_ROWS);
  const reading = read(opening);
  const isWhole = !opening.ok || opening.value.length < OPENING_ROWS;
  const isWrongKind = reading.kind === 'refused' && reading.cause !== 'noSteps';
  return isWhole || isWrongKind ? reading : read(splitRows(file.text));
}

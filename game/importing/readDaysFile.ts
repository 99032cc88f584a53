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
const GLANCE_ROWS = 200;
/** Room for decades of weight and food above the section with the steps. */
const OTHER_SECTIONS_ROWS = 30_000;

const refuse = (refusal: FileRefusal): FileReading => ({ kind: 'refused', ...refusal });

function layoutOf(table: Table, fileName: string) {
  const columns = columnsOf(table);
  const dates = dateColumnOf(columns);
  // A title with a comma in it passes for a header, and its first half then stands over the dates.
  const steps = stepColumnsOf(columns, [wordsOf(fileName), table.title, dates?.words].join(' '));
  return { table, columns, dates, times: timeColumnOf(columns), ...steps };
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
  function readFirst(most: number) {
    const split = splitRows(file.text, most);
    const reading = split.ok
      ? readRows(split.value, file.name, time, answers)
      : refuse(split.problem);
    const isWrongKind = reading.kind === 'refused' && reading.cause !== 'noSteps';
    return { reading, isWrongKind, isWhole: !split.ok || split.value.length < most };
  }

  // A year of minutes would take many seconds to read, so a wrong file is told by its opening.
  const glance = readFirst(GLANCE_ROWS);
  const look = glance.isWrongKind && !glance.isWhole ? readFirst(OTHER_SECTIONS_ROWS) : glance;
  return (look.isWhole || look.isWrongKind ? look : readFirst(Infinity)).reading;
}

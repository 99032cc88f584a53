import { WORDS } from '@/config/importWords';
import type { FileReading, FileRefusal, Row } from '@/types/importing';
import { highest } from '@/utils/highest';
import { fail, succeed, type Result } from '@/utils/result';

import { columnsOf, labelledAs, type Column } from './columns';
import { dateColumnsOf, timeColumnOf } from './dateColumns';
import { splitByMeasure } from './measures';
import type { Midnights } from './numberedDates';
import { NO_STEP_COLUMNS, stepColumnsOf } from './stepColumns';
import { tablesIn, type Table } from './tables';
import { wordsOf } from './words';

/** Where in a file the steps are, and what tells its rows apart. */
export interface Layout {
  table: Table;
  steps: Column;
  dates: Column;
  ends?: Column;
  times?: Column;
  devices?: Column;
  midnights: Midnights;
  otherTables: Table[];
}

const EXAMPLES = 3;

const refuse = (refusal: FileRefusal) => fail<FileReading>({ kind: 'refused', ...refusal });

const askForColumn = (candidates: readonly Column[]) =>
  fail<FileReading>({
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

function survey(table: Table, fileName: string) {
  const columns = columnsOf(table);
  const { dates, ends } = dateColumnsOf(table, columns);
  // A title with a comma in it passes for a header, and its first half then stands over the dates.
  const context = [wordsOf(fileName), table.title, dates?.words].join(' ');
  const steps = table.isOtherMeasures ? NO_STEP_COLUMNS : stepColumnsOf(columns, context);
  return { table, columns, dates, ends, ...steps };
}

/** Stepsy and j4velin's Pedometer write no header. */
function midnightsOf(columns: readonly Column[], dates: Column): Midnights {
  if (!dates.label) return 'anywhere';
  return labelledAs(columns, WORDS.ofUtcApps) ? 'inUtc' : 'unknown';
}

/** Fails with the question or the refusal that the walker is to see. */
export function layoutOf(
  rows: readonly Row[],
  fileName: string,
  stepColumn?: number,
): Result<Layout, FileReading> {
  const sections = tablesIn(rows)
    .flatMap(splitByMeasure)
    .map((table) => survey(table, fileName));
  const dated = sections.filter((section) => section.dates);
  const best = highest(
    dated,
    ({ table, candidates, isSure }) =>
      Number(isSure) + Number(candidates.length > 0) + table.rows.length / rows.length,
  );
  if (!best?.dates) {
    const isByPeriod = sections.some(
      ({ columns }) => labelledAs(columns, WORDS.period) && !labelledAs(columns, WORDS.day),
    );
    return refuse({ cause: isByPeriod ? 'periods' : 'noDates' });
  }

  const { table, columns, ends, candidates, isSure } = best;
  if (candidates.length === 0) return refuse({ cause: 'notSteps' });
  if (WORDS.period.test(best.dates.words)) return refuse({ cause: 'periods' });
  const steps =
    isSure && candidates.length === 1
      ? candidates[0]
      : candidates.find(({ index }) => index === stepColumn);
  if (!steps) return askForColumn(candidates);

  // Of tables that stand side by side, each has its own dates.
  const namesakes = columns.filter(({ label }) => label && label === best.dates?.label);
  const dates = namesakes.slice(1).findLast(({ index }) => index < steps.index) ?? best.dates;
  return succeed({
    table,
    steps,
    dates,
    ends,
    times: timeColumnOf(table, columns, dates),
    devices: labelledAs(columns, WORDS.device),
    midnights: midnightsOf(columns, dates),
    otherTables: dated
      .map((section) => section.table)
      .filter((other) => other !== table && other.header.length > 0),
  });
}

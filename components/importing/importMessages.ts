import { t } from '@lingui/core/macro';

import type { ImportPlan } from '@/game/importing/planImport';
import { HEALTH_NAMES, HOW_TO_ALLOW, describeHealthOutcome } from '@/hooks/counting/healthWords';
import type { Health } from '@/services/health/Health';
import { LARGEST_IMPORT_MB, type ImportRefusal, type ImportStage } from '@/stores/imports';
import type { LeftOutRows, RowFault } from '@/types/importing';
import { formatCount } from '@/utils/format';

const REFUSALS: Record<Exclude<ImportRefusal['cause'], 'openQuote' | `health${string}`>, string> = {
  tooLarge: `That file is too large: an import is at most ${LARGEST_IMPORT_MB} MB. Look for the export with one row for each day.`,
  empty: 'That file is empty.',
  notText:
    'That file is not CSV text. If it is a ZIP, unpack it first. If it is a spreadsheet or UTF-16 text, save it as “CSV UTF-8”.',
  notCsv:
    'That file is JSON or XML, not a CSV of daily steps. For a Cairnstep backup, use Restore.',
  noDates:
    'That file has no column of dates. Each row needs a date, with its year, and that day’s steps.',
  roundedDates:
    'A spreadsheet has rounded that file’s dates to numbers like 1.71E+12. Use the file as the app exported it.',
  notSteps: 'That file has dates but no column of steps. It seems to hold something else.',
  noSteps: 'That file has no day with any steps.',
  intervals:
    'That file holds timed intervals, such as minutes or hours. Look for the export with one total for each day.',
  periods:
    'That file holds weekly or monthly totals. Export it by day, a shorter stretch at a time if need be.',
  fileFailed: 'The phone couldn’t open that file. Try again.',
  storageUnread: 'Your history on this phone has to be read first. Home says what is wrong.',
  tooMuch: 'Those days are more than this phone can store. Nothing was changed.',
  unsaved:
    'The phone couldn’t save those days, so nothing was changed. Check its free space and try again.',
};

export function describeRefusal(refusal: ImportRefusal, kind: Health['kind']) {
  const { cause } = refusal;
  const health = HEALTH_NAMES[kind];
  if (cause === 'healthFailed') return describeHealthOutcome('failed', kind);
  if (cause === 'healthRefused') return describeHealthOutcome('refused', kind);
  if (cause === 'healthEmpty')
    return [t`${health} gave no steps from before your first day.`, HOW_TO_ALLOW[kind]].join(' ');
  return cause === 'openQuote'
    ? `Row ${refusal.row} of that file opens a quotation mark and doesn’t close it. Mend that row, or export the file again.`
    : REFUSALS[cause];
}

const ROW_FAULTS: Record<RowFault, (firstRow: number) => string> = {
  noSteps: () => 'no steps',
  repeated: () => 'a repeated date, which keeps its largest count',
  badDate: (row) => `no date that can be read (see row ${row})`,
  badCount: (row) => `not a possible step count (see row ${row})`,
  otherSection: () => 'in another section of the file',
};

export const describeLeftOut = ({ why, count, firstRow }: LeftOutRows) =>
  `${formatCount(count, 'row')} left out: ${ROW_FAULTS[why](firstRow)}.`;

export const describePassedOver = ({ counted, imported, notOver }: ImportPlan) =>
  Object.entries({
    'already counted here': counted,
    'already in your earlier history': imported,
    'today or later': notOver,
  })
    .filter(([, count]) => count > 0)
    .map(([why, count]) => `${formatCount(count, 'day')} left out: ${why}.`);

export const describeSuccess = (stage: ImportStage) =>
  stage.kind === 'added' && `${formatCount(stage.days, 'day')} added to your calendar, in Stats.`;

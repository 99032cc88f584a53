import { msg, plural, t } from '@lingui/core/macro';

import type { ImportPlan } from '@/game/importing/planImport';
import { MOST_ROWS } from '@/game/importing/rows';
import { HEALTH_NAMES, HOW_TO_ALLOW, describeHealthOutcome } from '@/hooks/counting/healthWords';
import type { Health } from '@/services/health/Health';
import { LARGEST_IMPORT_MB, type ImportRefusal, type ImportStage } from '@/stores/imports';
import type { LeftOutRows } from '@/types/importing';
import { formatNumber, joinSentences } from '@/utils/format';
import { translated } from '@/utils/translated';

const REFUSALS = translated({
  empty: msg`That file is empty.`,
  notText: msg`That file is not CSV text. If it is a ZIP, unpack it first. If it is a spreadsheet or UTF-16 text, save it as “CSV UTF-8”.`,
  notCsv: msg`That file is JSON or XML, not a CSV of daily steps. For a Cairnstep backup, use Restore.`,
  noDates: msg`That file has no column of dates. Each row needs a date, with its year, and that day’s steps.`,
  roundedDates: msg`A spreadsheet has rounded that file’s dates to numbers like 1.71E+12. Use the file as the app exported it.`,
  notSteps: msg`That file has dates but no column of steps. It seems to hold something else.`,
  noSteps: msg`That file has no day with any steps.`,
  periods: msg`That file holds weekly or monthly totals. Export it by day, a shorter stretch at a time if need be.`,
  runningTotal: msg`Those steps are a running total over many days. Each row needs that day’s own steps.`,
  fileFailed: msg`The phone couldn’t open that file. Try again.`,
  storageUnread: msg`Your history on this phone has to be read first. Home says what is wrong.`,
  tooMuch: msg`Those days are more than this phone can store. Nothing was changed.`,
  unsaved: msg`The phone couldn’t save those days, so nothing was changed. Check its free space and try again.`,
});

export function describeRefusal(refusal: ImportRefusal, kind: Health['kind']) {
  const health = HEALTH_NAMES[kind];
  const megabytes = formatNumber(LARGEST_IMPORT_MB);
  const mostRows = formatNumber(MOST_ROWS);
  const row = 'row' in refusal ? refusal.row : 0;
  switch (refusal.cause) {
    case 'healthFailed':
      return describeHealthOutcome('failed', kind);
    case 'healthRefused':
      return describeHealthOutcome('refused', kind);
    case 'healthEmpty':
      return joinSentences([
        t`${health} gave no steps from before your first day.`,
        HOW_TO_ALLOW[kind],
      ]);
    case 'tooLarge':
      return t`That file is too large: an import is at most ${megabytes} MB. Look for the export with one row for each day.`;
    case 'tooManyRows':
      return t({
        message: `That file is too long: an import is at most ${mostRows} rows. Look for the export with one row for each day.`,
        comment: 'The number is in the hundreds of thousands.',
      });
    case 'openQuote':
      return t`Row ${row} of that file opens a quotation mark and doesn’t close it. Mend that row, or export the file again.`;
    case 'badCounts':
      return t`That file has no day with a possible step count (see row ${row}).`;
    default:
      return REFUSALS[refusal.cause];
  }
}

export function describeLeftOut({ why, count: rows, firstRow }: LeftOutRows) {
  const count = formatNumber(rows);
  switch (why) {
    case 'noSteps':
      return plural(rows, {
        one: `${count} row left out: no steps.`,
        other: `${count} rows left out: no steps.`,
      });
    case 'repeated':
      return plural(rows, {
        one: `${count} row left out: a repeated date or time, which keeps its largest count.`,
        other: `${count} rows left out: a repeated date or time, which keeps its largest count.`,
      });
    case 'badDate':
      return plural(rows, {
        one: `${count} row left out: no date that can be read (see row ${firstRow}).`,
        other: `${count} rows left out: no date that can be read (see row ${firstRow}).`,
      });
    case 'badCount':
      return plural(rows, {
        one: `${count} row left out: not a possible step count (see row ${firstRow}).`,
        other: `${count} rows left out: not a possible step count (see row ${firstRow}).`,
      });
    case 'otherSection':
      return plural(rows, {
        one: `${count} row left out: in another section of the file.`,
        other: `${count} rows left out: in another section of the file.`,
      });
  }
}

type Fate = keyof ImportPlan | 'wasAdded' | 'wasRaised';

function describeDays(fate: Fate, days: number) {
  if (days === 0) return undefined;
  const count = formatNumber(days);
  switch (fate) {
    case 'added':
      return plural(days, {
        one: `${count} day will be added.`,
        other: `${count} days will be added.`,
      });
    case 'raised':
      return plural(days, {
        one: `${count} day will be raised to a larger count.`,
        other: `${count} days will be raised to a larger count.`,
      });
    case 'counted':
      return plural(days, {
        one: `${count} day left out: already counted here.`,
        other: `${count} days left out: already counted here.`,
      });
    case 'imported':
      return plural(days, {
        one: `${count} day left out: already in your earlier history.`,
        other: `${count} days left out: already in your earlier history.`,
      });
    case 'notOver':
      return plural(days, {
        one: `${count} day left out: today or later.`,
        other: `${count} days left out: today or later.`,
      });
    case 'wasAdded':
      return plural(days, {
        one: `${count} day added to your calendar, in Stats.`,
        other: `${count} days added to your calendar, in Stats.`,
      });
    case 'wasRaised':
      return plural(days, {
        one: `${count} day raised to a larger count.`,
        other: `${count} days raised to a larger count.`,
      });
  }
}

export const describeChanges = ({ added, raised }: ImportPlan) =>
  joinSentences([describeDays('added', added), describeDays('raised', raised)]) ||
  t`There is nothing new to add.`;

export const describePassedOver = (plan: ImportPlan) =>
  (['counted', 'imported', 'notOver'] as const).flatMap(
    (why) => describeDays(why, plan[why]) ?? [],
  );

export const describeSuccess = (stage: ImportStage) =>
  stage.kind === 'added' &&
  joinSentences([describeDays('wasAdded', stage.days), describeDays('wasRaised', stage.raised)]);

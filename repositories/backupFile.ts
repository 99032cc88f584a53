import * as v from 'valibot';

import { daysOf } from '@/game/backup/makeBackup';
import type { Backup } from '@/types/backup';
import type { ClosedDay } from '@/types/day';
import { fail, succeed, type Result } from '@/utils/result';

import { AWARD_SCHEMAS, awardRows, awardsFrom } from './awards';
import { FORMAT, parseJson } from './collection';
import { duelSchema } from './duels';
import { minutesSchema, packMinutes } from './minuteRuns';
import { progressSchema } from './progress';
import { dayFigures, instant, profileSchema } from './schemas';

const APP = 'cairnstep';
const MOST_STEPS_IN_A_DAY = 100_000_000;

const headerSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const daySchema = v.pipe(
  v.object({ ...dayFigures, savedByStreakSaver: v.boolean(), start: instant, end: instant }),
  v.check(
    ({ steps, xpEarned, start, end }) =>
      steps <= MOST_STEPS_IN_A_DAY && steps <= xpEarned && xpEarned <= 2 * steps && start <= end,
  ),
  v.transform((day): ClosedDay => ({ ...day, carriedSteps: day.steps, minutesPending: false })),
);

const backupSchema = v.object({
  format: v.literal(FORMAT),
  savedAt: instant,
  countingSince: instant,
  profile: profileSchema,
  progress: progressSchema,
  challenges: v.array(AWARD_SCHEMAS.completions),
  badges: v.array(AWARD_SCHEMAS.badges),
  duels: v.array(duelSchema),
  days: v.array(daySchema),
  lastDayMinutes: minutesSchema,
});

export function writeBackupFile(backup: Backup): string {
  const { savedAt, countingSince, profile, progress, duels } = backup;
  const file: v.InferInput<typeof backupSchema> = {
    format: FORMAT,
    savedAt,
    countingSince,
    profile,
    progress,
    challenges: awardRows(backup.completions),
    badges: awardRows(backup.badges),
    duels,
    days: daysOf(backup).map(({ carriedSteps, minutesPending, ...day }) => day),
    lastDayMinutes: packMinutes(backup.lastDayMinutes),
  };
  return JSON.stringify({ app: APP, ...file });
}

export type FileProblem = 'foreign' | 'damaged' | 'newer';

export function readBackupFile(text: string): Result<Backup, FileProblem> {
  // Trimming also removes the byte-order mark that some editors add.
  const json = parseJson(text.trim());
  if (json === undefined) return fail(/^\s*(\{|$)/.test(text) ? 'damaged' : 'foreign');
  if (!v.is(headerSchema, json)) return fail('foreign');
  if (typeof json.format === 'number' && json.format > FORMAT) return fail('newer');

  const file = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!file.success) return fail('damaged');
  const { format, days, challenges, badges, ...rest } = file.output;
  const isInOrder = days.every((day, index) => day.date > (days[index - 1]?.date ?? ''));
  const lastDay = days.pop();
  if (!isInOrder || !lastDay) return fail('damaged');
  return succeed({
    ...rest,
    days,
    lastDay,
    completions: awardsFrom(challenges),
    badges: awardsFrom(badges),
  });
}

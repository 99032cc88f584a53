import * as v from 'valibot';

import { totalOf } from '@/game/days/count';
import { NO_HOURS, settingsOf } from '@/game/days/day';
import type { Backup } from '@/types/backup';
import { EXCUSES, type Day } from '@/types/day';
import { fail, succeed, type Result } from '@/utils/result';

import { AWARD_SCHEMAS, awardRows, awardsFrom } from './awards';
import { dayFigures, dayFrom, flag } from './dayFigures';
import { diarySchema } from './diary';
import { duelSchema } from './duels';
import { FORMAT, parseJson } from './envelope';
import { completeFormat1 } from './format1/backup';
import { completeFormat2 } from './format2/backup';
import { packedHours } from './looseDay';
import { packHours } from './packedDays';
import { progressSchema } from './progress';
import { count, daySettings, hour, instant, profileSchema, shortList } from './schemas';
import { packTimeline, savedTimelineSchema } from './timeline';

const APP = 'cairnstep';
const MOST_STEPS_IN_A_DAY = 100_000_000;
/** Several times what a lifetime needs. Millions would fill the memory as they were parsed. */
const MOST_LISTS_AND_OBJECTS = 150_000;

const headerSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const correction = v.object({ hour, steps: count, activeMinutes: count, madeAt: instant });

const daySchema = v.pipe(
  v.object({
    ...dayFigures,
    startingGoal: v.optional(daySettings.dailyGoal),
    startingStrideCm: v.optional(daySettings.strideCm),
    excuse: v.optional(v.nullable(v.picklist(EXCUSES)), null),
    stepsGuessedAway: v.optional(count, 0),
    isEstimated: flag,
    hasForeignHours: flag,
    hasHealthSteps: flag,
    hours: v.optional(packedHours),
    boostHours: v.optional(shortList(hour)),
    corrections: v.optional(shortList(correction)),
  }),
  v.check(({ steps, xpEarned, hours = NO_HOURS }) => {
    const timed = totalOf(hours);
    const isXpSound = steps + timed.bonusXp <= xpEarned && xpEarned <= 2 * steps;
    return timed.steps <= steps && steps <= MOST_STEPS_IN_A_DAY && isXpSound;
  }),
  v.transform(({ hours = NO_HOURS, boostHours = [], corrections = [], ...day }) =>
    dayFrom(day, {
      ...day,
      startingGoal: day.startingGoal ?? day.dailyGoal,
      startingStrideCm: day.startingStrideCm ?? day.strideCm,
      hours,
      boostHours,
      corrections,
    }),
  ),
);

const backupSchema = v.object({
  format: v.picklist([1, 2, FORMAT]),
  savedAt: instant,
  countingSince: instant,
  profile: profileSchema,
  progress: progressSchema,
  challenges: v.array(AWARD_SCHEMAS.completions),
  badges: v.array(AWARD_SCHEMAS.badges),
  duels: v.array(duelSchema),
  days: v.pipe(v.array(daySchema), v.nonEmpty()),
  timeline: v.optional(savedTimelineSchema),
  diary: v.optional(diarySchema, { batches: [], removedAt: 0 }),
});

const unlessEmpty = <Item>(list: readonly Item[]) => (list.length > 0 ? [...list] : undefined);

// What is undefined stays out of the file.
const spellOut = (day: Day): v.InferInput<typeof daySchema> => ({
  date: day.date,
  steps: day.counted.steps,
  xpEarned: day.xpEarned,
  activeMinutes: day.counted.activeMinutes,
  goalMet: day.goalMet,
  savedByStreakSaver: day.savedByStreakSaver,
  ...settingsOf(day),
  startingGoal: day.startingGoal === day.dailyGoal ? undefined : day.startingGoal,
  startingStrideCm: day.startingStrideCm === day.strideCm ? undefined : day.startingStrideCm,
  excuse: day.excuse ?? undefined,
  stepsGuessedAway: day.stepsGuessedAway || undefined,
  isEstimated: day.isEstimated || undefined,
  hasForeignHours: day.hasForeignHours || undefined,
  hasHealthSteps: day.hasHealthSteps || undefined,
  hours: day.hours === NO_HOURS ? undefined : packHours(day.hours),
  boostHours: unlessEmpty(day.boostHours),
  corrections: unlessEmpty(day.corrections),
});

export function writeBackupFile({ completions, badges, days, ...rest }: Backup): string {
  const file: v.InferInput<typeof backupSchema> = {
    format: FORMAT,
    ...rest,
    timeline: packTimeline(rest.timeline),
    challenges: awardRows(completions),
    badges: awardRows(badges),
    days: days.map(spellOut),
  };
  return JSON.stringify({ app: APP, ...file });
}

function isOvergrown(text: string) {
  const opening = /[[{]/g;
  for (let found = 0; found <= MOST_LISTS_AND_OBJECTS; found++) {
    if (!opening.test(text)) return false;
  }
  return true;
}

export type FileProblem = 'foreign' | 'damaged' | 'newer';

/** `zone` is for format 1, which kept none. */
export function readBackupFile(text: string, zone: string): Result<Backup, FileProblem> {
  if (isOvergrown(text)) return fail('foreign');
  // Trimming also removes the byte-order mark that some editors add.
  const json = parseJson(text.trim());
  if (json === undefined) return fail(/^\s*(\{|$)/.test(text) ? 'damaged' : 'foreign');
  if (!v.is(headerSchema, json)) return fail('foreign');
  if (typeof json.format === 'number' && json.format > FORMAT) return fail('newer');

  const file = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!file.success) return fail('damaged');
  const { format, challenges, badges, timeline, ...rest } = file.output;
  const read = { ...rest, completions: awardsFrom(challenges), badges: awardsFrom(badges) };
  const completeOlder = format === 1 ? completeFormat1 : completeFormat2;
  const backup =
    format === FORMAT ? timeline && { ...read, timeline } : completeOlder(read, json, zone);
  const isInOrder = read.days.every((day, index, days) => day.date > (days[index - 1]?.date ?? ''));
  return backup && isInOrder ? succeed(backup) : fail('damaged');
}

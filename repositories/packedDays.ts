import { NO_COUNT } from '@/game/days/count';
import { NO_HOURS, blankDay, revise } from '@/game/days/day';
import { EXCUSES, type Count, type Day, type DayRecord } from '@/types/day';
import type { DateKey } from '@/types/time';

import { checksumOf } from './checksum';

/** In the order of their bits. */
const DAY_FLAGS = [
  'goalMet',
  'savedByStreakSaver',
  'hasHealthSteps',
  'isEstimated',
  'hasForeignHours',
] as const;

const numbersIn = (text: string | undefined) => (text ? text.split(':').map(Number) : []);

function packCount({ steps, activeMinutes, bonusXp }: Count) {
  if (bonusXp) return `${steps}:${activeMinutes}:${bonusXp}`;
  return activeMinutes ? `${steps}:${activeMinutes}` : `${steps || ''}`;
}

function unpackCount(text: string | undefined): Count {
  if (!text) return NO_COUNT;
  const [steps = 0, activeMinutes = 0, bonusXp = 0] = numbersIn(text);
  return { steps, bonusXp, activeMinutes };
}

export const packHours = (hours: readonly Count[]) => hours.map(packCount).join();
export const unpackHours = (text: string | undefined) =>
  text ? text.split(',').map(unpackCount) : NO_HOURS;

/** `flags:excuse:unreadSeconds:stepsGuessedAway`, without its trailing zeros. */
function packMarks(day: DayRecord) {
  const flags = DAY_FLAGS.reduce((bits, name, bit) => (day[name] ? bits | (1 << bit) : bits), 0);
  const excuse = day.excuse ? EXCUSES.indexOf(day.excuse) + 1 : 0;
  const marks = [flags, excuse, day.unreadSeconds, day.stepsGuessedAway];
  return marks.slice(0, Math.max(0, marks.findLastIndex(Boolean)) + 1).join(':');
}

function unpackMarks(text: string | undefined) {
  const [flags = 0, excuse = 0, unreadSeconds = 0, stepsGuessedAway = 0] = numbersIn(text);
  const marks: Partial<Day> = {
    excuse: EXCUSES[excuse - 1] ?? null,
    unreadSeconds,
    stepsGuessedAway,
  };
  DAY_FLAGS.forEach((name, bit) => (marks[name] = (flags & (1 << bit)) > 0));
  return marks;
}

const packSetting = (value: number, starting: number) =>
  starting === value ? value : `${value}:${starting}`;

export function packDay(day: DayRecord) {
  const { date, counted, dailyGoal, strideCm, weightKg, boostHours, corrections } = day;
  return [
    date,
    packCount(counted),
    packMarks(day),
    packSetting(dailyGoal, day.startingGoal),
    packSetting(strideCm, day.startingStrideCm),
    weightKg,
    boostHours.join(':'),
    ...corrections.map((each) =>
      [each.hour, each.steps, each.activeMinutes, each.madeAt].join(':'),
    ),
  ].join();
}

export function unpackDay(row: string, rest: Partial<Day> = { isClosed: true }): Day {
  const [date = '', counted, marks, goals, strides, weight, boostHours, ...corrections] =
    row.split(',');
  const [dailyGoal = 0, startingGoal = dailyGoal] = numbersIn(goals);
  const [strideCm = 0, startingStrideCm = strideCm] = numbersIn(strides);
  const settings = { dailyGoal, strideCm, weightKg: Number(weight) };
  return revise(blankDay(date, settings), {
    counted: unpackCount(counted),
    boostHours: numbersIn(boostHours),
    corrections: corrections
      .map(numbersIn)
      .map(([hour = 0, steps = 0, activeMinutes = 0, madeAt = 0]) => ({
        hour,
        steps,
        activeMinutes,
        madeAt,
      })),
    startingGoal,
    startingStrideCm,
    ...unpackMarks(marks),
    ...rest,
  });
}

// Each row begins with its date and ends in a check of its own, so damage costs only that row.
const CHECK_LENGTH = 3;
const CHECKED_ROW = /\d{4}-\d\d-\d\d,[\d,.:]*#\w{3}/g;
const checked = (row: string) => `${row}#${checksumOf(row).slice(-CHECK_LENGTH)}`;
const unchecked = (row: string) => row.slice(0, -CHECK_LENGTH - 1);

export const joinRows = (rows: readonly string[]) => rows.map(checked).join(';');
export const splitRows = (text: string) => (text ? text.split(';').map(unchecked) : []);

/** Every sound row in a damaged text, whatever surrounds it. */
export const salvageRows = (text: string) =>
  (text.match(CHECKED_ROW) ?? []).filter((row) => checked(unchecked(row)) === row).map(unchecked);

export const hoursRow = (day: Day) => `${day.date},${packHours(day.hours)}`;

export const hoursByDate = (rows: readonly string[]) =>
  new Map<DateKey, readonly Count[]>(
    rows.map((row) => [row.slice(0, 10), unpackHours(row.slice(11))]),
  );

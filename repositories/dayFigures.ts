import * as v from 'valibot';

import { blankDay, revise } from '@/game/days/day';
import type { Day } from '@/types/day';

import { count, dateKey, daySettings } from './schemas';

export const flag = v.optional(v.boolean(), false);

/** A day spelt out, as in a backup. Its figures are as counted, before corrections. */
export const dayFigures = {
  date: dateKey,
  steps: count,
  xpEarned: count,
  activeMinutes: count,
  goalMet: v.boolean(),
  savedByStreakSaver: flag,
  ...daySettings,
};

type DayFigures = v.InferOutput<v.ObjectSchema<typeof dayFigures, undefined>>;

export function dayFrom(figures: DayFigures, more?: Partial<Day>): Day {
  const { date, steps, xpEarned, activeMinutes, goalMet, savedByStreakSaver } = figures;
  const counted = { steps, bonusXp: Math.max(0, xpEarned - steps), activeMinutes };
  return revise(blankDay(date, figures), { ...more, counted, goalMet, savedByStreakSaver });
}

import type { Correction, Day } from '@/types/day';
import type { DayHour } from '@/types/ledger';
import type { Walker } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import { hourOf, revise } from './day';
import { changeDay, dayOrBlank } from './pastDays';
import { rebuildAwards } from '../walker/judgeDays';

const correctionOf = (day: Day, hour: number) => day.corrections.find((each) => each.hour === hour);

/** On the open day this still waits for midnight. */
export const stepsTakenOff = (day: Day, hour: number) => correctionOf(day, hour)?.steps ?? 0;

/** For each hour, the latest stands. */
export function latestCorrections(corrections: readonly Correction[]): Correction[] {
  const oldestFirst = [...corrections].sort((a, b) => a.madeAt - b.madeAt || a.steps - b.steps);
  const latest = new Map(oldestFirst.map((correction) => [correction.hour, correction]));
  return [...latest.values()].sort((a, b) => a.hour - b.hour);
}

const withCorrection = (walker: Walker, { date, hour }: DayHour, stepsLeft: number) =>
  changeDay(walker, date, (day) => {
    const counted = hourOf(day, hour);
    const steps = clamp(counted.steps - stepsLeft, 0, counted.steps);
    const correction = {
      hour,
      steps,
      activeMinutes: Math.ceil((counted.activeMinutes * steps) / Math.max(1, counted.steps)),
      // It must outrank the one that it replaces, whatever the clock says.
      madeAt: Math.max(walker.ledger.seenAt, (correctionOf(day, hour)?.madeAt ?? 0) + 1),
    };
    return revise(day, { corrections: latestCorrections([...day.corrections, correction]) });
  });

/**
 * Takes a fixed amount off an hour, so that `stepsLeft` of those counted so far remain. Steps that
 * are put back earn what they would have, however long ago their day was.
 */
export function correctHour(walker: Walker, at: DayHour, stepsLeft: number) {
  const corrected = withCorrection(walker, at, stepsLeft);
  const hasRisen = dayOrBlank(corrected, at.date).steps > dayOrBlank(walker, at.date).steps;
  return hasRisen ? rebuildAwards(corrected, at.date) : corrected;
}

export const undoCorrection = (walker: Walker, hour: DayHour) =>
  correctHour(walker, hour, Infinity);

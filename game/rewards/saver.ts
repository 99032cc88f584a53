import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';

import { changeDay } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';
import { withProgress } from '../walker/walker';

export const DAYS_BETWEEN_SAVERS = 7;

/** The streak that a Streak Saver would keep, or 0 when none is on offer. */
export function savableStreak({ progress, today }: Walker, { streakLostYesterday }: GameState) {
  const used = progress.lastSaverUsedDate;
  if (streakLostYesterday === 0 || used === null) return streakLostYesterday;
  return daysBetween(used, today.date) >= DAYS_BETWEEN_SAVERS ? streakLostYesterday : 0;
}

/** Saves the day before `tappedOn`, even if midnight has passed since the tap. */
export const saveStreak = (walker: Walker, tappedOn: DateKey): Walker =>
  changeDay(
    withProgress(walker, { lastSaverUsedDate: tappedOn }),
    shiftDate(tappedOn, -1),
    (day) => ({
      ...day,
      savedByStreakSaver: true,
    }),
  );

/** Puts the card away for the rest of the day. */
export const dismissSaver = (walker: Walker) =>
  withProgress(walker, { saverDismissedOn: walker.today.date });

import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';

import { revise } from '../days/day';
import { isPassedOver } from '../days/passOver';
import { changeDay, dayOn } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';
import { withProgress } from '../walker/walker';

export const DAYS_BETWEEN_SAVERS = 7;

/** When the last Saver was used, if that still bars another. One that proved needless does not. */
export function saverSpentOn(walker: Walker): DateKey | null {
  const used = walker.progress.lastSaverUsedDate;
  if (used === null || daysBetween(used, walker.today.date) >= DAYS_BETWEEN_SAVERS) return null;
  const saved = dayOn(walker, shiftDate(used, -1));
  return saved && (saved.goalMet || isPassedOver(saved)) ? null : used;
}

/** The streak that a Streak Saver would keep, or 0 when none is on offer. */
export const savableStreak = (walker: Walker, { streakLostYesterday }: GameState) =>
  streakLostYesterday > 0 && saverSpentOn(walker) === null ? streakLostYesterday : 0;

/** Saves the day before `tappedOn`, even if midnight has passed since the tap. */
export const saveStreak = (walker: Walker, tappedOn: DateKey): Walker =>
  changeDay(withProgress(walker, { lastSaverUsedDate: tappedOn }), shiftDate(tappedOn, -1), (day) =>
    revise(day, { savedByStreakSaver: true }),
  );

/** Puts the card away for the rest of the day. */
export const dismissSaver = (walker: Walker) =>
  withProgress(walker, { saverDismissedOn: walker.today.date });

import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

import { dateAt, instantOf, laterDate, shiftDate } from '../time/calendar';
import { withProgress } from '../walker/walker';

export const DAYS_BETWEEN_REMINDERS = 3;
/** All that a walker who stops opening the app will get. */
const REMINDERS_AHEAD = 3;

/**
 * No code runs when a notification fires, so the gap and the goal are checked here, beforehand.
 * A planned time that has passed counts as sent.
 */
export function planReminders(
  walker: Walker,
  { now, zone }: LocalTime,
  isAllowed: boolean,
): Walker {
  const { profile, progress, today } = walker;
  const lastSent = progress.plannedReminders.findLast((at) => at <= now) ?? progress.lastReminderAt;
  const lastReminderAt = lastSent === null ? null : Math.min(lastSent, now);
  if (!isAllowed || !profile.remindersOn) {
    return withProgress(walker, { lastReminderAt, plannedReminders: [] });
  }

  const timeOn = (date: string) => instantOf(date, profile.reminderTime, zone);
  const isTodayOut = today.goalMet || timeOn(today.date) <= now;
  let first = isTodayOut ? shiftDate(today.date, 1) : today.date;
  if (lastReminderAt !== null) {
    first = laterDate(first, shiftDate(dateAt(lastReminderAt, zone), DAYS_BETWEEN_REMINDERS));
  }
  const plannedReminders = indices(REMINDERS_AHEAD).map((index) =>
    timeOn(shiftDate(first, index * DAYS_BETWEEN_REMINDERS)),
  );
  return withProgress(walker, { lastReminderAt, plannedReminders });
}

import type { DateKey, Instant, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

import { dateAt, instantOf, laterDate, shiftDate } from '../time/calendar';
import { withProgress } from '../walker/walker';

export const DAYS_BETWEEN_REMINDERS = 3;
/** All that a walker who stops opening the app will get. */
const REMINDERS_AHEAD = 3;

function nextTimes({ profile, today }: Walker, { now, zone }: LocalTime, lastAt: Instant | null) {
  const timeOn = (date: DateKey) => instantOf(date, profile.reminderTime, zone);
  const date = dateAt(now, zone);
  const isMet = today.goalMet && today.date === date;
  let first = isMet || timeOn(date) <= now ? shiftDate(date, 1) : date;
  if (lastAt !== null) {
    first = laterDate(first, shiftDate(dateAt(lastAt, zone), DAYS_BETWEEN_REMINDERS));
  }
  return indices(REMINDERS_AHEAD).map((index) =>
    timeOn(shiftDate(first, index * DAYS_BETWEEN_REMINDERS)),
  );
}

/**
 * No code runs when a notification fires, so the gap and the goal are checked here, beforehand.
 * A planned time that has passed counts as sent.
 */
export function planReminders(
  walker: Walker,
  time: LocalTime,
  { isAllowed, inForeground }: Record<'isAllowed' | 'inForeground', boolean>,
): Walker {
  const { profile, progress } = walker;
  const { now } = time;
  const lastSent = progress.plannedReminders.findLast((at) => at <= now) ?? progress.lastReminderAt;
  const lastReminderAt = lastSent === null ? null : Math.min(lastSent, now);
  // A wake moves the reminders that are left, and adds none.
  const isIgnored = !inForeground && walker.lastVisit.at < (lastReminderAt ?? 0);
  const count = isIgnored
    ? progress.plannedReminders.filter((at) => at > now).length
    : REMINDERS_AHEAD;
  const plannedReminders =
    isAllowed && profile.remindersOn ? nextTimes(walker, time, lastReminderAt).slice(0, count) : [];
  const isUnchanged =
    lastReminderAt === progress.lastReminderAt &&
    `${plannedReminders}` === `${progress.plannedReminders}`;
  return isUnchanged ? walker : withProgress(walker, { lastReminderAt, plannedReminders });
}

import type { Visit, Walker } from '@/types/walker';

import type { GameState } from '../walker/gameState';

/**
 * Reminders are offered once a goal has been met, to a walker who has never had them. The visit in
 * which the ring closes is left to its own reward.
 */
export function areRemindersToOffer(
  { profile, progress, today }: Walker,
  { lifetime }: GameState,
  lastVisit: Visit,
) {
  const knowsOfThem =
    progress.wereRemindersOffered || profile.remindersOn || progress.lastReminderAt !== null;
  const sawTodayMet =
    today.goalMet &&
    lastVisit.date === today.date &&
    lastVisit.steps >= Math.min(today.dailyGoal, today.startingGoal);
  return !knowsOfThem && (lifetime.longestStreak > 0 || sawTodayMet);
}

import type { DayRecord, Excuse, PassOver } from '@/types/day';

/** A longer run of days that were not seen ends a streak. */
export const MOST_DAYS_PASSED_OVER = 7;

const BRISK_STEPS_PER_SECOND = 160 / 60;

/** A clock's excuse may be withdrawn, and an earlier release's knows no limit. */
const FIRMEST_FIRST: Excuse[] = ['earlierRelease', 'travel', 'newPhone', 'clock'];

export const firmest = (...excuses: (Excuse | null)[]) =>
  FIRMEST_FIRST.find((excuse) => excuses.includes(excuse)) ?? null;

/** Why a closed, unmet day neither ends a streak nor extends it. Null for any other day. */
export function passOverOf(day: DayRecord): PassOver | null {
  if (!day.isClosed || day.goalMet) return null;
  if (day.excuse) return day.excuse;
  const shortfall = day.dailyGoal - day.steps;
  if (day.unreadSeconds * BRISK_STEPS_PER_SECOND >= shortfall) return 'unread';
  return day.stepsGuessedAway >= shortfall ? 'estimated' : null;
}

export const isPassedOver = (day: DayRecord) => passOverOf(day) !== null;

/** It counts towards the limit. Earlier releases had none, so the days that they passed over do not. */
export const isUnseen = (day: DayRecord) =>
  isPassedOver(day) && !day.savedByStreakSaver && day.excuse !== 'earlierRelease';

export const breaksStreak = (day: DayRecord) =>
  day.isClosed && !day.goalMet && !day.savedByStreakSaver && !isPassedOver(day);

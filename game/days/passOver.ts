import type { DayRecord, PassOver } from '@/types/day';

/** A longer run of days that were not seen ends a streak. */
export const MOST_DAYS_PASSED_OVER = 7;

/** Why a closed, unmet day neither ends a streak nor extends it. Null for any other day. */
export function passOverOf(day: DayRecord): PassOver | null {
  if (!day.isClosed || day.goalMet) return null;
  if (day.isDisrupted) return 'travel';
  return day.isEstimated ? 'estimated' : null;
}

export const isPassedOver = (day: DayRecord) => passOverOf(day) !== null;

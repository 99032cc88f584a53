import type { DaySettings } from '@/types/day';

export const DEFAULT_SETTINGS: DaySettings = { dailyGoal: 8000, strideCm: 70, weightKg: 70 };

export const DEFAULT_PREFERENCES = {
  nickname: null,
  skin: 0,
  jacket: 0,
  remindersOn: false,
  reminderTime: '18:00',
};

export const LIMITS = {
  dailyGoal: { min: 100, max: 100_000 },
  strideCm: { min: 20, max: 200 },
  weightKg: { min: 20, max: 400 },
} as const;

import { CM_PER_KM } from '@/config/quantities';
import { caloriesOf, distanceCmOf } from '@/game/days/day';
import type { ClosedDay } from '@/types/day';
import { roundTo } from '@/utils/numbers';

// No cell holds text that a walker typed, so none needs quoting.
const COLUMNS: Record<string, (day: ClosedDay) => string | number | boolean> = {
  date: (day) => day.date,
  steps: (day) => day.steps,
  goal: (day) => day.dailyGoal,
  goal_met: (day) => day.goalMet,
  streak_saved: (day) => day.savedByStreakSaver,
  xp: (day) => day.xpEarned,
  distance_km: (day) => roundTo(distanceCmOf(day) / CM_PER_KM, 2),
  calories_kcal: caloriesOf,
  active_minutes: (day) => day.activeMinutes,
  stride_cm: (day) => day.strideCm,
  weight_kg: (day) => day.weightKg,
};

export const writeDaysCsv = (days: readonly ClosedDay[]) =>
  [Object.keys(COLUMNS), ...days.map((day) => Object.values(COLUMNS).map((cell) => cell(day)))]
    .map((row) => `${row.join()}\r\n`)
    .join('');

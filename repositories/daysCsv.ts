import { CM_PER_KM } from '@/config/quantities';
import { whyUnread } from '@/game/days/coverage';
import { blankDay, caloriesOf, distanceCmOf } from '@/game/days/day';
import { diaryIn } from '@/game/days/diary';
import { recordsIn } from '@/game/days/pastDays';
import { EVERY_DATE, isNextDate, shiftDate } from '@/game/time/calendar';
import type { DayRecord } from '@/types/day';
import type { Walker } from '@/types/walker';
import { roundTo } from '@/utils/numbers';

const COLUMNS = [
  'date',
  'steps',
  'goal',
  'goal_met',
  'streak_saved',
  'xp',
  'distance_km',
  'calories_kcal',
  'active_minutes',
  'stride_cm',
  'weight_kg',
  'status',
  'taken_off',
] as const;

// No cell holds text that a walker typed, so none needs quoting.
type Row = Partial<Record<(typeof COLUMNS)[number], string | number | boolean>>;

const rowOf = (day: DayRecord, isUnread: boolean): Row => ({
  date: day.date,
  steps: day.steps,
  goal: day.dailyGoal,
  goal_met: day.goalMet,
  streak_saved: day.savedByStreakSaver,
  xp: day.xpEarned,
  distance_km: roundTo(distanceCmOf(day) / CM_PER_KM, 2),
  calories_kcal: caloriesOf(day),
  active_minutes: day.activeMinutes,
  stride_cm: day.strideCm,
  weight_kg: day.weightKg,
  status: isUnread ? 'not_read' : day.isEstimated ? 'estimated' : 'counted',
  taken_off: day.counted.steps - day.steps,
});

/** Every date from the first day to today, with a record or without. */
function everyDay(walker: Walker) {
  const days: DayRecord[] = [];
  for (const day of recordsIn(walker, EVERY_DATE)) {
    for (let last = days.at(-1); last && !isNextDate(last.date, day.date); last = days.at(-1)) {
      days.push(blankDay(shiftDate(last.date, 1), last));
    }
    days.push(day);
  }
  return days;
}

export function writeDaysCsv(walker: Walker) {
  const rows = new Map(
    everyDay(walker).map((day) => [day.date, rowOf(day, whyUnread(walker, day.date) !== null)]),
  );
  for (const { date, steps } of diaryIn(walker, EVERY_DATE)) {
    rows.set(date, {
      date,
      steps,
      goal_met: false,
      streak_saved: false,
      xp: 0,
      status: 'imported',
    });
  }
  const cells = [...rows.keys()]
    .sort()
    .map((date) => COLUMNS.map((name) => rows.get(date)?.[name]));
  return [COLUMNS, ...cells].map((row) => `${row.join()}\r\n`).join('');
}

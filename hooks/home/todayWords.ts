import { plural, t } from '@lingui/core/macro';

import { percentOf } from '@/game/days/day';
import type { DayRecord } from '@/types/day';
import { formatNumber, formatPercent } from '@/utils/format';

import { describeGoalMet } from '../goal/describeGoalMet';

export function describeToGo(steps: number) {
  const count = formatNumber(steps);
  return t({
    message: plural(steps, { one: `${count} to go`, other: `${count} to go` }),
    comment: 'The steps left to today’s goal. Inside the ring: short.',
  });
}

function describeRest(day: DayRecord) {
  if (!day.goalMet) return describeToGo(day.dailyGoal - day.steps);
  return day.steps < day.dailyGoal ? describeGoalMet(day) : t`goal met`;
}

/** What a screen reader says for the ring. */
export function describeToday(day: DayRecord) {
  const { dailyGoal } = day;
  const [steps, goal] = [formatNumber(day.steps), formatNumber(dailyGoal)];
  const percent = formatPercent(percentOf(day));
  const status = describeRest(day);
  return plural(dailyGoal, {
    one: `Today’s steps: ${steps} of ${goal} step, ${percent}, ${status}`,
    other: `Today’s steps: ${steps} of ${goal} steps, ${percent}, ${status}`,
  });
}

import type { DayRecord } from '@/types/day';

/** How a met day's figures, which may now fall short of its goal, came to count. */
export type GoalMet =
  | { how: 'plainly' }
  | { how: 'beforeCorrection'; goal: number }
  /** Before 1.2, a closed day did not keep the goal that it started with. */
  | { how: 'beforeRaise'; goal: number | null };

export function howGoalWasMet({ steps, counted, dailyGoal, startingGoal }: DayRecord): GoalMet {
  if (steps >= dailyGoal) return { how: 'plainly' };
  if (counted.steps >= dailyGoal) return { how: 'beforeCorrection', goal: dailyGoal };
  return { how: 'beforeRaise', goal: counted.steps >= startingGoal ? startingGoal : null };
}

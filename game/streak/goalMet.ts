import type { DayRecord } from '@/types/day';

/**
 * The goal that a met day reached: its last, or else the one from before a raise. Null for a raised
 * day that was closed before 1.2, which kept only its last.
 */
export const goalThatWasMet = ({ counted, dailyGoal, startingGoal }: DayRecord) =>
  [dailyGoal, startingGoal].find((goal) => counted.steps >= goal) ?? null;

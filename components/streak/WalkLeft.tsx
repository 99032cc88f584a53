import { useAppState } from '@/hooks/common/useEngine';
import { describeWalkLeft } from '@/hooks/streak/streakWords';

/** What is left of today's goal, as bare text, so that a step redraws nothing around it. */
export function WalkLeft() {
  return describeWalkLeft(useAppState(({ walker: { today } }) => today.dailyGoal - today.steps));
}

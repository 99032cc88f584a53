import type { Count } from '@/types/day';
import { clamp } from '@/utils/numbers';

export const NO_COUNT: Count = { steps: 0, bonusXp: 0, activeMinutes: 0 };

export const plus = (a: Count, b: Count): Count => (b === NO_COUNT ? a : totalOf([a, b]));

/** `b` has no more steps than `a`. */
export function minus(a: Count, b: Count): Count {
  const steps = a.steps - b.steps;
  const activeMinutes = Math.max(0, a.activeMinutes - b.activeMinutes);
  return { steps, bonusXp: clamp(a.bonusXp - b.bonusXp, 0, steps), activeMinutes };
}

/** Figure by figure. It is `a` itself unless `b` has more of something. */
export const larger = (a: Count, b: Count): Count =>
  a === b || (a.steps >= b.steps && a.bonusXp >= b.bonusXp && a.activeMinutes >= b.activeMinutes)
    ? a
    : {
        steps: Math.max(a.steps, b.steps),
        bonusXp: Math.max(a.bonusXp, b.bonusXp),
        activeMinutes: Math.max(a.activeMinutes, b.activeMinutes),
      };

export function totalOf(counts: readonly Count[]): Count {
  let { steps, bonusXp, activeMinutes } = NO_COUNT;
  counts.forEach((count) => {
    steps += count.steps;
    bonusXp += count.bonusXp;
    activeMinutes += count.activeMinutes;
  });
  return { steps, bonusXp, activeMinutes };
}

/** A boost doubles a step's XP. */
export const countOfSteps = (steps: number, isBoosted = false, activeMinutes = 0): Count => ({
  steps,
  bonusXp: isBoosted ? steps : 0,
  activeMinutes,
});

import type { Count } from '@/types/day';

export const NO_COUNT: Count = { steps: 0, bonusXp: 0, activeMinutes: 0 };

export type Combine = (a: Count, b: Count) => Count;

const figureByFigure =
  (combine: (a: number, b: number) => number): Combine =>
  (a, b) => ({
    steps: combine(a.steps, b.steps),
    bonusXp: combine(a.bonusXp, b.bonusXp),
    activeMinutes: combine(a.activeMinutes, b.activeMinutes),
  });

export const plus = figureByFigure((a, b) => a + b);
export const minus = figureByFigure((a, b) => Math.max(0, a - b));
export const larger = figureByFigure(Math.max);
export const smaller = figureByFigure(Math.min);

export const totalOf = (counts: readonly Count[]) =>
  counts.reduce((total, count) => (count === NO_COUNT ? total : plus(total, count)), NO_COUNT);

/** A boost doubles a step's XP. */
export const countOfSteps = (steps: number, isBoosted = false, activeMinutes = 0): Count => ({
  steps,
  bonusXp: isBoosted ? steps : 0,
  activeMinutes,
});

import type { StepPoint } from '@/types/ledger';

const stepsBefore = ({ from, to, steps }: StepPoint, instant: number) =>
  instant >= to ? steps : Math.floor((steps * Math.max(0, instant - from)) / (to - from));

/** The truth that a pretend phone reports from: each walk's steps fall evenly over its time. */
export function stepsBetween(walks: readonly StepPoint[], from: number, to: number) {
  let steps = 0;
  for (const walk of walks) {
    if (walk.to > from && walk.from < to) steps += stepsBefore(walk, to) - stepsBefore(walk, from);
  }
  return Math.max(0, steps);
}

import { LIMITS } from '@/config/settings';

/** The usual rule of thumb for a walking step. */
const STRIDE_PER_HEIGHT = 0.414;

export const strideFromHeight = (heightCm: number) => Math.round(heightCm * STRIDE_PER_HEIGHT);

/** Null when the two figures give a stride that nobody has. */
export function strideFromCourse(courseCm: number, steps: number): number | null {
  const strideCm = Math.round(courseCm / steps);
  return strideCm >= LIMITS.strideCm.min && strideCm <= LIMITS.strideCm.max ? strideCm : null;
}

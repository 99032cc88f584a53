import * as v from 'valibot';

import { sum } from '@/utils/numbers';

/** Travel can stretch a day, but not to three. */
const MOST_MINUTES = 3 * 24 * 60;

/** Writes each run of still minutes as one negative number. */
export function packMinutes(minutes: readonly number[]): number[] {
  const packed: number[] = [];
  let still = 0;
  minutes.forEach((steps) => {
    if (steps === 0) {
      still++;
      return;
    }
    if (still > 0) packed.push(-still);
    packed.push(steps);
    still = 0;
  });
  return packed;
}

export const minutesSchema = v.pipe(
  v.array(v.pipe(v.number(), v.safeInteger())),
  v.check((packed) => sum(packed.map((value) => Math.max(1, -value))) <= MOST_MINUTES),
  v.transform((packed) =>
    packed.flatMap((value) => (value < 0 ? new Array<number>(-value).fill(0) : [value])),
  ),
);

import * as v from 'valibot';

import { sum } from '@/utils/numbers';

/** Travel can stretch a day, but not to three. */
const MOST_MINUTES = 3 * 24 * 60;

/** Writes each run of still minutes as one negative number. */
export function packMinutes(minutes: readonly number[]): number[] {
  const packed: number[] = [];
  let still = 0;
  // Every live step comes through here, and an interpreter runs a plain loop fastest.
  for (let read = 0, written = 0; read < minutes.length; read++) {
    const steps = minutes[read];
    if (!steps) {
      still++;
      continue;
    }
    if (still > 0) packed[written++] = -still;
    packed[written++] = steps;
    still = 0;
  }
  return packed;
}

export const minutesSchema = v.pipe(
  v.array(v.pipe(v.number(), v.safeInteger())),
  v.check((packed) => sum(packed.map((value) => Math.max(1, -value))) <= MOST_MINUTES),
  v.transform((packed) =>
    packed.flatMap((value) => (value < 0 ? new Array<number>(-value).fill(0) : [value])),
  ),
);

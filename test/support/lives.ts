import * as fc from 'fast-check';

import { MINUTE } from '@/game/time/calendar';

export const between = (min, max) => fc.noBias(fc.integer({ min, max }));

export const some = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });

export const hardware = (...kinds) =>
  fc.record({
    kind: fc.constantFrom(...kinds),
    lag: fc.oneof(fc.constant(0), between(0, 20 * MINUTE)),
    pointGrid: fc.record({ length: between(MINUTE, 15 * MINUTE), offset: between(0, MINUTE) }),
  });

export const LIVES = Number(process.env.LIVES ?? 150);
export const SEED = Number(process.env.SEED ?? 30);
export const seeded = (numRuns) => ({ numRuns, seed: SEED });

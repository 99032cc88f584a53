import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

import type { Constellation } from './constellations';
import { xpOfStar } from '../climb/levels';
import { milestoneAt } from '../climb/milestones';

/** The days of a constellation's first `lit` stars. */
export const datesOfStars = (walker: Walker, { starsBefore }: Constellation, lit: number) =>
  indices(lit).flatMap(
    (place) => milestoneAt(walker, xpOfStar(starsBefore + place + 1))?.date ?? [],
  );

import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

import type { Constellation } from './constellations';
import { xpOfStar } from '../climb/levels';
import { milestoneAt } from '../climb/milestones';

/** The day on which the walker lit their nth star, if they have. */
export const dateOfStar = (walker: Walker, star: number) =>
  milestoneAt(walker, xpOfStar(star))?.date;

/** The days of a constellation's first `lit` stars. */
export const datesOfStars = (walker: Walker, { starsBefore }: Constellation, lit: number) =>
  indices(lit).flatMap((place) => dateOfStar(walker, starsBefore + place + 1) ?? []);

import { CONSTELLATIONS, STARS_IN_THE_SKY } from '@/game/sky/constellations';
import { skyAt, starOf } from '@/game/sky/nightSky';

/** "Cassiopeia, 3 of 5 stars lit" */
export function describeSky(stars: number) {
  if (stars >= STARS_IN_THE_SKY) return `All ${CONSTELLATIONS.length} constellations lit`;
  const { constellation, lit } = skyAt(stars);
  return `${constellation.name}, ${lit} of ${constellation.size} stars lit`;
}

/** What a walker with so many stars is walking to: "Schedar", or "the next star". */
export const nextStarName = (stars: number) => starOf(stars + 1)?.name ?? 'the next star';

import {
  CONSTELLATIONS,
  STARS_IN_THE_SKY,
  chartOf,
  constellationOf,
  lastStarOf,
} from './constellations';

/** How many constellations so many stars finish. */
export const constellationsAt = (stars: number) =>
  stars >= STARS_IN_THE_SKY
    ? CONSTELLATIONS.length
    : CONSTELLATIONS.findIndex((constellation) => lastStarOf(constellation) > stars);

/** The constellation in progress, and how many of its stars are lit. The last one stays for good. */
export function skyAt(stars: number) {
  const constellation = constellationOf(
    Math.min(constellationsAt(stars) + 1, CONSTELLATIONS.length),
  );
  return { constellation, lit: Math.min(stars - constellation.starsBefore, constellation.size) };
}

/** The walker's nth star, counted from 1. Null once the sky is full. */
export function starOf(star: number) {
  const { constellation, lit } = skyAt(star - 1);
  const found = chartOf(constellation).stars[lit];
  return found ? { constellation, place: lit + 1, name: found.name } : null;
}

import {
  CONSTELLATIONS,
  STARS_IN_THE_SKY,
  chartOf,
  type Constellation,
} from '@/game/sky/constellations';
import { skyAt, starOf } from '@/game/sky/nightSky';
import type { DateKey } from '@/types/time';
import { formatDate } from '@/utils/format';

/** "Cassiopeia, 3 of 5 stars lit" */
export function describeSky(stars: number) {
  if (stars >= STARS_IN_THE_SKY) return `All ${CONSTELLATIONS.length} constellations lit`;
  const { constellation, lit } = skyAt(stars);
  return `${constellation.name}, ${lit} of ${constellation.size} stars lit`;
}

/** What a walker with so many stars is walking to: "Schedar", or "the next star". */
export const nextStarName = (stars: number) => starOf(stars + 1)?.name ?? 'the next star';

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

export function ordinal(number: number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${ORDINAL_ENDINGS[isTeen ? 0 : number % 10] ?? 'th'}`;
}

/** A chart has no room for years. */
export const formatStarDate = (date: DateKey, today?: DateKey) =>
  date === today ? 'today' : formatDate(date, date);

/** A chart in words. `dates` are those of the lit stars. */
export function describeStars(constellation: Constellation, dates: readonly string[]) {
  const stars = chartOf(constellation).stars.flatMap(({ name }, place) => {
    const date = dates[place];
    if (!date) return name ? `${name}, not lit yet.` : [];
    return `${name ?? `Star ${place + 1}`}, lit ${date}.`;
  });
  return [`The stars of ${constellation.name}.`, ...stars].join(' ');
}

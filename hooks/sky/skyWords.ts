import { plural, t } from '@lingui/core/macro';

import { STARS_IN_THE_SKY, chartOf, type Constellation } from '@/game/sky/constellations';
import { skyAt } from '@/game/sky/nightSky';
import { landOfStage } from '@/game/trail/places';
import type { DateKey } from '@/types/time';
import { formatDate, formatNumber, joinSentences } from '@/utils/format';

import { landName } from '../scene/sceneWords';

/** "Cassiopeia, 3 of 5 stars lit" */
export function describeSky(stars: number) {
  if (stars >= STARS_IN_THE_SKY) return t`All 88 constellations lit`;
  const sky = skyAt(stars);
  const { name, size } = sky.constellation;
  const [lit, count] = [formatNumber(sky.lit), formatNumber(size)];
  return plural(size, {
    one: `${name}, ${lit} of ${count} star lit`,
    other: `${name}, ${lit} of ${count} stars lit`,
  });
}

/** Names the land that a star leads into. */
export function describeStage(star: number) {
  const land = landName(landOfStage(star));
  return t`On to the next land: ${land}`;
}

/** A chart has no room for years. */
export const formatStarDate = (date: DateKey, today?: DateKey) =>
  date === today
    ? t({ message: 'today', comment: 'In place of a date, under a star on a chart. Short.' })
    : formatDate(date, date);

function describeStar(name: string | null, place: number, date: string | undefined) {
  const number = formatNumber(place);
  if (!date) return name ? t`${name}, not lit yet.` : [];
  return name
    ? t({ message: `${name}, lit ${date}.`, comment: 'A star. The date may be the word "today".' })
    : t({ message: `Star ${number}, lit ${date}.`, comment: 'The date may be the word "today".' });
}

/** A chart in words. `dates` are those of the lit stars. */
export function describeStars(constellation: Constellation, dates: readonly string[]) {
  const { name } = constellation;
  const stars = chartOf(constellation).stars.flatMap((star, index) =>
    describeStar(star.name, index + 1, dates[index]),
  );
  return joinSentences([t`The stars of ${name}.`, ...stars]);
}

import { msg, plural, t } from '@lingui/core/macro';

import { LAND_WORDS } from '@/config/landWords';
import type { LandId, Season } from '@/config/lands';
import { TOP_LEVEL } from '@/config/ranks';
import type { Place } from '@/game/trail/places';
import type { SkyView } from '@/styles/skies';
import { formatNumber } from '@/utils/format';
import { translated } from '@/utils/translated';

import type { TrailPosition } from './useScene';
import { describeSky } from '../sky/skyWords';

/** "Coast". A band is a land too. */
export const landName = (land: LandId) => t(LAND_WORDS[land].name);

/** "Harbour" */
export const landmarkName = ({ land, newest }: Place) => t(LAND_WORDS[land].landmarks[newest][0]);

/** "a fishing harbour" */
export const describeLandmark = ({ land, newest }: Place) =>
  t(LAND_WORDS[land].landmarks[newest][1]);

const SEASON_NAMES = translated({
  spring: msg({ message: 'spring', context: 'season' }),
  summer: msg({ message: 'summer', context: 'season' }),
  autumn: msg({ message: 'autumn', context: 'season' }),
  winter: msg({ message: 'winter', context: 'season' }),
});

export function describeCairn(stones: number) {
  const count = formatNumber(stones);
  return plural(stones, {
    one: `Your cairn of ${count} stone`,
    other: `Your cairn of ${count} stones`,
  });
}

function describeFinished(finished: number) {
  const count = formatNumber(finished);
  return plural(finished, {
    one: `${count} finished constellation is in the night sky`,
    other: `${count} finished constellations are in the night sky`,
  });
}

/** Home's scene for a screen reader, a sentence for each thing in it. */
export function describeScene(
  { level, stars, place, hasCompany }: TrailPosition,
  timeOfYear: Season,
  { phase, finished }: SkyView,
) {
  const [land, season, landmark] = [
    landName(place.land),
    SEASON_NAMES[timeOfYear],
    describeLandmark(place),
  ];
  return [
    t({
      message: `${land}, ${season}. Newest landmark: ${landmark}`,
      comment: 'For example: Coast, autumn. Newest landmark: a lighthouse',
    }),
    hasCompany && t(LAND_WORDS[place.land].company),
    describeCairn(level),
    level === TOP_LEVEL && describeSky(stars),
    phase === 'night' && finished > 0 && describeFinished(finished),
  ]
    .filter(Boolean)
    .join('. ');
}

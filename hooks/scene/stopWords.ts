import { plural, t } from '@lingui/core/macro';

import { levelAt, rankOf, starsAt, xpOfStar } from '@/game/climb/levels';
import { starOf } from '@/game/sky/nightSky';
import { nextWaymarkAt } from '@/game/trail/places';
import { formatNumber, formatXp } from '@/utils/format';

import { landmarkName } from './sceneWords';

// A stop is a rank, a waymark or a star, and is known by the XP in all that reaches it.

export function formatStars(stars: number) {
  const count = formatNumber(stars);
  return plural(stars, { one: `${count} star`, other: `${count} stars` });
}

/** A rank's name, or a star's if it has one. */
const prizeName = (stop: number) =>
  stop > xpOfStar(0) ? starOf(starsAt(stop))?.name : rankOf(levelAt(stop)).rankName;

/** "6,300 XP to Harbour" */
export function describeWayOn(stop: number, xpToGo: number) {
  const waymark = nextWaymarkAt(stop - 1);
  const name = waymark ? landmarkName(waymark.place) : prizeName(stop);
  const xp = formatXp(xpToGo);
  return name
    ? t({
        message: `${xp} to ${name}`,
        comment:
          'Under the XP bar. Short. The name of a rank, waymark or star cannot be declined, so "{name}: {xp} left" is fine.',
      })
    : t({ message: `${xp} to the next star`, comment: 'Under the XP bar. Short.' });
}

export function describeProgressTo(prize: number) {
  const name = prizeName(prize);
  return name ? t`Progress to ${name}` : t`Progress to the next star`;
}

import { plural } from '@lingui/core/macro';
import { useMemo } from 'react';

import { TOP_LEVEL } from '@/config/ranks';
import { climbAt, xpOfStar } from '@/game/climb/levels';
import { CONSTELLATIONS, lastStarOf, type Constellation } from '@/game/sky/constellations';
import { constellationsAt, skyAt } from '@/game/sky/nightSky';
import { datesOfStars } from '@/game/sky/starDates';

import { formatStarDate } from './skyWords';
import { withWait } from '../celebration/withWait';
import { useAppState, useEngine } from '../common/useEngine';
import { describeWayTo } from '../levels/estimates';

export const useAtlas = () =>
  useAppState(({ game: { level, stars } }) => {
    const finished = constellationsAt(stars);
    return {
      ...skyAt(stars),
      isOpen: level === TOP_LEVEL,
      isFull: finished === CONSTELLATIONS.length,
      finished,
      next: CONSTELLATIONS[finished + 1],
    };
  });

export const useNextStar = () =>
  useAppState((state) => ({
    star: state.game.stars + 1,
    fraction: climbAt(state.game.lifetime.totalXp).fraction,
    way: describeWayTo(xpOfStar(state.game.stars + 1), state),
  }));

export function useWayToFinish(constellation: Constellation) {
  const { size } = constellation;
  const stars = plural(size, { one: `${size} star to light`, other: `${size} stars to light` });
  return useAppState((state) => withWait(stars, xpOfStar(lastStarOf(constellation)), state));
}

/** They come from the stored days, so they are looked up once and not at each step. */
export function useStarDates(constellation: Constellation, lit: number) {
  const { store } = useEngine();
  return useMemo(
    () =>
      datesOfStars(store.getState().walker, constellation, lit).map((date) => formatStarDate(date)),
    [store, constellation, lit],
  );
}

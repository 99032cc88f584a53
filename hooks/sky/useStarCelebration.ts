import { selectOrdinal, t } from '@lingui/core/macro';

import { STARS_IN_THE_SKY } from '@/game/sky/constellations';
import { skyAt, starOf } from '@/game/sky/nightSky';
import { formatNumber } from '@/utils/format';

import { describeSky, describeStage } from './skyWords';
import { useShow } from '../celebration/useShow';

function describe(star: number) {
  // Once the sky is full, its figures light again in turn.
  const { constellation, lit } = skyAt((star - 1) % STARS_IN_THE_SKY);
  const number = formatNumber(star);
  return {
    constellation,
    place: lit + 1,
    title: selectOrdinal(star, {
      one: `Your ${number}st star`,
      two: `Your ${number}nd star`,
      few: `Your ${number}rd star`,
      other: `Your ${number}th star`,
    }),
    name: starOf(star)?.name ?? t`A new star`,
    sky: describeSky(star),
    whatIsNew: describeStage(star),
    buildUpMs: 1400,
  };
}

export const useStarCelebration = (star: number) => useShow(() => describe(star));

export type StarShow = ReturnType<typeof useStarCelebration>['show'];

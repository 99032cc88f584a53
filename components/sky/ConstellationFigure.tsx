import { memo } from 'react';

import type { Constellation } from '@/game/sky/constellations';
import type { SkyTone } from '@/styles/nightSky';
import type { Size } from '@/types/size';

import { StarChart } from './StarChart';
import { placeChart } from './chartLayout';

interface ConstellationFigureProps extends Size {
  constellation: Constellation;
  lit: number;
  /** How bright the sky behind it is. */
  on: SkyTone;
}

/** A constellation with no labels. Screen readers need `describeSky` beside it. */
export const ConstellationFigure = memo(function ConstellationFigure({
  constellation,
  width,
  height,
  ...look
}: ConstellationFigureProps) {
  return <StarChart chart={placeChart(constellation, { width, height })} {...look} />;
});

import { cairnShapes } from '@/components/stones/cairnLayout';
import { levelAt, rankOf } from '@/game/climb/levels';
import { placeAt } from '@/game/trail/places';
import { figureParts, type Look } from '@/styles/scene/figure';

import { animalPiece, sceneryShapes, type Lighting } from './pieces';
import { AT_HEEL, PAST_THE_LANDMARK, cairnFrame, footingAt, type SceneLayout } from './sceneLayout';
import { shapesOf, type Shape } from './shapes';

export interface StillScene extends Lighting {
  xp: number;
  look: Look;
  /** The land's animal is out. */
  hasCompany?: boolean;
}

/** The land, cairn, animal and figure at any XP, with no React. `skyShapes` has what is behind them. */
export function stillScene(
  { xp, look, hasCompany, ...lighting }: StillScene,
  layout: SceneLayout,
): Shape[] {
  const [level, place] = [levelAt(xp), placeAt(xp)];
  const cairn = cairnFrame(level, layout);
  const onCairnSpot = `translate(${cairn.left} ${cairn.top}) scale(${cairn.scale})`;
  const { x, y } = footingAt(PAST_THE_LANDMARK, layout);
  const { figureScale } = layout;
  const onTrail = (behind: number) =>
    `translate(${x - behind * figureScale} ${y}) scale(${figureScale})`;
  const animal = { ...animalPiece(place.land, lighting.scheme), transform: onTrail(AT_HEEL) };
  const figure = figureParts(rankOf(level).band, look).flatMap(({ drawing }) => drawing);
  return [
    ...sceneryShapes({ ...lighting, place }, layout),
    ...cairnShapes(level).map((shape) => ({ ...shape, transform: onCairnSpot })),
    ...(hasCompany ? shapesOf(animal) : []),
    ...shapesOf({ drawing: figure, transform: onTrail(0) }),
  ];
}

import { cairnShapes, miniatureCairnShapes } from '@/components/stones/cairnLayout';
import type { LandId } from '@/config/lands';
import { levelAt, rankOf } from '@/game/climb/levels';
import { placeAt } from '@/game/trail/places';
import { figureParts, type Look } from '@/styles/scene/figure';
import { artOf, groundOf } from '@/styles/scene/lands';
import type { SeasonalPaint } from '@/styles/scene/seasons';

import { animalPiece, lightOn, paintFor, sceneryShapes, type Lighting } from './pieces';
import { AT_HEEL, PAST_THE_LANDMARK, cairnFrame, footingAt, type SceneLayout } from './sceneLayout';
import { shapesOf, type Shape } from './shapes';

export interface StillScene extends Lighting {
  xp: number;
  look: Look;
  /** The land's animal is out. */
  hasCompany?: boolean;
  isMiniature?: boolean;
}

/** The land, cairn, animal and figure at any XP, with no React. `skyShapes` has what is behind them. */
export function stillScene(
  { xp, look, hasCompany, isMiniature, ...lighting }: StillScene,
  layout: SceneLayout,
): Shape[] {
  const [level, place] = [levelAt(xp), placeAt(xp)];
  const cairn = cairnFrame(level, layout);
  const stones = isMiniature ? miniatureCairnShapes(level) : cairnShapes(level);
  const onCairnSpot = `translate(${cairn.left} ${cairn.top}) scale(${cairn.scale})`;
  const { x, y } = footingAt(PAST_THE_LANDMARK, layout);
  const { figureScale } = layout;
  const onTrail = (behind: number) =>
    `translate(${x - behind * figureScale} ${y}) scale(${figureScale})`;
  const animal = { ...animalPiece(place.land, lighting.scheme), transform: onTrail(AT_HEEL) };
  const figure = figureParts(rankOf(level).band, look).flatMap(({ drawing }) => drawing);
  return [
    ...sceneryShapes({ ...lighting, place }, layout),
    ...stones.map((shape) => ({ ...shape, transform: onCairnSpot })),
    ...(hasCompany ? shapesOf(animal) : []),
    ...shapesOf({ drawing: figure, transform: onTrail(0) }),
  ];
}

/** A land's colours from the horizon in, for where its shapes cannot be drawn. */
export function landColours(id: LandId, lighting: Lighting) {
  const land = artOf(id);
  const ground: string = groundOf(id, lighting.season, lighting.scheme);
  // With nothing standing on them, the hills need more of their own colour in the dark.
  const light = lightOn(land, lighting, 0.3);
  const lit = (paint: SeasonalPaint) =>
    shapesOf({ drawing: paintFor([[paint, '']], land, lighting.season), light })[0]?.fill ?? ground;
  return {
    far: lit('far'),
    middle: lit('hills'),
    near: lit('field'),
    trail: lit('trail'),
    ground,
  };
}

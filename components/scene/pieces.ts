import type { Season } from '@/config/lands';
import { BANDS, LEVELS_PER_BAND, TOP_LEVEL } from '@/config/ranks';
import { rankOf } from '@/game/climb/levels';
import type { Place } from '@/game/trail/places';
import { PAINTS, spotsOf, type Drawing, type Mark, type Paint } from '@/styles/scene/drawing';
import { LANDMARKS } from '@/styles/scene/landmarks';
import { bandLike, GROUND, LANDS, LAND_BOX, TOP_LAND, type Land } from '@/styles/scene/lands';
import type { Weather } from '@/styles/scene/weather';
import type { Theme } from '@/styles/theme';
import { mixColours, underLight } from '@/utils/colours';

import { standAt, stretched, trailPath, type SceneLayout } from './sceneLayout';

/** A drawing in its place, and the light on it. */
export interface Piece {
  drawing: Drawing;
  transform?: string;
  light?: string;
  opacity?: number;
}

const isNamed = (paint: string): paint is keyof typeof PAINTS => paint in PAINTS;

export function pathPropsOf([paint, d, strokeWidth]: Mark, light = PAINTS.white) {
  const own = isNamed(paint) ? PAINTS[paint] : paint;
  const colour = paint === 'glow' || paint === 'flame' ? own : underLight(own, light);
  return strokeWidth ? { d, fill: 'none', stroke: colour, strokeWidth } : { d, fill: colour };
}

export const landOf = (level: number) =>
  level === TOP_LEVEL ? TOP_LAND : LANDS[rankOf(level).band];

/** In the dark a land keeps some light of its own, since a blue sky's alone turns sand to mud. */
export function lightOn(land: Land, scheme: Theme['scheme'], daylight?: string) {
  if (scheme === 'light') return daylight ?? PAINTS.white;
  return daylight ? mixColours(daylight, land.dimLight, 0.45) : land.dimLight;
}

export function landPieces(land: Land, layout: SceneLayout, light: string): Piece[] {
  const trail: Mark = [land.trail, trailPath(0, LAND_BOX.width), 13];
  return [
    { drawing: [...land.terrain, trail], transform: stretched(layout), light },
    ...[...land.behind, ...land.inFront].flatMap(([drawing, spots]) =>
      spotsOf(spots).map((spot) => ({ drawing, transform: standAt(spot, layout), light })),
    ),
  ];
}

/** The band's landmarks so far. The newest is nearest and best lit, and the rest have fallen back. */
export function landmarksAt(level: number, layout: SceneLayout, light: string) {
  const place = (level - 1) % LEVELS_PER_BAND;
  const drawings = LANDMARKS[rankOf(level).band];
  const [spot = [0, 0, 1], ...passedSpots] = spotsOf(landOf(level).landmarkSpots);
  const pieceOf = (index: number, at: typeof spot, brightening: number): Piece => ({
    drawing: drawings[index] ?? [],
    transform: standAt(at, layout),
    light: mixColours(light, PAINTS.white, brightening),
  });
  return {
    passed: passedSpots.slice(0, place).map((at, index) => pieceOf(index, at, 0.3)),
    newest: pieceOf(place, spot, 0.78),
    spot,
  };
}

export const groundPiece = (colour: Paint, layout: SceneLayout): Piece => ({
  drawing: [[colour, GROUND]],
  transform: stretched(layout),
});

export function weatherPieces(
  { halo = [], cloud = [], solid = [] }: Weather,
  scheme: Theme['scheme'],
): Piece[] {
  const isDark = scheme === 'dark';
  return [
    ...halo.map((mark) => ({ drawing: [mark], opacity: isDark ? 0.1 : 0.32 })),
    { drawing: cloud, opacity: isDark ? 0.16 : 0.8 },
    { drawing: solid },
  ];
}

export const levelLike = ({ land, newest }: Place) =>
  BANDS.indexOf(bandLike(land)) * LEVELS_PER_BAND + newest + 1;

export interface Setting {
  place: Place;
  season: Season;
  scheme: Theme['scheme'];
}

/** The newest landmark alone, and where its foot is in points. */
export function newestLandmark({ place, scheme }: Setting, layout: SceneLayout) {
  const level = levelLike(place);
  const { newest, spot } = landmarksAt(level, layout, lightOn(landOf(level), scheme));
  return { piece: newest, foot: { x: spot[0] * layout.across, y: spot[1] * layout.scale } };
}

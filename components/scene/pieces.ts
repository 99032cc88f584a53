import type { LandId, Season } from '@/config/lands';
import type { Place } from '@/game/trail/places';
import { PAINTS, spotsOf, type Drawing, type Paint, type Spot } from '@/styles/scene/drawing';
import { GROUND, LAND_BOX, type Land, type Landmark } from '@/styles/scene/land';
import { artOf, dimLightOf, groundOf, inSeason } from '@/styles/scene/lands';
import {
  SEASONAL_PAINTS,
  type Art,
  type Scatter,
  type SeasonalPaint,
} from '@/styles/scene/seasons';
import type { Weather } from '@/styles/scene/weather';
import type { Theme } from '@/styles/theme';
import { mixColours } from '@/utils/colours';

import { movePath } from './movePath';
import { onScreen, standAt, stretched, trailPath, type SceneLayout } from './sceneLayout';
import { mergeApart, shapesOf, type Piece, type Shape } from './shapes';

export interface Lighting {
  season: Season;
  scheme: Theme['scheme'];
  /** The light of the hour, where the scene follows the clock. */
  daylight?: string;
}

export interface Setting extends Lighting {
  place: Place;
}

/** How much of its own colour a landmark keeps in a dim light. */
const BRIGHTENING = { newest: 0.92, passed: 0.42, air: 0.45 };

/** In the dark, warm ground would otherwise be brown, and wood and rock would be lost against it. */
const PALING = { light: 0, dark: 0.17 };

const isSeasonal = (paint: string): paint is SeasonalPaint => paint in SEASONAL_PAINTS;

export const paintFor = (art: Art, { paints }: Land, season: Season): Drawing =>
  art.flatMap(([name, ...line]): Drawing => {
    const paint = isSeasonal(name) ? inSeason(paints[name] ?? SEASONAL_PAINTS[name], season) : name;
    return paint ? [[paint, ...line]] : [];
  });

/** In the dark a land keeps some light of its own, since a blue sky's alone turns sand to mud. */
export function lightOn(land: Land, { season, scheme, daylight }: Lighting, brightening = 0) {
  const own = scheme === 'light' ? (daylight ?? PAINTS.white) : dimLightOf(land, season);
  return mixColours(mixColours(daylight ?? own, own, 0.45), PAINTS.white, brightening);
}

/** However many spots there are, each mark of the drawing stays one path. */
const scatter = ([art, spots]: Scatter, land: Land, season: Season, layout: SceneLayout): Drawing =>
  paintFor(art, land, season).map(([paint, path, lineWidth]) => [
    paint,
    spotsOf(spots)
      .map((spot) => movePath(path, onScreen(spot, layout)))
      .join(''),
    lineWidth && lineWidth * layout.scale,
  ]);

export const groundPiece = (colour: Paint, layout: SceneLayout): Piece => ({
  drawing: [[colour, GROUND]],
  transform: stretched(layout),
});

/** A land's terrain, trail, ground and plants. */
export function landShapes(id: LandId, lighting: Lighting, layout: SceneLayout): Shape[] {
  const { season, scheme } = lighting;
  const land = artOf(id);
  const lit = { light: lightOn(land, lighting), paling: PALING[scheme] };
  const terrain: Art = [...land.terrain, ['trail', trailPath(0, LAND_BOX.width), 13]];
  return shapesOf(
    { drawing: paintFor(terrain, land, season), transform: stretched(layout), ...lit },
    { drawing: land.plants.flatMap((plant) => scatter(plant, land, season, layout)), ...lit },
    groundPiece(groundOf(id, season, scheme), layout),
  );
}

const snowOn = ({ snow }: Landmark): Art => (snow ? [['snow', snow]] : []);

/** A landmark from afar. Its lines come in few widths, so that they can be merged with others. */
export const distantLandmark = (
  landmark: Landmark,
  land: Land,
  season: Season,
  spot: Spot,
): Drawing =>
  paintFor([...landmark.form, ...snowOn(landmark)], land, season).map(
    ([paint, path, lineWidth]) => [
      paint,
      movePath(path, spot),
      lineWidth && Math.max(1, Math.round(lineWidth * spot[2] * 2)) / 2,
    ],
  );

/** The newest landmark's spot is the first, and the others follow by their numbers. */
const landmarkSpot = ({ landmarkSpots }: Land, index: number) =>
  spotsOf(landmarkSpots)[index] ?? [0, 0, 0];

/** The newest landmark alone, and where its foot is in points. */
export function newestLandmark({ place, ...lighting }: Setting, layout: SceneLayout) {
  const land = artOf(place.land);
  const landmark = land.landmarks[place.newest];
  const spot = landmarkSpot(land, 0);
  const [x, y] = onScreen(spot, layout);
  const piece: Piece = {
    drawing: paintFor(
      [...landmark.form, ...landmark.detail, ...snowOn(landmark)],
      land,
      lighting.season,
    ),
    transform: standAt(spot, layout),
    light: lightOn(land, lighting, BRIGHTENING.newest),
    paling: PALING[lighting.scheme],
  };
  return { piece, foot: { x, y } };
}

/** A land and its landmarks so far. The newest is nearest and best lit, and the rest have fallen back. */
export function sceneryShapes(setting: Setting, layout: SceneLayout, lacksNewest = false): Shape[] {
  const { place, season } = setting;
  const land = artOf(place.land);
  const light = lightOn(land, setting, BRIGHTENING.passed);
  const passed = place.passed.map((number) => {
    const spot = onScreen(landmarkSpot(land, number + 1), layout);
    return shapesOf({
      drawing: distantLandmark(land.landmarks[number], land, season, spot),
      light,
    });
  });
  return [
    ...landShapes(place.land, setting, layout),
    ...mergeApart(passed),
    ...(lacksNewest ? [] : shapesOf(newestLandmark(setting, layout).piece)),
    ...shapesOf({
      drawing: scatter(inSeason(land.air, season), land, season, layout),
      light: lightOn(land, setting, BRIGHTENING.air),
    }),
  ];
}

/** Like the figure, an animal is never dimmed. */
export const animalPiece = (land: LandId, scheme: Theme['scheme']): Piece => ({
  drawing: artOf(land).animal,
  light: PAINTS.white,
  paling: PALING[scheme],
});

export function weatherPieces(
  { halo = [], cloud = [], solid = [] }: Weather,
  scheme: Theme['scheme'],
): Piece[] {
  const isDark = scheme === 'dark';
  return [
    { drawing: halo, opacity: isDark ? 0.1 : 0.32 },
    { drawing: cloud, opacity: isDark ? 0.16 : 0.8 },
    { drawing: solid },
  ];
}

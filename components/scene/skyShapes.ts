import { placeChart } from '@/components/sky/chartLayout';
import { discsPath, linksPath } from '@/components/sky/chartPaths';
import { constellationOf } from '@/game/sky/constellations';
import { spotsOf } from '@/styles/scene/drawing';
import {
  FAINT_STARLIGHT,
  farStars,
  FINISHED_STAR_ROOMS,
  LOW_SUN,
  SKY_SIDES,
  sunAt,
} from '@/styles/scene/weather';
import { HOURS, type SkyView } from '@/styles/skies';
import { mixColours } from '@/utils/colours';

import { movePath } from './movePath';
import { weatherPieces } from './pieces';
import { stretched, type SceneLayout } from './sceneLayout';
import { shapesOf, type Shape } from './shapes';

/** The sky behind the land, from the top of the scene down. */
export function horizonGradient({ phase, scheme }: Omit<SkyView, 'finished'>) {
  const [, sky, horizon] = HOURS[scheme][phase].sky;
  return {
    colors: [sky, mixColours(sky, horizon, 0.25), horizon],
    locations: [0, 0.3, 0.6],
  } as const;
}

/** As one path: constellation `latest` in the first room, and those before it in the rest. */
function faintConstellations(
  latest: number,
  rooms: string,
  scheme: SkyView['scheme'],
  { across, scale } = { across: 1, scale: 1 },
): Shape[] {
  if (latest <= 0) return [];
  const paths = spotsOf(rooms)
    .slice(0, latest)
    .map(([left, top, width, height = width], index) => {
      const { stars, links } = placeChart(constellationOf(latest - index), { width, height });
      return movePath(linksPath(links) + discsPath(stars, 0.3), [
        left * across,
        top * scale,
        scale,
      ]);
    });
  const colour = FAINT_STARLIGHT[scheme];
  return [{ d: paths.join(''), fill: colour, stroke: colour, strokeWidth: 0.6, opacity: 0.55 }];
}

/** What is behind the hills: a rising or setting sun, or stars and the latest finished constellations. */
export function horizonShapes({ phase, scheme, finished }: SkyView, layout: SceneLayout): Shape[] {
  const { across, scale } = layout;
  const sunPlace = LOW_SUN[phase];
  if (sunPlace)
    return shapesOf(...weatherPieces(sunAt(sunPlace * across, 56 * scale, 24 * scale), scheme));
  if (phase !== 'night') return [];
  return [
    ...shapesOf({
      drawing: [['white', farStars(18, 83)]],
      transform: stretched(layout),
      opacity: 0.4,
    }),
    ...faintConstellations(finished, FINISHED_STAR_ROOMS.overLand, scheme, layout),
  ];
}

/** The sky on each side of Home's ring, where at night the next latest constellations stand. */
export function skySideShapes({ phase, scheme, finished }: SkyView): Shape[][] {
  const { overLand, left, right } = FINISHED_STAR_ROOMS;
  const [leftWeather, rightWeather] = SKY_SIDES[phase];
  const forRight = phase === 'night' ? finished - spotsOf(overLand).length : 0;
  return [
    [
      ...shapesOf(...weatherPieces(leftWeather, scheme)),
      ...faintConstellations(forRight - spotsOf(right).length, left, scheme),
    ],
    [
      ...shapesOf(...weatherPieces(rightWeather, scheme)),
      ...faintConstellations(forRight, right, scheme),
    ],
  ];
}

import {
  GOAL_RING,
  MEDAL,
  MEDAL_TICK,
  RING_VIEW_BOX,
  SPARKLES,
  arcOf,
  arcShapeOf,
} from '@/components/home/ringShape';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { horizonShapes } from '@/components/scene/skyShapes';
import { stillScene } from '@/components/scene/stillScene';
import { element, gradientOf, pathsOf, svgOf } from '@/components/scene/svgText';
import { CAIRN_BOX, cairnShapes } from '@/components/stones/cairnLayout';
import { seasonOn } from '@/game/trail/seasons';
import { phoneRegion } from '@/services/region';
import { HOURS, type SkyView } from '@/styles/skies';
import type { WidgetColours } from '@/styles/widgets';
import type { Size } from '@/types/size';
import type { WidgetDay, WidgetFigures } from '@/types/widget';

const frameOf = (size: Size) => ({ ...size, viewBox: `0 0 ${size.width} ${size.height}` });
const ICON = frameOf({ width: 24, height: 24 });

const FLAME =
  'M10 2Q17 5 19 12Q21 21 12 22Q4 22 4.5 14.5Q5 11 8 8Q10.5 5.5 10 2ZM12 20Q15.5 19.5 15 16.5Q14.5 14 11.5 12.5Q11.5 14 10.3 15.3Q7.5 19.5 12 20Z';
const REFRESH = 'M19.5 14A8 8 0 1 1 18.5 7.5M19.5 3.5V8.5H14.5';

export const flamePicture = (fill: string) => svgOf(ICON, pathsOf([{ d: FLAME, fill }]));

export const refreshPicture = (stroke: string) =>
  svgOf(ICON, pathsOf([{ d: REFRESH, fill: 'none', stroke, strokeWidth: 2.6 }]));

/** Everyone's first stones, which tell nothing about a walker. */
export const cairnPicture = () => svgOf(frameOf(CAIRN_BOX), pathsOf(cairnShapes(6)));

/** Home's ring: a second lap runs in gold, and every later one in pink. */
export function ringPicture({ steps, goal, isMet }: WidgetDay, colours: WidgetColours) {
  const laps = steps / goal;
  const circle = (attributes: object) => element('circle', attributes);
  const lap = (part: number, stroke: string) =>
    part > 0 ? circle({ ...arcShapeOf(GOAL_RING), ...arcOf(part, GOAL_RING), stroke }) : '';
  const medal = [
    pathsOf([{ d: SPARKLES, fill: colours.gold }]),
    circle({ ...MEDAL, fill: colours.gold, stroke: colours.lemon }),
    pathsOf([{ ...MEDAL_TICK, stroke: colours.onFill }]),
  ];
  return svgOf(
    { viewBox: RING_VIEW_BOX, width: 112, height: 112 },
    gradientOf('lap', [colours.mint, colours.green], [0, 1]),
    circle({ ...GOAL_RING, fill: 'none', stroke: colours.groove }),
    lap(laps, 'url(#lap)'),
    lap(laps - 1, colours.gold),
    lap(laps > 2 ? laps % 1 : 0, colours.pink),
    ...(isMet ? medal : []),
  );
}

/** The rank and the streak stand in this much sky. */
const HEADROOM = 44;

export function scenePicture(
  { date, xp, look, isMet }: WidgetFigures,
  { scheme, phase }: Omit<SkyView, 'finished'>,
  size: Size,
) {
  const layout = sceneLayout(size.width, size.height - HEADROOM);
  const top = size.height - layout.height;
  const horizon = (top + layout.height * 0.6) / size.height;
  const { sky, light } = HOURS[scheme][phase];
  const lighting = { season: seasonOn(date, phoneRegion()), scheme, daylight: light };
  const shapes = [
    ...horizonShapes({ scheme, phase, finished: 0 }, layout),
    ...stillScene({ xp, look, hasCompany: isMet, isMiniature: true, ...lighting }, layout),
  ];
  return svgOf(
    frameOf(size),
    gradientOf('sky', sky, [0, horizon * 0.55, horizon]),
    element('rect', { ...size, fill: 'url(#sky)' }),
    element('g', { transform: `translate(0 ${top})` }, pathsOf(shapes)),
  );
}

import { sceneLayout, viewBoxOf } from '@/components/scene/sceneLayout';
import { shapesOf } from '@/components/scene/shapes';
import { horizonGradient, horizonShapes } from '@/components/scene/skyShapes';
import { stillScene } from '@/components/scene/stillScene';
import { pathsOf, svgOf } from '@/components/scene/svgText';
import { LANDMARK_NUMBERS, LAND_IDS, SEASONS } from '@/config/lands';
import { RANKS } from '@/config/ranks';
import { waymarksOfStage } from '@/game/trail/places';
import { ANIMAL_BOX } from '@/styles/scene/land';
import { artOf, groundOf } from '@/styles/scene/lands';
import { HOURS } from '@/styles/skies';

const tileOf = (shapes, viewBox, background) =>
  svgOf({ viewBox, style: `background: ${background}; border-radius: 10px` }, pathsOf(shapes));

const gridOf = (pictures, columns) =>
  `<!doctype html><body style="display: grid; grid-template-columns: repeat(${columns}, 1fr); gap: 8px; align-content: start">${pictures.join('')}`;

/** The XP at which a landmark is first reached. */
function xpOf(land, number) {
  const index = LAND_IDS.indexOf(land);
  return RANKS[index * 5 + number]?.xpRequired ?? waymarksOfStage(index - 5)[number].xp;
}

function pictureOf(land, number, season, sky) {
  const layout = sceneLayout(400, 210);
  const { scheme, phase } = sky;
  const scene = {
    xp: xpOf(land, number),
    season,
    scheme,
    daylight: HOURS[scheme][phase].light,
    look: { skin: number, jacket: number },
    hasCompany: number % 2 === 0,
  };
  return tileOf(
    [...horizonShapes({ ...sky, finished: number }, layout), ...stillScene(scene, layout)],
    '0 0 400 210',
    `linear-gradient(${horizonGradient(sky).colors} 60%)`,
  );
}

/** A page with a row of five landmarks for each season of each land. */
export const landsSheet = (lands, sky, seasons = SEASONS) =>
  gridOf(
    lands.flatMap((land) =>
      seasons.flatMap((season) =>
        LANDMARK_NUMBERS.map((number) => pictureOf(land, number, season, sky)),
      ),
    ),
    5,
  );

export const animalsSheet = () =>
  gridOf(
    LAND_IDS.map((land) =>
      tileOf(
        shapesOf({ drawing: artOf(land).animal }),
        viewBoxOf(ANIMAL_BOX),
        groundOf(land, 'summer', 'light'),
      ),
    ),
    6,
  );

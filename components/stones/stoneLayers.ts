import type { Shape } from '@/components/scene/shapes';
import { BANDS, LEVELS_PER_BAND, TOP_LEVEL } from '@/config/ranks';
import { rankOf } from '@/game/climb/levels';
import { BAND_STYLES, GLINT, LOCKED_STONE, SETTINGS, type BandStyle } from '@/styles/bands';
import {
  CROWNING_FINISH,
  FINISHES,
  OUTLINES,
  PILED_CUT,
  around,
  type Finish,
  type Point,
} from '@/styles/stoneCuts';
import { clamp } from '@/utils/numbers';

import { cornerOf, cutFacets, plainFacets, scaled } from './facets';

/** A stone is drawn around the origin, in a square of this size. */
export const STONE_BOX = 100;

export interface PlacedStone {
  level: number;
  isLocked?: boolean;
  x?: number;
  y?: number;
  scale?: number;
  /** How it lies under others in a cairn. Its tilt is in degrees. */
  piled?: { tilt: number; flattened: number };
  /** It is too small for its cut to show. */
  isTiny?: boolean;
}

/** A polygon of a stone. Those of one depth and colour become one path, whichever stones they are of. */
interface Part extends Omit<Shape, 'd'> {
  corners: Point[];
  depth: number;
}

/** Each band's facets take the depths from twice its index to one more, the brightest in front. */
const DEPTH = { sunburst: -3, setting: -2, studs: -1, glint: 20 };

/** How far round the outline each glint sits, and its size. */
const GLINTS = [
  { turn: 0.3, size: 8 },
  { turn: 0.6, size: 6.5 },
  { turn: 0, size: 5.5 },
];

const moved = (points: Point[], [dx, dy]: Point) => points.map(([x, y]): Point => [x + dx, y + dy]);

export const pathOf = (points: Point[]) =>
  `M${points.map(([x, y]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}Z`;

function colourOf(light: number, { lit, shaded, saturation, darkest = 27 }: BandStyle['stone']) {
  const hue = Math.round(shaded + (lit - shaded) * light);
  return `hsl(${hue}, ${saturation}%, ${Math.round(darkest + light * (88 - darkest))}%)`;
}

function settingParts(outline: Point[], finish: Finish, { isLocked, piled }: PlacedStone): Part[] {
  if (!finish.setting) return [];
  const { body, edge } = SETTINGS[isLocked ? 'locked' : finish.setting];
  const metal = (corners: Point[], depth: number) => ({
    corners,
    depth,
    fill: body,
    stroke: edge,
    strokeWidth: 1.2,
  });
  const rim = scaled(outline, piled ? 1.13 : 1.17);
  const setting = metal(rim, DEPTH.setting);
  if (finish === CROWNING_FINISH) {
    const sunburst = around(32, (index) => [49, 39, 45, 39][index % 4] ?? 0);
    return [metal(sunburst, DEPTH.sunburst), setting];
  }
  const stud = around(8, () => 4.4);
  const studded = finish.setting === 'gold' && !piled ? rim : [];
  return [setting, ...studded.map((corner) => metal(moved(stud, corner), DEPTH.studs))];
}

const glintParts = (outline: Point[], { glints }: Finish): Part[] =>
  GLINTS.slice(0, glints).map(({ turn, size }) => {
    const spot = cornerOf(scaled(outline, 0.72), Math.floor(turn * outline.length));
    const sparkle = around(8, (index) => (index % 2 ? size / 4 : size));
    return { corners: moved(sparkle, spot), depth: DEPTH.glint, fill: GLINT };
  });

const finishOf = (level: number) =>
  level === TOP_LEVEL ? CROWNING_FINISH : (FINISHES[(level - 1) % LEVELS_PER_BAND] ?? FINISHES[0]);

function partsOf(stone: PlacedStone, shades: number): Part[] {
  const { level, isLocked, piled, isTiny } = stone;
  const { band } = rankOf(level);
  const finish = piled ? { ...finishOf(level), ...PILED_CUT } : finishOf(level);
  const outline = scaled(OUTLINES[band], finish.radius);
  const facets = isTiny ? plainFacets(outline) : cutFacets(outline, finish);
  const depth = 2 * BANDS.indexOf(band);
  function face(corners: Point[], light: number, strokeWidth: number): Part {
    const shade = Math.round(clamp(light, 0, 1) * shades) / shades;
    const fill = colourOf(shade, isLocked ? LOCKED_STONE : BAND_STYLES[band].stone);
    return { corners, depth: depth + shade, fill, stroke: fill, strokeWidth };
  }
  return [
    ...settingParts(outline, finish, stone),
    // A dark edge keeps a stone clear of a land of its own colour.
    face(outline, 0, 4),
    // A hairline of the same colour closes the seams between facets.
    ...facets.map(({ corners, light }) => face(corners, light, 0.3)),
    ...(isLocked ? [] : glintParts(outline, finish)),
  ];
}

function placing({ x = 0, y = 0, scale = 1, piled }: PlacedStone) {
  const { tilt = 0, flattened = 1 } = piled ?? {};
  const [cos, sin] = [Math.cos((tilt * Math.PI) / 180), Math.sin((tilt * Math.PI) / 180)];
  return ([across, down]: Point): Point => [
    x + (across * cos - down * sin) * scale,
    y + (across * sin + down * cos) * scale * flattened,
  ];
}

/** Stones of one size, with one path for each shade of a band however many they are. */
export function stoneShapes(stones: PlacedStone[], shades = 8): Shape[] {
  const paths = new Map<string, { depth: number; shape: Shape }>();
  for (const stone of stones) {
    const place = placing(stone);
    for (const { corners, depth, fill, stroke, strokeWidth = 0 } of partsOf(stone, shades)) {
      const d = pathOf(corners.map(place));
      const key = `${depth} ${stroke}`;
      const path = paths.get(key);
      if (path) path.shape.d += d;
      else
        paths.set(key, {
          depth,
          shape: { d, fill, stroke, strokeWidth: strokeWidth * (stone.scale ?? 1) },
        });
    }
  }
  return [...paths.values()].sort((a, b) => a.depth - b.depth).map(({ shape }) => shape);
}

import { LEVELS_PER_BAND, TOP_LEVEL } from '@/config/ranks';
import { rankOf } from '@/game/climb/levels';
import { BAND_STYLES, GLINT, LOCKED_STONE, SETTINGS, type BandStyle } from '@/styles/bands';
import {
  CROWNING_FINISH,
  FINISHES,
  OUTLINES,
  around,
  type Finish,
  type Point,
} from '@/styles/stoneCuts';
import { clamp, sum } from '@/utils/numbers';

/** A stone is drawn around the origin, in a square of this size. */
export const STONE_BOX = 100;

export interface Layer {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

interface Facet {
  corners: Point[];
  /** From 0 in shadow to 1 in full light. */
  light: number;
}

const SHADES = 8;
/** How far round the outline each glint sits, and its size. */
const GLINTS = [
  { turn: 0.3, size: 8 },
  { turn: 0.6, size: 6.5 },
  { turn: 0, size: 5.5 },
];

const scaled = (points: Point[], by: number) => points.map(([x, y]): Point => [x * by, y * by]);
const moved = (points: Point[], [dx, dy]: Point) => points.map(([x, y]): Point => [x + dx, y + dy]);
const cornerOf = (ring: Point[], index: number): Point => ring[index % ring.length] ?? [0, 0];

export const pathOf = (points: Point[]) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;

const midpoints = (ring: Point[]) =>
  ring.map(([x, y], index): Point => {
    const [nextX, nextY] = cornerOf(ring, index + 1);
    return [(x + nextX) / 2, (y + nextY) / 2];
  });

/** Light falls from the upper left. */
function facet(corners: Point[], base: number, contrast = 0.3): Facet {
  const x = sum(corners.map((corner) => corner[0]));
  const y = sum(corners.map((corner) => corner[1]));
  return { corners, light: base - (contrast * (0.6 * x + 0.8 * y)) / (Math.hypot(x, y) || 1) };
}

function cutFacets(outline: Point[], { rings, brilliant, table }: Finish): Facet[] {
  const facets: Facet[] = [];
  let outer = outline;
  rings.forEach((size, depth) => {
    const inner = scaled(brilliant ? midpoints(outer) : outer, size);
    const base = 0.32 + depth * 0.14;
    outer.forEach((corner, index) => {
      const next = cornerOf(outer, index + 1);
      const [under, underNext] = [cornerOf(inner, index), cornerOf(inner, index + 1)];
      if (!brilliant) return facets.push(facet([corner, next, underNext, under], base + 0.08));
      facets.push(facet([corner, next, under], base), facet([under, next, underNext], base + 0.2));
    });
    outer = inner;
  });
  if (table === 'flat') return [...facets, facet(outer, 0.88, 0)];
  if (table === 'rose') {
    const petals = midpoints(outer).flatMap((middle, index) => [
      facet([[0, 0], cornerOf(outer, index), middle], 0.92, 0.1),
      facet([[0, 0], middle, cornerOf(outer, index + 1)], 0.55, 0.15),
    ]);
    return [...facets, ...petals];
  }

  const notches = scaled(midpoints(outer), 0.42);
  const star = outer.flatMap((corner, index) => [corner, cornerOf(notches, index)]);
  return [...facets, facet(outer, 0.25, 0), facet(star, 1, 0)];
}

/** One path for each shade, which keeps a list of thirty stones light to draw. */
function paintFacets(
  facets: Facet[],
  { lit, shaded, saturation, darkest = 27 }: BandStyle['stone'],
): Layer[] {
  const paths = new Map<number, string>();
  const last = facets.at(-1);
  const shadeOf = ({ light }: Facet) => Math.round(clamp(light, 0, 1) * SHADES) / SHADES;
  for (const each of facets.slice(0, -1)) {
    paths.set(shadeOf(each), (paths.get(shadeOf(each)) ?? '') + pathOf(each.corners));
  }
  const topmost: [number, string][] = last ? [[shadeOf(last), pathOf(last.corners)]] : [];
  return [...paths, ...topmost].map(([light, d]) => {
    const hue = Math.round(shaded + (lit - shaded) * light);
    const fill = `hsl(${hue}, ${saturation}%, ${Math.round(darkest + light * (88 - darkest))}%)`;
    // A hairline of the same colour closes the seams between facets.
    return { d, fill, stroke: fill, strokeWidth: 0.3 };
  });
}

function settingLayers(outline: Point[], finish: Finish, isLocked: boolean): Layer[] {
  if (!finish.setting) return [];
  const { body, edge } = SETTINGS[isLocked ? 'locked' : finish.setting];
  const rim = scaled(outline, 1.17);
  const sunburst = around(32, (index) => [49, 39, 45, 39][index % 4] ?? 0);
  const studs = rim.map((corner) =>
    pathOf(
      moved(
        around(8, () => 4.4),
        corner,
      ),
    ),
  );
  return [
    finish === CROWNING_FINISH ? pathOf(sunburst) : '',
    pathOf(rim),
    finish.setting === 'gold' && finish !== CROWNING_FINISH ? studs.join('') : '',
  ]
    .filter(Boolean)
    .map((d) => ({ d, fill: body, stroke: edge, strokeWidth: 1.2 }));
}

function glintLayers(outline: Point[], { glints }: Finish): Layer[] {
  const d = GLINTS.slice(0, glints)
    .map(({ turn, size }) => {
      const spot = cornerOf(scaled(outline, 0.72), Math.floor(turn * outline.length));
      const sparkle = around(8, (index) => (index % 2 ? size / 4 : size));
      return pathOf(moved(sparkle, spot));
    })
    .join('');
  return d ? [{ d, fill: GLINT, stroke: GLINT, strokeWidth: 0 }] : [];
}

function cutStone(level: number, isLocked: boolean): Layer[] {
  const { band } = rankOf(level);
  const finish =
    level === TOP_LEVEL
      ? CROWNING_FINISH
      : (FINISHES[(level - 1) % LEVELS_PER_BAND] ?? FINISHES[0]);
  const outline = scaled(OUTLINES[band], finish.radius);
  const colours = isLocked ? LOCKED_STONE : BAND_STYLES[band].stone;
  return [
    ...settingLayers(outline, finish, isLocked),
    // A dark edge keeps a stone clear of a land of its own colour.
    ...paintFacets([facet(outline, 0, 0)], colours).map((edge) => ({ ...edge, strokeWidth: 4 })),
    ...paintFacets(cutFacets(outline, finish), colours),
    ...(isLocked ? [] : glintLayers(outline, finish)),
  ];
}

const stones: Record<string, Layer[]> = {};

/** A rank's stone as paths, bottom first. Each is cut once, since cairns draw them by the dozen. */
export const stoneLayers = (level: number, isLocked: boolean) =>
  (stones[`${level} ${isLocked}`] ??= cutStone(level, isLocked));

import type { Finish, Point } from '@/styles/stoneCuts';
import { sum } from '@/utils/numbers';

export interface Facet {
  corners: Point[];
  /** From 0 in shadow to 1 in full light. */
  light: number;
}

export const scaled = (points: Point[], by: number) =>
  points.map(([x, y]): Point => [x * by, y * by]);
export const cornerOf = (ring: Point[], index: number): Point =>
  ring[index % ring.length] ?? [0, 0];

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

export const plainFacets = (outline: Point[]): Facet[] => [
  { corners: outline, light: 0.35 },
  { corners: scaled(outline, 0.62), light: 0.75 },
];

/** A star is the brightest, and lies over the table. No other facets overlap. */
export function cutFacets(outline: Point[], { rings, brilliant, table }: Finish): Facet[] {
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

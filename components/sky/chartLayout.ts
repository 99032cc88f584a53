import { chartOf, type Constellation, type Point } from '@/game/sky/constellations';
import { clamp, roundTo } from '@/utils/numbers';

export interface Size {
  width: number;
  height: number;
}

export interface PlacedStar extends Point {
  radius: number;
  name: string | null;
}

export interface PlacedLink {
  from: PlacedStar;
  to: PlacedStar;
  /** It shines once this many stars do. */
  litWith: number;
}

export interface PlacedChart extends Size {
  stars: PlacedStar[];
  links: PlacedLink[];
}

export const HALO = 1.45;

/** Fits a constellation into the middle of a box. `margin` keeps room on each side for labels. */
export function placeChart(
  constellation: Constellation,
  { width, height }: Size,
  margin: Point = { x: 0, y: 0 },
): PlacedChart {
  const chart = chartOf(constellation);
  const across = Math.max(...chart.stars.map(({ x }) => x));
  const down = Math.max(...chart.stars.map(({ y }) => y));
  const scaleWithin = (edge: number) =>
    Math.min(
      (width - 2 * Math.max(edge, margin.x)) / across,
      (height - 2 * Math.max(edge, margin.y)) / down,
    );
  // The more stars share the room, the smaller each is drawn.
  const span = Math.hypot(across, down) * scaleWithin(0);
  const largest = clamp(2 + span / Math.sqrt(constellation.size) / 8, 3, 17);
  const scale = scaleWithin(largest * HALO);

  const brightest = Math.min(...chart.stars.map(({ magnitude }) => magnitude));
  const stars = chart.stars.map(({ x, y, magnitude, name }) => ({
    x: roundTo(width / 2 + (x - across / 2) * scale, 1),
    y: roundTo(height / 2 + (y - down / 2) * scale, 1),
    radius: roundTo(largest * Math.max(0.45, 1 - 0.16 * (magnitude - brightest)), 1),
    name,
  }));
  const links = chart.links.flatMap(([earlier, later]) => {
    const [from, to] = [stars[earlier], stars[later]];
    return from && to ? [{ from, to, litWith: later + 1 }] : [];
  });
  return { width, height, stars, links };
}

// Each kind of mark is one path, so that a figure costs the same few views whatever its size.

export const linksPath = (links: readonly PlacedLink[]) =>
  links.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');

export const discsPath = (discs: readonly (Point & { radius: number })[], scale = 1) =>
  discs
    .map(({ x, y, radius }) => {
      const r = roundTo(radius * scale, 1);
      return `M${x} ${y}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
    })
    .join('');

export const sparklesPath = (stars: readonly PlacedStar[]) =>
  stars
    .map(({ x, y, radius }) => {
      const [a, b] = [roundTo(radius * 0.28, 1), roundTo(radius * 0.72, 1)];
      return `M${x} ${y}m0 ${-radius}l${[a, b, b, a, -b, a, -a, b, -a, -b, -b, -a, b, -a].join(' ')}z`;
    })
    .join('');

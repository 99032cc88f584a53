import { chartOf, type Constellation, type Point, type Star } from '@/game/sky/constellations';
import type { Size } from '@/types/size';
import { clamp, roundTo } from '@/utils/numbers';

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

/** Close neighbours share the gap between them, and the brighter one takes more of it. */
const roomAround = (star: Star, stars: readonly Star[]) =>
  Math.min(
    ...stars
      .filter((other) => other !== star)
      .map(
        ({ x, y, magnitude }) =>
          Math.hypot(x - star.x, y - star.y) *
          clamp(0.5 + 0.1 * (magnitude - star.magnitude), 0.3, 0.8),
      ),
  );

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
  const radiusOf = (star: Star) => {
    const byBrightness = largest * (1 - 0.16 * (star.magnitude - brightest));
    return Math.max(0.4 * largest, Math.min(byBrightness, roomAround(star, chart.stars) * scale));
  };
  const stars = chart.stars.map((star) => ({
    x: roundTo(width / 2 + (star.x - across / 2) * scale, 1),
    y: roundTo(height / 2 + (star.y - down / 2) * scale, 1),
    radius: roundTo(radiusOf(star), 1),
    name: star.name,
  }));
  const links = chart.links.flatMap(([earlier, later]) => {
    const [from, to] = [stars[earlier], stars[later]];
    return from && to ? [{ from, to, litWith: later + 1 }] : [];
  });
  return { width, height, stars, links };
}

import { STAR_COLOURS, type SkyTone } from '@/styles/nightSky';

import { HALO, type PlacedChart, type PlacedLink, type PlacedStar } from './chartLayout';

// Each kind of mark is one path, so that a figure costs the same few views whatever its size.

export function linksPath(links: readonly PlacedLink[]) {
  'worklet';
  return links.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');
}

export function discsPath(stars: readonly PlacedStar[], scale: number) {
  'worklet';
  return stars
    .map(({ x, y, radius }) => {
      const r = radius * scale;
      return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
    })
    .join('');
}

function sparklesPath(stars: readonly PlacedStar[]) {
  'worklet';
  return stars
    .map(({ x, y, radius }) => {
      const a = radius * 0.28;
      const b = radius - a;
      return `M${x} ${y - radius}l${[a, b, b, a, -b, a, -a, b, -a, -b, -b, -a, b, -a].join(' ')}z`;
    })
    .join('');
}

/** What shines with so many stars lit. Between whole numbers a line runs to the next, which flares. */
export function shinePaths(chart: PlacedChart, lit: number) {
  'worklet';
  const stars = chart.stars.flatMap((star, place) => {
    const flare = Math.min(1, 2 * (lit - place) - 1);
    const radius = star.radius * (flare + 0.8 * Math.sin(flare * Math.PI));
    return flare > 0 ? [{ ...star, radius }] : [];
  });
  const links = chart.links.flatMap(({ from, to, litWith }) => {
    const run = Math.min(1, 1.6 * (lit - litWith + 1));
    const end = { ...to, x: from.x + (to.x - from.x) * run, y: from.y + (to.y - from.y) * run };
    return run > 0 ? [{ from, to: end, litWith }] : [];
  });
  return { halos: discsPath(stars, HALO), links: linksPath(links), stars: sparklesPath(stars) };
}

/** From the back to the front. */
export const SHINE_LAYERS = ['halos', 'links', 'stars'] as const;
export type ShineLayer = (typeof SHINE_LAYERS)[number];

export function shinePaints(on: SkyTone) {
  const { halo, link, star, edge } = STAR_COLOURS[on];
  return {
    halos: { fill: halo },
    links: { stroke: link, strokeWidth: 1.2 },
    stars: { fill: star, stroke: edge, strokeWidth: 0.8, strokeLinejoin: 'round' },
  } as const;
}

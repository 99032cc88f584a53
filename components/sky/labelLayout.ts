import type { Point } from '@/game/sky/constellations';
import type { Size } from '@/types/size';
import { clamp, sum } from '@/utils/numbers';

import { HALO, type PlacedChart, type PlacedLink, type PlacedStar } from './chartLayout';

/** Placed by its middle. */
export interface Box extends Point, Size {}

export interface StarLabel extends Box {
  /** Which of the chart's stars it belongs to. */
  place: number;
  name: string | null;
  date?: string;
}

const LETTER_WIDTH = 6.4;
const LINE_HEIGHT = 14;
const GAP = 2;

/** Room at a chart's edges for the labels of its outermost stars. */
export const LABEL_MARGIN = { x: 48, y: 36 };

/** In a larger figure only the latest star is dated, or text would hide its shape. */
const MOST_DATES = 12;

/** The sides of a square around a star, and places between them. */
const SIDES = [0, -0.5, 0.5, -1, 1].flatMap((along) =>
  [-1, 1].flatMap((side) => [
    { across: along, down: side },
    { across: side, down: along },
  ]),
);

const overlaps = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + GAP &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + GAP;

const distanceFrom = (box: Box, { x, y }: Point) =>
  Math.hypot(
    Math.max(0, Math.abs(x - box.x) - box.width / 2),
    Math.max(0, Math.abs(y - box.y) - box.height / 2),
  );

function isCrossed(box: Box, { from, to }: PlacedLink) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const bounds = {
    x: from.x + dx / 2,
    y: from.y + dy / 2,
    width: Math.abs(dx),
    height: Math.abs(dy),
  };
  const offLine = Math.abs(dx * (box.y - from.y) - dy * (box.x - from.x));
  return (
    overlaps(box, bounds) && 2 * offLine < bounds.width * box.height + bounds.height * box.width
  );
}

function boxesAround(star: PlacedStar, { width, height }: Size, chart: Size): Box[] {
  return SIDES.map(({ across, down }) => {
    const reach = (star.radius * HALO + GAP) / Math.hypot(across, down);
    return {
      x: clamp(
        star.x + across * (reach + width / 2),
        width / 2 + GAP,
        chart.width - width / 2 - GAP,
      ),
      y: clamp(star.y + down * (reach + height / 2), height / 2, chart.height - height / 2),
      width,
      height,
    };
  });
}

/**
 * Finds each star a clear place for its name and date, the named and bright ones first. Where the
 * sky is crowded a label loses its date, and then is left out.
 */
export function placeLabels(chart: PlacedChart, dates: readonly string[], fontScale = 1) {
  const labels: StarLabel[] = [];

  function tryLabel(star: PlacedStar, place: number, date?: string) {
    const lines = [star.name, date].flatMap((line) => (line ? [line.length] : []));
    if (lines.length === 0) return undefined;
    const size = {
      width: (Math.max(...lines) * LETTER_WIDTH + 4) * fontScale,
      height: lines.length * LINE_HEIGHT * fontScale,
    };
    const others = chart.stars.filter((other) => other !== star);
    const crowding = (box: Box) => sum(others.map((other) => distanceFrom(box, other) ** -2));
    const [box] = boxesAround(star, size, chart)
      .filter((each) => {
        const own = distanceFrom(each, star);
        return (
          own >= star.radius * HALO &&
          // Any nearer to another star, and it would seem to name that one.
          others.every((other) => distanceFrom(each, other) > Math.max(own, other.radius * HALO)) &&
          !labels.some((label) => overlaps(label, each)) &&
          !chart.links.some((link) => isCrossed(each, link))
        );
      })
      .map((each) => ({
        each,
        cost: crowding(each) * (each.x === star.x || each.y === star.y ? 1 : 2),
      }))
      .sort((a, b) => a.cost - b.cost);
    return box && { ...box.each, place, name: star.name, date };
  }

  const inTurn = [...chart.stars.entries()].sort(
    ([, a], [, b]) => Number(!a.name) - Number(!b.name) || b.radius - a.radius,
  );
  for (const [place, star] of inTurn) {
    const isDated = chart.stars.length <= MOST_DATES || place === dates.length - 1;
    const label = (isDated && tryLabel(star, place, dates[place])) || tryLabel(star, place);
    if (label) labels.push(label);
  }
  return labels;
}

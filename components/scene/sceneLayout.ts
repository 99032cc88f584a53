import type { Spot } from '@/styles/scene/drawing';
import { LAND_BOX } from '@/styles/scene/lands';
import { indices } from '@/utils/numbers';

/** Things may be drawn this much larger than the land's width allows before they crowd. */
const MOST_CROWDING = 1.1;

/** The land stretches by `across` to fill the width. All that stands on it keeps its shape, at `scale`. */
export interface SceneLayout {
  width: number;
  height: number;
  across: number;
  scale: number;
  /** The figure is the hero, and shrinks less than the rest. */
  figureScale: number;
}

/** The scene that fits a space. It may be lower than the space, and then stands at its foot. */
export function sceneLayout(width: number, mostHeight: number): SceneLayout {
  const across = width / LAND_BOX.width;
  const height = Math.floor(Math.min(mostHeight, LAND_BOX.height * across * MOST_CROWDING));
  const scale = height / LAND_BOX.height;
  return { width, height, across, scale, figureScale: 0.25 + scale * 0.8 };
}

export const stretched = ({ across, scale }: SceneLayout) => `scale(${across} ${scale})`;

export const standAt = ([x, y, size]: [...Spot, ...number[]], { across, scale }: SceneLayout) =>
  `translate(${x * across} ${y * scale}) scale(${size * scale})`;

/** Where along the trail a stretch of XP starts and ends, and where its prize waits. */
export const TRAIL = { start: 166, end: 322, prize: 364 };

export function trailHeightAt(x: number) {
  'worklet';
  return 176 + 6 * Math.sin((x / 200) * Math.PI);
}

export const trailPath = (from: number, to: number) =>
  `M${indices(21)
    .map((index) => from + ((to - from) * index) / 20)
    .map((x) => `${x} ${trailHeightAt(x).toFixed(1)}`)
    .join('L')}`;

/** Where the figure stands, a given part of the way from the cairn to the prize. */
export function trailPlaceAt(along: number) {
  'worklet';
  return TRAIL.start + (TRAIL.end - TRAIL.start) * along;
}

/** The foot of the cairn, and its height. */
export const cairnSpot = (level: number): Spot => [82, 172, 44 + 16 * Math.sqrt(level)];

/** How far along the trail the figure poses, where it hides neither the cairn nor the landmark. */
export const PAST_THE_LANDMARK = 0.94;

import { CAIRN_BOX, cairnWidth } from '@/components/stones/cairnLayout';
import type { Spot } from '@/styles/scene/drawing';
import { LAND_BOX } from '@/styles/scene/land';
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

/** A spot of the land, in points. */
export const onScreen = (
  [x, y, size]: [...Spot, ...number[]],
  { across, scale }: SceneLayout,
): Spot => [x * across, y * scale, size * scale];

export const viewBoxOf = (box: Record<'left' | 'top' | 'width' | 'height', number>) =>
  `${box.left} ${box.top} ${box.width} ${box.height}`;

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

/** Feet stand a little below the middle of the trail. */
const FOOTING = 4;

/** Where the figure's feet are, in points. */
export function footingAt(along: number, { across, scale }: Pick<SceneLayout, 'across' | 'scale'>) {
  'worklet';
  const x = trailPlaceAt(along);
  return { x: x * across, y: (trailHeightAt(x) + FOOTING) * scale };
}

/** How far behind the figure its animal walks. */
export const AT_HEEL = 39;

/** The box of a cairn of so many stones, in points, and how much it enlarges the cairn's own. */
export function cairnFrame(level: number, layout: SceneLayout) {
  const [x, y, height] = onScreen([80, 172, 48 + 12.5 * Math.sqrt(level)], layout);
  return {
    left: x - cairnWidth(height) / 2,
    top: y - height,
    height,
    scale: height / CAIRN_BOX.height,
  };
}

/** How far along the trail the figure poses, where it hides neither the cairn nor the landmark. */
export const PAST_THE_LANDMARK = 0.94;

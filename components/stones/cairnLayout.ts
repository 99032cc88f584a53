import type { Shape } from '@/components/scene/shapes';
import { LEVELS_PER_BAND } from '@/config/ranks';
import { SHADE } from '@/styles/bands';
import { discs } from '@/styles/scene/drawing';
import { memoizeLast } from '@/utils/memoizeLast';
import { indices } from '@/utils/numbers';

import { STONE_BOX, stoneShapes, type PlacedStone } from './stoneLayers';

/** The cairn stands on the bottom edge of a box of this size. */
export const CAIRN_BOX = { width: 130, height: 100 };

export const cairnWidth = (height: number) => (height * CAIRN_BOX.width) / CAIRN_BOX.height;

// A band's stones share their paths, so these let only their dark edges overlap.
const FLATTENED = 0.72;
const COLUMN_STEP = 0.8;
const ROW_STEP = 0.48;

/** By the number of bands in the pile. The more there are, the smaller and plainer each stone. */
const PILE_SHADES = [8, 8, 8, 6, 4, 3, 3];
const CAP_SHADES = 4;

/** The stones in each row, from the ground up to the single one on top. */
function rowsFor(count: number): number[] {
  const height = Math.ceil((Math.sqrt(8 * count + 1) - 1) / 2);
  const surplus = (height * (height + 1)) / 2 - count;
  return indices(height).map((row) => height - row - (row < surplus ? 1 : 0));
}

/** Where each of a walker's stones lies, oldest first. The newest stands upright on top. */
function cairnLayout(count: number, areTiny: boolean) {
  const rows = rowsFor(count);
  const capSize = Math.min(1.7, 0.5 + rows.length * 0.18);
  const capHeight =
    count === 1 ? capSize * 0.38 : 0.5 + (rows.length - 2) * ROW_STEP + capSize * 0.3;
  const unit = Math.min(count === 1 ? 96 : 66, (CAIRN_BOX.height - 4) / (capHeight + capSize / 2));

  const stones = rows
    .flatMap((inRow, row) =>
      indices(inRow).map((place) => {
        const isCap = row === rows.length - 1;
        const tilt = (((row * 3 + place * 2) % 5) - 2) * 5;
        return {
          x: CAIRN_BOX.width / 2 + (place - (inRow - 1) / 2) * COLUMN_STEP * unit,
          y: CAIRN_BOX.height - 3 - (isCap ? capHeight : 0.28 + row * ROW_STEP) * unit,
          scale: (unit * (isCap ? capSize : 1)) / STONE_BOX,
          piled: isCap ? undefined : { tilt, flattened: FLATTENED },
          isTiny: areTiny && !isCap,
        };
      }),
    )
    .map((stone, index): PlacedStone => ({ ...stone, level: index + 1 }));
  const footprint = Math.min(CAIRN_BOX.width, ((rows[0] ?? 1) * COLUMN_STEP + 0.2) * unit);
  return { stones, footprint };
}

const drawCairn = memoizeLast(
  (count: number, first: number, last: number, areTiny: boolean): Shape[] => {
    const { stones, footprint } = cairnLayout(count, areTiny);
    const shadow = discs(`${CAIRN_BOX.width / 2},${CAIRN_BOX.height - 5},${footprint / 2},4.5`);
    const bandsPiled = Math.ceil((count - 1) / LEVELS_PER_BAND);
    return [
      ...(first === 1 && last > 0 ? [{ d: shadow, fill: SHADE, opacity: 0.18 }] : []),
      ...stoneShapes(stones.slice(first - 1, Math.min(last, count - 1)), PILE_SHADES[bandsPiled]),
      ...stoneShapes(stones.slice(count - 1, last), CAP_SHADES),
    ];
  },
);

/** A cairn of so many stones, or only those from `first` to `last`. */
export const cairnShapes = (count: number, first = 1, last = count) =>
  drawCairn(count, first, last, false);

/** For a widget, where a third band leaves each stone only a few points across. */
export const miniatureCairnShapes = (count: number) =>
  drawCairn(count, 1, count, count > 2 * LEVELS_PER_BAND);

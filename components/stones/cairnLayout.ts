import { indices } from '@/utils/numbers';

import { STONE_BOX } from './stoneLayers';

/** The cairn stands on the bottom edge of a box of this size. */
export const CAIRN_BOX = { width: 130, height: 100 };

export const cairnWidth = (height: number) => (height * CAIRN_BOX.width) / CAIRN_BOX.height;

const FLATTENED = 0.76;
const COLUMN_STEP = 0.76;
const ROW_STEP = 0.46;

/** The stones in each row, from the ground up to the single one on top. */
function rowsFor(count: number): number[] {
  const height = Math.ceil((Math.sqrt(8 * count + 1) - 1) / 2);
  const surplus = (height * (height + 1)) / 2 - count;
  return indices(height).map((row) => height - row - (row < surplus ? 1 : 0));
}

/** Where each of a walker's stones lies, oldest first. The newest stands upright on top. */
export function cairnLayout(count: number) {
  const rows = rowsFor(count);
  const capSize = Math.min(1.7, 0.5 + rows.length * 0.18);
  const capHeight =
    count === 1 ? capSize * 0.38 : 0.5 + (rows.length - 2) * ROW_STEP + capSize * 0.3;
  const unit = Math.min(count === 1 ? 96 : 66, (CAIRN_BOX.height - 4) / (capHeight + capSize / 2));

  const transforms = rows.flatMap((inRow, row) =>
    indices(inRow).map((place) => {
      const isCap = row === rows.length - 1;
      const x = CAIRN_BOX.width / 2 + (place - (inRow - 1) / 2) * COLUMN_STEP * unit;
      const y = CAIRN_BOX.height - 3 - (isCap ? capHeight : 0.3 + row * ROW_STEP) * unit;
      const scale = (unit * (isCap ? capSize : 1)) / STONE_BOX;
      const tilt = isCap ? 0 : (((row * 3 + place * 2) % 5) - 2) * 5;
      return `translate(${x} ${y}) scale(${scale} ${scale * (isCap ? 1 : FLATTENED)}) rotate(${tilt})`;
    }),
  );
  const footprint = Math.min(CAIRN_BOX.width, ((rows[0] ?? 1) * COLUMN_STEP + 0.2) * unit);
  return { transforms, footprint };
}

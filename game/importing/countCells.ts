import { readNumber, tidyTyping } from '@/utils/typing/typedNumber';

/** Beyond the record for 24 hours on foot. */
export const MOST_STEPS_IN_A_DAY = 300_000;

const LONGEST_NUMBER = 30;
const DIGITS = /^\d+$/;
const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/;
/** No thousands mark has four digits before it. */
const SURELY_DECIMAL = /^\d{4,}([.,])\d+$/;

/** A lone mark before three digits groups thousands, unless it is known to be the `decimalMark`. */
export function numberIn(cell: string, decimalMark?: string): number | undefined {
  if (cell === '' || cell.length > LONGEST_NUMBER) return undefined;
  if (DIGITS.test(cell)) return Number(cell);
  const text = tidyTyping(cell).replace(/^\+| *steps?$/g, '');
  const isPlain =
    SCIENTIFIC.test(text) || (decimalMark && DIGITS.test(text.replace(decimalMark, '')));
  return isPlain ? Number(text.replace(',', '.')) : readNumber(text, Number.isFinite);
}

const NOTHING = /^([-–—]*|#?n\/?a|null|none|nan)$/i;

/** A column of step counts: 0 for a cell that holds nothing, and undefined for one that is no count. */
export function readCounts(cells: readonly string[]): (number | undefined)[] {
  // Apps that share a sample between two days export parts of a step.
  const decimalMark = cells.find((cell) => SURELY_DECIMAL.test(cell))?.replace(/\d/g, '');
  return cells.map((cell) => {
    const count = NOTHING.test(cell) ? 0 : numberIn(cell, decimalMark);
    if (count === undefined || !(decimalMark || Number.isInteger(count))) return undefined;
    return Math.round(count);
  });
}

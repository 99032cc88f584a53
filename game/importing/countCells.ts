import { readNumber, tidyTyping } from '@/utils/typing/typedNumber';

/** Beyond the record for 24 hours on foot. */
export const MOST_STEPS_IN_A_DAY = 300_000;

const LONGEST_NUMBER = 30;
const DIGITS = /^\d+$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;
const PLAIN_FRACTION = /^\d+[.,](\d\d?|\d{4,})$|^(\d{4,}|0)[.,]\d+$/;
/** Not 6.543, nor the 6.5 that a spreadsheet makes of 6.500. */
const SURELY_DECIMAL =
  /^(\d{4,}|0)[.,]\d+$|^\d+[.,]\d{4,}$|^\d{3}[.,](0?[1-9]|[1-9]\d)$|\d(\D)\d{3}(?!\3)[.,]\d+$/;
const LAST_MARK = /[.,](?=\d+$)/;

/** A lone mark before three digits groups thousands, unless it is known to be the `decimalMark`. */
export function numberIn(cell: string, decimalMark?: string): number | undefined {
  if (cell === '' || cell.length > LONGEST_NUMBER) return undefined;
  if (DIGITS.test(cell)) return Number(cell);
  if (PLAIN_FRACTION.test(cell)) return Number(cell.replace(',', '.'));
  const text = tidyTyping(cell).replace(/^\+| *steps?$/g, '');
  const isPlain =
    SCIENTIFIC.test(text) || (decimalMark && DIGITS.test(text.replace(decimalMark, '')));
  return isPlain ? Number(text.replace(',', '.')) : readNumber(text, Number.isFinite);
}

const NOTHING = /^([-–—]*|#?n\/?a|null|none|nan)$/i;

/**
 * Reads the cells of a column of step counts: 0 for one that holds nothing, and undefined for one
 * that is no count. Apps that share a sample between two rows export parts of a step.
 */
export function countReader(cells: readonly string[], areTimed: boolean) {
  const marked = cells.filter((cell) => LAST_MARK.test(cell));
  const fractions = marked.filter((cell) => PLAIN_FRACTION.test(cell) && !/[.,]0+$/.test(cell));
  // A minute's count is too small to tell by itself.
  const areFractions = areTimed && fractions.length * 2 > marked.length;
  const telling = areFractions ? fractions[0] : marked.find((cell) => SURELY_DECIMAL.test(cell));
  const decimalMark = telling?.match(LAST_MARK)?.[0];
  return (cell: string) => {
    const count = numberIn(cell, decimalMark);
    if (count === undefined) return NOTHING.test(cell) ? 0 : undefined;
    return decimalMark || Number.isInteger(count) || SCIENTIFIC.test(cell) ? count : undefined;
  };
}

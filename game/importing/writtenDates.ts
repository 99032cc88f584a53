import { DATE_FILLER, MONTHS } from '@/config/importWords';
import type { DateOrder } from '@/types/importing';
import type { DateKey } from '@/types/time';
import { tidyTyping } from '@/utils/typing/typedNumber';

import { splitAtTime } from './clockTimes';
import { wordsOf } from './words';
import { isRealDate } from '../time/calendar';

/** A date's three numbers, before their order is known. */
export interface WrittenDate {
  parts: readonly string[];
  /** Set where the spelling allows only one. */
  order?: DateOrder;
}

const LONGEST_DATE = 80;
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:[ T]\d\d:\d\d|$)/;
const DIGITS = /^\d+$/;
const COMPACT = /^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;

const PLACES: Record<DateOrder, [year: number, month: number, day: number]> = {
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
  yearFirst: [0, 1, 2],
};

const monthNamed = (word: string) => MONTHS.findIndex((name) => name.test(word)) + 1;

function orderOf(text: string, [first = '', , last = '']: readonly string[]) {
  if (first.length === 4) return 'yearFirst';
  // No country writes the month first with full stops.
  return last.length === 4 && /\d\. ?\d+\./.test(text) ? 'dayFirst' : undefined;
}

export function writtenDateIn(cell: string): WrittenDate | undefined {
  if (cell.length < 6 || cell.length > LONGEST_DATE) return undefined;
  const standard = ISO.exec(cell) ?? COMPACT.exec(cell);
  if (standard) return { parts: standard.slice(1, 4), order: 'yearFirst' };
  if (DIGITS.test(cell)) return undefined;

  const [text] = splitAtTime(tidyTyping(cell));
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.some(({ length }) => length === 3 || length > 4)) return undefined;
  const words = /[a-z]/.test(text) ? (wordsOf(text).match(/[a-z]+/g) ?? []) : [];
  if (!words.every((word) => monthNamed(word) || DATE_FILLER.test(word))) return undefined;
  if (numbers.length === 3) return { parts: numbers, order: orderOf(text, numbers) };

  // A weekday comes first, and "mardi" begins as "mars" does.
  const month = words.map(monthNamed).findLast(Boolean);
  const [first, last] = numbers;
  if (!month || !first || !last || numbers.length > 2 || /\d ?[-–] ?\d/.test(text))
    return undefined;
  const order = first.length === 4 ? 'yearFirst' : 'dayFirst';
  return { parts: [first, String(month), last], order };
}

export const fullYear = (year: string) =>
  year.length === 2 ? `${year.startsWith('9') ? '19' : '20'}${year}` : year;

/** Undefined if the calendar has no such date. */
export function inOrder(written: WrittenDate, order: DateOrder): DateKey | undefined {
  const [year = '', month = '', day = ''] = PLACES[written.order ?? order].map(
    (place) => written.parts[place],
  );
  const date = `${fullYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isRealDate(date) ? date : undefined;
}

import type { Answers, DateOrder, FileReading } from '@/types/importing';
import type { DateKey, LocalTime } from '@/types/time';
import { forEachInSlices, type LongWork } from '@/utils/longWork';
import { memoize } from '@/utils/memoize';
import { fail, succeed, type Result } from '@/utils/result';
import { tidyTyping } from '@/utils/typing/typedNumber';

import { splitAtTime, timeKeyOf } from './clockTimes';
import {
  instantIn,
  instantReader,
  isLikely,
  spreadsheetDayIn,
  type Midnights,
} from './numberedDates';
import { inOrder, writtenDateIn, type WrittenDate } from './writtenDates';
import { DAY, utcDateAt } from '../time/calendar';

export interface Stamp {
  date: DateKey;
  /** Tells one time of that date from another, and sorts them. Empty if the row has none. */
  time: string;
}

/** A date's spelling, which is read once however many rows share it. */
interface Spelling extends WrittenDate {
  text: string;
  date?: DateKey;
}

const BEYOND_ASCII = /[^ -~]/;

export const isDate = (cell: string) => (writtenDateIn(cell) ?? instantIn(cell)) !== undefined;

/** The orders that fit every date, or all of them if the file mixes its spellings. */
function likelyOrders(dates: readonly WrittenDate[]): DateOrder[] {
  const variety = (place: number) => new Set(dates.map(({ parts }) => parts[place])).size;
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  // Days change more often than years do.
  if (variety(0) < variety(2)) orders.push('yearFirst');
  const fitting = dates.reduce((left, date) => {
    const kept = left.filter((order) => inOrder(date, order));
    const fitsNone = kept.length === 0 && !orders.some((order) => inOrder(date, order));
    return fitsNone ? left : kept;
  }, orders);
  return fitting.length > 0 ? fitting : orders;
}

const readingsOf = (written: WrittenDate, orders: readonly DateOrder[]) =>
  orders.flatMap((order) => {
    const date = inOrder(written, order);
    return date && isLikely(Date.parse(date)) ? [{ order, date }] : [];
  });

/**
 * Studies a column of dates, in which one can settle the order of all. Gives a function for the
 * stamp at each place, which is undefined for a cell that is no date.
 */
export function* dateReader(
  cells: readonly string[],
  time: LocalTime,
  midnights: Midnights,
  { dateOrder, unixClock }: Answers,
): LongWork<Result<(place: number) => Stamp | undefined, FileReading>> {
  const spellings: Spelling[] = [];
  const spellingOf = memoize((text: string) => {
    const written = writtenDateIn(text);
    if (written) spellings.push({ parts: written.parts, order: written.order, text });
    return written && spellings.at(-1);
  });
  const timeIn = memoize(timeKeyOf);
  const spelt: (Spelling | undefined)[] = [];
  const times: string[] = [];
  const unixCells: string[] = [];
  yield* forEachInSlices(cells, (cell) => {
    const [date, clock] = splitAtTime(BEYOND_ASCII.test(cell) ? tidyTyping(cell) : cell);
    const spelling = spellingOf(date);
    spelt.push(spelling);
    times.push(timeIn(clock));
    if (!spelling && instantIn(cell)) unixCells.push(cell);
  });

  const orders = dateOrder ? [dateOrder] : likelyOrders(spellings.filter((date) => !date.order));
  for (const spelling of spellings) {
    const choices = readingsOf(spelling, spelling.order ? [spelling.order] : orders);
    spelling.date = choices[0]?.date;
    if (choices.some(({ date }) => date !== spelling.date)) {
      const question = { about: 'dateOrder', cell: spelling.text, choices } as const;
      return fail({ kind: 'question', question });
    }
  }
  const dateOfInstant = instantReader(unixCells, time, midnights, unixClock);
  if (!dateOfInstant.ok) return dateOfInstant;

  return succeed((place: number) => {
    const date = spelt[place]?.date;
    if (date) return { date, time: times[place] ?? '' };
    const instant = instantIn(cells[place] ?? '');
    if (instant) return { date: dateOfInstant.value(instant), time: String(instant) };
    const day = spreadsheetDayIn(cells[place] ?? '');
    return day ? { date: utcDateAt(day), time: day % DAY ? String(day) : '' } : undefined;
  });
}

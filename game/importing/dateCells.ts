import type { DateOrder, OrderQuestion } from '@/types/importing';
import type { DateKey, LocalTime } from '@/types/time';
import { fail, succeed, type Result } from '@/utils/result';

import { instantIn, midnightReader, roundingOf, spreadsheetDayIn } from './numberedDates';
import { inOrder, writtenDateIn, type WrittenDate } from './writtenDates';

export interface Stamp {
  date: DateKey;
  /** Differs between two stamps of one date only if their times of day do. */
  time: string;
}

/** An earlier date comes from a clock that was never set. */
const EARLIEST_DATE = '1990-01-01';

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
    return date && date >= EARLIEST_DATE ? [{ order, date }] : [];
  });

/** A column of dates, with undefined for a cell that is none. One date can settle the order of all. */
export function readDates(
  cells: readonly string[],
  time: LocalTime,
  answer?: DateOrder,
): Result<(Stamp | undefined)[], OrderQuestion> {
  const written = cells.map(writtenDateIn);
  const orders = answer
    ? [answer]
    : likelyOrders(written.flatMap((date) => (date && !date.order ? date : [])));
  const dateBegunAt = midnightReader(time, roundingOf(cells) !== 'none');
  const stamps: (Stamp | undefined)[] = [];

  for (const cell of cells) {
    const date = written[stamps.length];
    if (date) {
      const choices = readingsOf(date, date.order ? [date.order] : orders);
      const [first] = choices;
      if (choices.some((choice) => choice.date !== first?.date)) {
        return fail({ about: 'dateOrder', cell, choices });
      }
      stamps.push(first && { date: first.date, time: date.time });
    } else {
      const midnight = instantIn(cell) ?? spreadsheetDayIn(cell);
      stamps.push(midnight ? { date: dateBegunAt(midnight), time: cell } : undefined);
    }
  }
  return succeed(stamps);
}

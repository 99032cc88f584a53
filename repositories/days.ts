import { totalOf } from '@/game/days/count';
import { NO_HOURS, blankDay, revise } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import type { Day, DaySettings } from '@/types/day';
import type { Totals } from '@/types/totals';
import type { Month, PastDays } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { memoizeLast } from '@/utils/memoizeLast';

import type { Envelope } from './envelope';
import {
  hoursByDate,
  hoursRow,
  joinRows,
  packDay,
  salvageRows,
  splitRows,
  unpackDay,
} from './packedDays';

export const DAYS = 'days';
/** Followed by a year. */
export const HOURS = 'hours/';

type StoredDays = [month: string, totals: Totals, rows: string][];
type StoredHours = Record<string, string>;

/** A month that has not changed is stored again as it was read. */
const packedMonths = new WeakMap<Month, { rows: string; hours: string }>();

function packMonth(month: Month) {
  const packed = packedMonths.get(month) ?? {
    rows: joinRows(month.days().map(packDay)),
    hours: joinRows(
      month
        .days()
        .filter((day) => day.hours.some(({ steps }) => steps))
        .map(hoursRow),
    ),
  };
  packedMonths.set(month, packed);
  return packed;
}

const hoursNameOf = (month: string) => HOURS + month.slice(0, 4);
const byYear = (pastDays: PastDays) => groupBy(pastDays, ({ key }) => hoursNameOf(key));

/** The data of `days`, and of each year of hours that differs from what is `stored`, by name. */
export function encodePastDays(pastDays: PastDays, stored: PastDays = []): [string, unknown][] {
  const days: StoredDays = pastDays.map((month) => [
    month.key,
    month.totals(),
    packMonth(month).rows,
  ]);
  const [years, storedYears] = [byYear(pastDays), byYear(stored)];
  const hours = [...new Set([...years.keys(), ...storedYears.keys()])].flatMap((name) => {
    const [months = [], before = []] = [years.get(name), storedYears.get(name)];
    const isSame =
      months.length === before.length && months.every((month, index) => month === before[index]);
    const data = () =>
      Object.fromEntries(months.map((month) => [month.key, packMonth(month).hours]));
    return isSame ? [] : [[name, data()] satisfies [string, StoredHours]];
  });
  return [[DAYS, days], ...hours];
}

const withHours = (days: readonly Day[], rows: readonly string[]) => {
  const hours = hoursByDate(rows);
  return days.map((day): Day => ({ ...day, hours: hours.get(day.date) ?? NO_HOURS }));
};

/** For values that are all intact. No day is unpacked until it is asked for. */
export function decodePastDays(values: ReadonlyMap<string, Envelope>): PastDays {
  return (values.get(DAYS)?.data as StoredDays).map(([key, totals, rows]) => {
    const hours = (values.get(hoursNameOf(key))?.data as StoredHours | undefined)?.[key] ?? '';
    const records = memoizeLast(() => splitRows(rows).map((row) => unpackDay(row)));
    const days = memoizeLast(() => withHours(records(), splitRows(hours)));
    const month: Month = { key, totals: () => totals, records, days };
    packedMonths.set(month, { rows, hours });
    return month;
  });
}

/** Keeps every sound row. A day that lost its own is rebuilt from its hours. */
export function salvagePastDays(values: ReadonlyMap<string, Envelope>, settings: DaySettings) {
  const hourRows = [...values].flatMap(([name, { text }]) =>
    name.startsWith(HOURS) ? salvageRows(text) : [],
  );
  const sound = salvageRows(values.get(DAYS)?.text ?? '').map((row) => unpackDay(row));
  const soundDates = new Set(sound.map((day) => day.date));
  const orphans = hourRows.filter((row) => !soundDates.has(row.slice(0, 10)));
  const rebuilt = [...hoursByDate(orphans)].map(([date, hours]) => {
    const before = sound.findLast((day) => day.date < date);
    return revise(blankDay(date, before ?? settings), { hours, counted: totalOf(hours) });
  });
  return pastDaysOf([...rebuilt, ...withHours(sound, hourRows)]);
}

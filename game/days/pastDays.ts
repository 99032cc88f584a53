import type { Day, DayRecord } from '@/types/day';
import type { DateKey, DateRange } from '@/types/time';
import type { Month, PastDays, Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { memoizeLast } from '@/utils/memoizeLast';

import { blankDay, revise } from './day';
import { NO_TOTALS, joinTotals, totalsOfDays } from './totals';
import { holdsDate, monthOf } from '../time/calendar';

type Days = Pick<Walker, 'pastDays' | 'today'>;
type EveryDay = Days & Pick<Walker, 'laterDays'>;

const newMonth = (key: string, days: readonly Day[]): Month => ({
  key,
  totals: memoizeLast(() => totalsOfDays(days)),
  records: () => days,
  days: () => days,
});

const withClosed = (isClosed: boolean) => (day: Day) =>
  day.isClosed === isClosed ? day : revise(day, { isClosed });
const closed = withClosed(true);
const opened = withClosed(false);

const byDate = (days: readonly Day[]) =>
  [...new Map(days.map((day) => [day.date, day])).values()].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

/** Takes days in any order, and closes them. Of two with one date, the later in the list stands. */
export const pastDaysOf = (days: readonly Day[]): PastDays =>
  [...groupBy(byDate(days).map(closed), (day) => monthOf(day.date))].map(([key, ofMonth]) =>
    newMonth(key, ofMonth),
  );

function withPastDay(pastDays: PastDays, day: Day): PastDays {
  const key = monthOf(day.date);
  const place = pastDays.findLastIndex((month) => month.key < key) + 1;
  const held = pastDays[place]?.key === key ? pastDays[place].days() : [];
  const days = [
    ...held.filter(({ date }) => date < day.date),
    closed(day),
    ...held.filter(({ date }) => date > day.date),
  ];
  const months = pastDays.slice();
  months.splice(place, held.length > 0 ? 1 : 0, newMonth(key, days));
  return months;
}

export const daysOf = (months: PastDays) => months.flatMap((month) => month.days());

/** Unpacks every year, so it is only for backups and repairs. */
export const allDays = ({ pastDays, today, laterDays }: EveryDay) => [
  ...daysOf(pastDays),
  today,
  ...daysOf(laterDays),
];

/** The months of every day but the open one. Only a month that has days on both sides is unpacked. */
export function otherDaysOf({ pastDays, laterDays }: Omit<EveryDay, 'today'>): PastDays {
  if (laterDays.length === 0) return pastDays;
  if (pastDays.at(-1)?.key !== laterDays[0]?.key) return [...pastDays, ...laterDays];
  const shared = pastDaysOf(daysOf([...pastDays.slice(-1), ...laterDays.slice(0, 1)]));
  return [...pastDays.slice(0, -1), ...shared, ...laterDays.slice(1)];
}

/** The reverse of `otherDaysOf`: the days before a date, and those after it. */
export function splitAround(months: PastDays, date: DateKey): Omit<EveryDay, 'today'> {
  const before = months.filter((month) => (month.totals().lastDate ?? date) < date);
  const after = months.filter((month) => (month.totals().firstDate ?? date) > date);
  const rest = daysOf(months.slice(before.length, months.length - after.length));
  return {
    pastDays: [...before, ...pastDaysOf(rest.filter((day) => day.date < date))],
    laterDays: [...pastDaysOf(rest.filter((day) => day.date > date)), ...after],
  };
}

/** Makes any date the open one. No day is lost or changed. */
export function withOpenDate(walker: Walker, date: DateKey): Walker {
  const today = opened(dayOn(walker, date) ?? blankDay(date, walker.profile));
  const months = withPastDay(otherDaysOf(walker), walker.today);
  return { ...walker, ...splitAround(months, date), today };
}

/** Replaces every day. */
export function withAllDays(walker: Walker, days: readonly Day[]): Walker {
  const { date } = walker.today;
  const today = opened(days.findLast((day) => day.date === date) ?? walker.today);
  return { ...walker, ...splitAround(pastDaysOf(days), date), today };
}

export const firstDateOf = ({ pastDays, today }: Days) =>
  pastDays[0]?.totals().firstDate ?? today.date;

export function dayOn(
  { pastDays, today, laterDays = [] }: Days & Partial<EveryDay>,
  date: DateKey,
): Day | undefined {
  if (date === today.date) return today;
  const key = monthOf(date);
  const month = (date < today.date ? pastDays : laterDays).findLast((each) => each.key <= key);
  return month?.key === key ? month.days().find((day) => day.date === date) : undefined;
}

/** The days that have a record, the open one included. */
export function recordsIn({ pastDays, today }: Days, range: DateRange): DayRecord[] {
  const months = { first: monthOf(range.first), last: monthOf(range.last) };
  return pastDays
    .flatMap((month) => (holdsDate(months, month.key) ? month.records() : []))
    .concat(today)
    .filter((day) => holdsDate(range, day.date));
}

/** The closed days from `date` on, and the totals of those before. */
export function splitPastDays(pastDays: PastDays, date: DateKey) {
  const key = monthOf(date);
  const place = pastDays.findLastIndex((month) => month.key < key) + 1;
  const later = pastDays.slice(place).flatMap((month) => month.records());
  const totalsBefore = pastDays
    .slice(0, place)
    .map((month) => month.totals())
    .concat(totalsOfDays(later.filter((day) => day.date < date)))
    .reduce(joinTotals, NO_TOTALS);
  return { totalsBefore, days: later.filter((day) => day.date >= date) };
}

/** A date without a record was never open, so the settings of the day before it still held. */
function settingsOn({ pastDays, today }: Days, date: DateKey) {
  const month = pastDays.findLast((each) => (each.totals().firstDate ?? '') < date) ?? pastDays[0];
  const records = month?.records() ?? [];
  return records.findLast((day) => day.date < date) ?? records[0] ?? today;
}

/** A date's record, or the blank one that it would be given. */
export const dayOrBlank = (walker: Walker, date: DateKey) =>
  dayOn(walker, date) ??
  closed(blankDay(date, date < walker.today.date ? settingsOn(walker, date) : walker.profile));

/** Changes the day of any date. A date without a record is given one. */
export function changeDay(walker: Walker, date: DateKey, change: (day: Day) => Day): Walker {
  const day = change(dayOrBlank(walker, date));
  if (day === dayOn(walker, date)) return walker;
  if (date === walker.today.date) return { ...walker, today: day };
  const side = date < walker.today.date ? 'pastDays' : 'laterDays';
  return { ...walker, [side]: withPastDay(walker[side], day) };
}

/** Sets marks that no figure of a day follows from. */
export const changeDays = (walker: Walker, dates: readonly DateKey[], marks: Partial<Day>) =>
  dates.reduce((next, date) => changeDay(next, date, (day) => ({ ...day, ...marks })), walker);

import type { Day, DayRecord } from '@/types/day';
import type { DateKey, DateRange } from '@/types/time';
import type { Month, PastDays, Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { memoizeLast } from '@/utils/memoizeLast';

import { blankDay, revise } from './day';
import { NO_TOTALS, joinTotals, totalsOfDays } from './totals';
import { holdsDate, monthOf } from '../time/calendar';

type Days = Pick<Walker, 'pastDays' | 'today'>;

const newMonth = (key: string, days: readonly Day[]): Month => ({
  key,
  totals: memoizeLast(() => totalsOfDays(days)),
  records: () => days,
  days: () => days,
});

const withClosed = (isClosed: boolean) => (day: Day) =>
  day.isClosed === isClosed ? day : revise(day, { isClosed });
const closed = withClosed(true);

const byDate = (days: readonly Day[]) =>
  [...new Map(days.map((day) => [day.date, day])).values()].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

/** Takes days in any order, and closes them. Of two with one date, the later in the list stands. */
export const pastDaysOf = (days: readonly Day[]): PastDays =>
  [...groupBy(byDate(days).map(closed), (day) => monthOf(day.date))].map(([key, ofMonth]) =>
    newMonth(key, ofMonth),
  );

export function withPastDay(pastDays: PastDays, day: Day): PastDays {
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

/** Unpacks every year, so it is only for backups, repairs and a corrected clock. */
export const allDays = ({ pastDays, today, laterDays }: Walker) => [
  ...pastDays.flatMap((month) => month.days()),
  today,
  ...laterDays,
];

/** Replaces every day, with `date` as the open one. */
export function withAllDays(walker: Walker, days: readonly Day[], date: DateKey): Walker {
  const [today = walker.today, ...laterDays] = byDate([
    blankDay(date, walker.profile),
    ...days.filter((day) => day.date >= date).map(withClosed(false)),
  ]);
  return {
    ...walker,
    pastDays: pastDaysOf(days.filter((day) => day.date < date)),
    today,
    laterDays,
  };
}

export const firstDateOf = ({ pastDays, today }: Days) =>
  pastDays[0]?.totals().firstDate ?? today.date;

export function dayOn({ pastDays, today }: Days, date: DateKey): Day | undefined {
  if (date >= today.date) return date === today.date ? today : undefined;
  const key = monthOf(date);
  const month = pastDays.findLast((each) => each.key <= key);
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

/** Changes any day up to the open one, however old. A date without a record is given one. */
export function changeDay(walker: Walker, date: DateKey, change: (day: Day) => Day): Walker {
  if (date >= walker.today.date) return { ...walker, today: change(walker.today) };
  const held = dayOn(walker, date);
  const changed = change(held ?? closed(blankDay(date, settingsOn(walker, date))));
  return changed === held ? walker : { ...walker, pastDays: withPastDay(walker.pastDays, changed) };
}

type Mark = 'isDisrupted' | 'isEstimated' | 'hasInferredHours';

export const markDays = (walker: Walker, dates: readonly DateKey[], mark: Mark) =>
  dates.reduce(
    (next, date) => changeDay(next, date, (day) => (day[mark] ? day : { ...day, [mark]: true })),
    walker,
  );

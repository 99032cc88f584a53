import * as v from 'valibot';

import { cutSpan } from '@/game/counting/advance';
import { newLedger, retire } from '@/game/counting/ledger';
import { layOut, rangeOf } from '@/game/counting/spans';
import { pastDaysOf } from '@/game/days/pastDays';
import { totalsOfDays } from '@/game/days/totals';
import { DAY, hourAt, isRealDate } from '@/game/time/calendar';
import { within } from '@/game/time/ranges';
import { newWalker, withLedger } from '@/game/walker/walker';
import type { Day } from '@/types/day';
import type { Ledger, StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { gapsFrom, minutesSchema, withHoursFrom } from './shared';
import { soundFields } from '../collection';
import { COLLECTIONS } from '../collections';
import { dayFigures, dayFrom } from '../dayFigures';
import type { Envelope } from '../envelope';
import { count, dateKey, instant, timeRange } from '../schemas';

/** Format 1 kept when each day began and ended. `steps` are those that this phone counted. */
type TimedDay = StepPoint & { day: Day };

const ROW = /\d{4}-\d\d-\d\d(?:,\d+){9},\d+(?:\.\d+)?;/g;

function unpackRow(row: string): TimedDay {
  const [
    ,
    from = 0,
    length = 0,
    steps = 0,
    bonusXp = 0,
    carried = 0,
    activeMinutes = 0,
    flags = 0,
    dailyGoal = 0,
    strideCm = 0,
    weightKg = 0,
  ] = row.slice(0, -1).split(',').map(Number);
  const day = dayFrom({
    date: row.slice(0, 10),
    steps,
    xpEarned: steps + bonusXp,
    activeMinutes,
    goalMet: (flags & 1) > 0,
    savedByStreakSaver: (flags & 2) > 0,
    dailyGoal,
    strideCm,
    weightKg,
  });
  return { from, to: from + length, steps: steps - carried, day };
}

const daysSchema = v.object({
  archive: v.string(),
  recent: v.string(),
  archiveTally: v.object({ steps: count, totalXp: count, distanceCm: count }),
});

const rowsIn = (text: string) =>
  (text.match(ROW) ?? []).filter((row) => isRealDate(row.slice(0, 10)));

function areDaysWhole(data: unknown, rows: string[]) {
  if (!v.is(daysSchema, data) || rows.join('') !== data.archive + data.recent) return false;
  const isInOrder = rows.every((row, index) => row.slice(0, 10) > (rows[index - 1] ?? ''));
  const { steps, totalXp, distanceCm } = totalsOfDays(
    rowsIn(data.archive).map((row) => unpackRow(row).day),
  );
  const stated = data.archiveTally;
  return (
    isInOrder &&
    steps === stated.steps &&
    totalXp === stated.totalXp &&
    distanceCm === stated.distanceCm
  );
}

const spanSchema = v.pipe(
  v.looseTuple([dateKey, instant, count, count]),
  v.transform(([, from, length, steps]) => ({ from, to: from + length, steps })),
);

const todayEntries = {
  today: v.object({ ...dayFigures, start: instant, minutes: minutesSchema }),
  ledger: v.object({
    countingSince: instant,
    past: v.array(spanSchema),
    current: spanSchema,
    readAt: instant,
    historyDays: count,
    misdated: v.array(v.object({ ...timeRange, steps: count })),
  }),
};

type OldLedger = v.InferOutput<typeof todayEntries.ledger>;

/** Its spans were up to a day long. They keep what they were credited, so no step is added again. */
function migrateLedger(
  old: OldLedger,
  parts: Partial<Walker>,
  today: Day,
  days: TimedDay[],
  zone: string,
) {
  const time = { now: old.current.to, zone };
  const { countingSince, readAt, historyDays, misdated } = old;
  const spans = [...old.past, old.current];
  const stillRead = {
    from: Math.max(rangeOf(spans).from, time.now - historyDays * DAY),
    to: time.now,
  };
  const earlier = days.slice(-historyDays - 1).filter(({ to }) => to <= rangeOf(spans).from);
  const ahead = misdated.filter(({ from }) => from >= time.now);
  const ledger: Ledger = {
    ...newLedger(time),
    countingSince,
    historyDays,
    readAt: historyDays > 0 ? readAt : time.now,
    retired: retire(newLedger(time), [...earlier, ...within(spans, rangeOf(spans)), ...ahead]),
    looksBackUntil: null,
  };
  const walker = { ...newWalker('', { ...today, units: 'metric' }, time), ...parts, today, ledger };
  const past = within(days, stillRead)
    .flatMap(({ day: { date }, ...range }) =>
      layOut(walker, range, { zone, first: date, last: date }),
    )
    .map((span) => ({ ...span, hour: hourAt(span.to - 1, zone), isRelived: false }));
  return cutSpan(withLedger(walker, { past })).ledger;
}

/** Opens the values of format 1 as parts of today's walker, with the names of the damaged ones. */
export function decodeFormat1(values: ReadonlyMap<string, Envelope>, zone: string) {
  const parts: Partial<Walker> = {};
  const damaged: string[] = [];
  // These differ only by fields that have defaults.
  for (const { name, decode } of COLLECTIONS) {
    const value = name === 'today' ? undefined : values.get(name);
    const decoded = value && decode(value.data, value.text, false);
    Object.assign(parts, decoded?.parts);
    if (decoded?.damaged) damaged.push(name);
  }
  parts.gaps = gapsFrom(values.get('progress')?.data, zone);

  const rows = rowsIn(values.get('days')?.text ?? '');
  if (!areDaysWhole(values.get('days')?.data, rows)) damaged.push('days');
  const days = rows.map(unpackRow);
  parts.pastDays = pastDaysOf(days.map(({ day }) => day));

  const open = soundFields(todayEntries, values.get('today')?.data);
  if (open.damaged && values.has('today')) damaged.push('today');
  const { today, ledger } = open.fields;
  if (!today) return { parts, damaged };
  const day = (parts.today = withHoursFrom(dayFrom(today), today.start, today.minutes, zone));
  if (!ledger) return { parts, damaged };
  days.push({ from: today.start, to: ledger.current.to, steps: 0, day });
  parts.ledger = migrateLedger(ledger, parts, day, days, zone);
  return { parts, damaged };
}

import * as v from 'valibot';

import { cutSpan } from '@/game/counting/advance';
import { horizonOf, newLedger } from '@/game/counting/ledger';
import { stepsOf } from '@/game/counting/points';
import { layOut } from '@/game/counting/spans';
import { pastDaysOf } from '@/game/days/pastDays';
import { isRealDate } from '@/game/time/calendar';
import { inOrder, within } from '@/game/time/ranges';
import { newWalker, withLedger } from '@/game/walker/walker';
import type { Day } from '@/types/day';
import type { Ledger } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { gapsFrom, minutesSchema, withHoursFrom } from './shared';
import { soundFields } from '../collection';
import { COLLECTIONS } from '../collections';
import { dayFigures, dayFrom } from '../dayFigures';
import type { Envelope } from '../envelope';
import { count, dateKey, instant, timeRange } from '../schemas';

/** Format 1 kept when each day began and ended. */
type TimedDay = TimeRange & { day: Day };

const ROW = /\d{4}-\d\d-\d\d(?:,\d+){9},\d+(?:\.\d+)?;/g;

function unpackRow(row: string): TimedDay {
  const [
    ,
    from = 0,
    length = 0,
    steps = 0,
    bonusXp = 0,
    ,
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
  return { from, to: from + length, day };
}

const daysSchema = v.object({
  archive: v.string(),
  recent: v.string(),
  archiveTally: v.object({ steps: count }),
});

const rowsIn = (text: string) =>
  (text.match(ROW) ?? []).filter((row) => isRealDate(row.slice(0, 10)));

function areDaysWhole(data: unknown, rows: string[]) {
  if (!v.is(daysSchema, data) || rows.join('') !== data.archive + data.recent) return false;
  return stepsOf(rowsIn(data.archive).map((row) => unpackRow(row).day)) === data.archiveTally.steps;
}

const todayEntries = {
  today: v.object({ ...dayFigures, start: instant, minutes: minutesSchema }),
  ledger: v.object({
    countingSince: instant,
    current: v.looseTuple([dateKey, instant, count]),
    readAt: instant,
    historyDays: count,
    misdated: v.array(v.object({ ...timeRange, steps: count })),
  }),
};

type OldLedger = v.InferOutput<typeof todayEntries.ledger>;

const lastSeenBy = ({ current: [, from, length] }: OldLedger) => from + length;

/** All that the phone remembers is read again, which gives those days their hours and adds no step. */
function migrateLedger(
  old: OldLedger,
  parts: Partial<Walker>,
  today: Day,
  days: TimedDay[],
  zone: string,
) {
  const time = { now: lastSeenBy(old), zone };
  const { countingSince, readAt, historyDays, misdated } = old;
  const ledger: Ledger = {
    ...newLedger(time),
    countingSince,
    historyDays,
    readAt: historyDays > 0 ? readAt : time.now,
    retired: inOrder(misdated),
    looksBackUntil: null,
  };
  const walker = { ...newWalker('', { ...today, units: 'metric' }, time), ...parts, today, ledger };
  const remembered = { from: Math.max(countingSince, horizonOf(ledger)), to: time.now };
  const past = within(days, remembered)
    .flatMap(({ day: { date }, ...range }) =>
      layOut(walker, range, { zone, first: date, last: date }),
    )
    .map((span) => ({ ...span, isShared: true }));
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
  const day = (parts.today = dayFrom(today));
  if (!ledger) return { parts, damaged };

  // Minutes that history has yet to confirm may lie in the wrong hour.
  if (ledger.historyDays === 0 || ledger.readAt >= lastSeenBy(ledger)) {
    parts.today = withHoursFrom(day, today.start, today.minutes, zone);
  }
  days.push({ from: today.start, to: lastSeenBy(ledger), day });
  parts.ledger = migrateLedger(ledger, parts, day, days, zone);
  return { parts, damaged };
}

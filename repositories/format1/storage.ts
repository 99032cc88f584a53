import * as v from 'valibot';

import { newLedger } from '@/game/counting/ledger';
import { pastDaysOf } from '@/game/days/pastDays';
import { totalsOfDays } from '@/game/days/totals';
import { dateAt, isRealDate } from '@/game/time/calendar';
import { joined, within } from '@/game/time/ranges';
import type { Day } from '@/types/day';
import type { Instant, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { gapsFrom, minutesSchema, withExcuseFor, withHoursFrom } from './shared';
import { soundFields } from '../collection';
import { decodeUnchanged } from '../collections';
import { dayFigures, dayFrom } from '../dayFigures';
import type { Envelope } from '../envelope';
import { BOOSTED, cutsAt, startOfLog, historyFrom } from '../oldSpans';
import { count, dateKey, instant, timeRange } from '../schemas';
import { unzonedTimeline, type KnownGap } from '../unzonedTimeline';

interface TimedDay extends TimeRange {
  day: Day;
}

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
  return { from, to: from + length, day: withExcuseFor(day, length) };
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
  v.looseTuple([dateKey, instant, count, count, count, count]),
  v.transform(([date, from, length, steps, , flags]) => ({
    date,
    from,
    to: from + length,
    steps,
    isBoosted: (flags & BOOSTED) > 0,
  })),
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

interface Counted {
  days: Day[];
  start: Instant;
  gaps: KnownGap[];
}

function migrateLedger(old: OldLedger, { days, start, gaps }: Counted, zone: string) {
  const now = old.current.to;
  const readAt = old.historyDays > 0 ? Math.min(old.readAt, now) : now;
  const spans = [...old.past, old.current];
  const misfiled = within(spans, { from: 0, to: readAt }).filter(({ from, to, date }) =>
    [from, to - 1].some((at) => dateAt(at, zone) !== date),
  );
  const loggedFrom = startOfLog(spans, misfiled, readAt, zone);
  return {
    ledger: {
      ...newLedger({ now, zone }),
      countingSince: old.countingSince,
      readAt,
      history: historyFrom(old.historyDays, readAt),
    },
    timeline: {
      ...unzonedTimeline({ time: { from: start, to: readAt }, gaps, loggedFrom, zone }),
      cuts: cutsAt(loggedFrom, zone, spans, days),
      barred: joined(within(old.misdated, { from: now, to: Infinity })),
    },
  } satisfies Partial<Walker>;
}

/** Opens the values of format 1 as parts of today's walker, with the names of the damaged ones. */
export function decodeFormat1(values: ReadonlyMap<string, Envelope>, zone: string) {
  const { parts, damaged } = decodeUnchanged(values);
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
  days.push({ from: today.start, to: ledger.current.to, day });
  const start = parts.profile ? Date.parse(parts.profile.createdAt) : ledger.countingSince;
  const times = new Map(days.map((each) => [each.day.date, each]));
  const gaps = gapsFrom(values.get('progress')?.data, times, zone);
  const counted = { days: days.map((each) => each.day), start, gaps };
  return { parts: { ...parts, ...migrateLedger(ledger, counted, zone) }, damaged };
}

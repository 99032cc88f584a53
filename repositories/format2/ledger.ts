import * as v from 'valibot';

import { DISRUPTION } from '@/game/clock/travel';
import { counterAt } from '@/game/counting/counter';
import { newLedger } from '@/game/counting/ledger';
import { blankDay } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { clockHourAt, dateAt, datesIn, offsetAt, shiftDate } from '@/game/time/calendar';
import { joined, within } from '@/game/time/ranges';
import type { Day, Excuse } from '@/types/day';
import type { DateKey, Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { counterReading } from '../ledger';
import { BOOSTED, cutsAt, startOfLog, historyFrom } from '../oldSpans';
import { count, dateKey, instant, timeRange, zone } from '../schemas';
import { unzonedTimeline, type KnownGap } from '../unzonedTimeline';

/** The clock had been in the span before, so some of its steps were credited to another date. */
const RELIVED = 16;

/** Rows of `start,length,steps[,date,hour,recorded,flags]`. A start counts from the end before. */
const spansSchema = v.pipe(
  v.string(),
  v.transform((text) => {
    let to = 0;
    return (text ? text.split(';') : []).map((row) => {
      const [start = '', length = '', steps, date = '', hour, , flags] = row.split(',');
      const from = to + parseInt(start, 36);
      to = from + parseInt(length, 36);
      const isBoosted = (Number(flags) & BOOSTED) > 0;
      const isRelived = (Number(flags) & RELIVED) > 0;
      return { from, to, steps: Number(steps), date, hour: Number(hour), isBoosted, isRelived };
    });
  }),
);

export const ledgerSchema = v.object({
  countingSince: instant,
  seenAt: instant,
  zone,
  past: spansSchema,
  current: spansSchema,
  retired: spansSchema,
  readAt: instant,
  historyDays: count,
  counter: v.nullable(v.object(counterReading)),
  installId: v.nullable(v.string()),
  lostAccess: v.boolean(),
  move: v.nullable(
    v.object({ ...timeRange, first: dateKey, last: dateKey, zones: v.tuple([zone, zone]) }),
  ),
  doubt: v.nullable(v.object({ fellFrom: instant, fellTo: instant, readAt: instant })),
});

type OldLedger = v.InferOutput<typeof ledgerSchema>;

interface Counted {
  /** Every day, oldest first. */
  days: Day[];
  today: Day;
  start: Instant;
  gaps: KnownGap[];
}

/** Format 2 excused the days of a flight only once it was read, and of a fall once it was answered for. */
function excuseUnsettledDays(old: OldLedger, { days, today }: Counted) {
  const { move, doubt } = old;
  const byDate = new Map(days.map((day) => [day.date, day]));
  function excuseDates(first: DateKey, last: DateKey, excuse: Excuse) {
    const dates = datesIn({ first, last }).filter(
      (date) => date >= (days[0] ?? today).date && !byDate.get(date)?.excuse,
    );
    for (const date of dates)
      byDate.set(date, {
        ...(byDate.get(date) ?? blankDay(date, today)),
        isClosed: date !== today.date,
        excuse,
      });
    return dates;
  }

  const [before = 0, after = 0] = move?.zones.map((each) => offsetAt(move.to, each)) ?? [];
  if (move && Math.abs(after - before) >= DISRUPTION) excuseDates(move.first, move.last, 'travel');
  const excused = doubt
    ? excuseDates(
        shiftDate(dateAt(doubt.fellTo, old.zone), -6),
        dateAt(old.seenAt, old.zone),
        'clock',
      )
    : [];
  const all = [...byDate.keys()].sort().flatMap((date) => byDate.get(date) ?? []);
  return {
    pastDays: pastDaysOf(all.filter(({ date }) => date < today.date)),
    today: byDate.get(today.date),
    laterDays: pastDaysOf(all.filter(({ date }) => date > today.date)),
    falls: doubt
      ? [{ from: doubt.fellFrom, to: doubt.fellTo, backAt: null, isUndone: false, excused }]
      : [],
  };
}

function timelineOf(old: OldLedger, { days, start, gaps }: Counted) {
  const { seenAt, readAt, move, doubt } = old;
  const home = move?.zones[0] ?? old.zone;
  const landing = move ? [{ from: move.to, zone: old.zone }] : [];
  const spans = [...old.past, ...old.current];
  const misfiled = spans.filter(({ from, date, hour, isRelived }) => {
    const logged = clockHourAt(from, home);
    return (
      from < (move?.from ?? Infinity) &&
      (logged.date !== date || logged.hour !== hour) &&
      !isRelived
    );
  });
  const loggedFrom = doubt ? seenAt : startOfLog(spans, misfiled, readAt, home);
  const time = { from: start, to: Math.max(readAt, doubt?.readAt ?? 0) };
  const timeline = unzonedTimeline({ time, gaps, loggedFrom, zone: home });
  return {
    ...timeline,
    zones: [...timeline.zones.filter(({ from }) => from < (move?.to ?? Infinity)), ...landing],
    move: move && { from: move.from, to: move.to },
    cuts: doubt ? [] : cutsAt(loggedFrom, home, spans, days),
    // These steps were moved to other dates, and the phone still has them where they were.
    barred: joined([
      ...spans.filter(({ isRelived }) => isRelived),
      ...(doubt
        ? [{ from: doubt.fellTo, to: seenAt }]
        : within(old.retired, { from: seenAt, to: Infinity })),
    ]),
  };
}

/** Turns format 2's ledger into today's ledger and timeline. */
export function migrateLedger(old: OldLedger, counted: Counted): Partial<Walker> {
  const { countingSince, installId, seenAt, readAt, lostAccess } = old;
  const { falls, ...days } = excuseUnsettledDays(old, counted);
  return {
    ...days,
    ledger: {
      ...newLedger({ now: seenAt, zone: old.zone }),
      ...{ countingSince, installId, readAt, lostAccess },
      history: historyFrom(old.historyDays, readAt),
      counter: old.counter && counterAt(old.counter, readAt),
    },
    timeline: { ...timelineOf(old, counted), falls },
  };
}

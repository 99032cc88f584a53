import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '@/config/settings';
import { zoneAt } from '@/game/clock/zoneLog';
import { newLedger } from '@/game/counting/ledger';
import { stepsOf } from '@/game/counting/points';
import { tallyOf } from '@/game/counting/tally';
import { daysOf, pastDaysOf } from '@/game/days/pastDays';
import { datesOf } from '@/game/duels/duel';
import { HOUR, clockHourAt, holdsDate, startOfDate } from '@/game/time/calendar';
import { joined, within } from '@/game/time/ranges';
import type { Day } from '@/types/day';
import type { Walker } from '@/types/walker';

import { gapSchema } from './shared';
import { soundFields } from '../collection';
import { decodeUnchanged } from '../collections';
import { salvagePastDays } from '../days';
import type { Envelope } from '../envelope';
import { JOURNAL } from '../journal';
import { counterReading } from '../ledger';
import { looseDay } from '../looseDay';
import { soundRows } from '../rows';
import { count, instant, timeRange, zone } from '../schemas';
import { visitSchema } from '../today';
import { unzonedTimeline, type KnownGap } from '../unzonedTimeline';

/** Its rows read as today's do, but the flag for Health marked a day that travel or a clock disrupted. */
const migrateDay = (day: Day): Day => ({
  ...day,
  hasHealthSteps: false,
  excuse: day.hasHealthSteps || day.isEstimated ? 'earlierRelease' : null,
});

/** Rows of `start,length,steps[,date,hour,…]`. Each start counts from the end before, in base 36. */
const spans = v.pipe(
  v.string(),
  v.transform((text) => {
    let to = 0;
    return (text ? text.split(';') : []).map((row) => {
      const [start = '', length = '', , date, hour] = row.split(',');
      const from = to + parseInt(start, 36);
      to = from + parseInt(length, 36);
      return { from, to, date, hour: Number(hour) };
    });
  }),
);

const oldDay = v.pipe(looseDay, v.transform(migrateDay));

const todayEntries = {
  today: oldDay,
  laterDays: v.array(oldDay),
  lastVisit: visitSchema,
  ledger: v.object({
    countingSince: instant,
    seenAt: instant,
    zone,
    past: spans,
    current: spans,
    retired: spans,
    readAt: instant,
    historyDays: count,
    counter: v.nullable(v.object(counterReading)),
    installId: v.nullable(v.string()),
    lostAccess: v.boolean(),
    move: v.nullable(v.object({ ...timeRange, zones: v.tuple([zone, zone]) })),
    doubt: v.nullable(v.object({ fellFrom: instant, fellTo: instant, readAt: instant })),
  }),
};

type OldLedger = v.InferOutput<typeof todayEntries.ledger>;

function migrateLedger(old: OldLedger, today: Day, start: number, gaps: KnownGap[]) {
  const { countingSince, installId, seenAt, readAt, lostAccess, move, doubt } = old;
  const zones = [
    { from: 0, zone: move?.zones[0] ?? old.zone },
    ...(move ? [{ from: move.to, zone: old.zone }] : []),
  ];
  // The log begins early enough for steps that history was still holding back, where the spans agree.
  const lastAstray = [...old.past, ...old.current].findLast(({ from, date, hour }) => {
    const logged = clockHourAt(from, zoneAt(zones, from));
    return from < (move?.from ?? Infinity) && (logged.date !== date || logged.hour !== hour);
  });
  const lagging = clockHourAt(readAt, old.zone).to - 3 * HOUR;
  const wanted = Math.min(lagging, startOfDate(today.date, old.zone));
  const loggedFrom = doubt ? seenAt : Math.max(lastAstray?.to ?? 0, wanted);
  const time = { from: start, to: Math.max(readAt, doubt?.readAt ?? 0) };
  const isCut = today.steps > 0 && !doubt && clockHourAt(seenAt, old.zone).date === today.date;
  return {
    ledger: {
      ...newLedger({ now: seenAt, zone: old.zone }),
      ...{ countingSince, installId, readAt, lostAccess },
      history:
        old.historyDays > 0
          ? { days: old.historyDays, answeredAt: readAt, finishedAt: 0, revision: 0 }
          : null,
      counter: old.counter && { ...old.counter, answeredAt: readAt, stepsAhead: 0 },
    },
    timeline: {
      ...unzonedTimeline({ time, gaps, loggedFrom, zone: old.zone }),
      zones,
      move: move && { from: move.from, to: move.to },
      cuts: isCut ? [{ ...tallyOf(today), at: seenAt }] : [],
      // These steps were moved to other dates, and the phone still has them where they were.
      barred: joined([
        ...(doubt ? [{ from: doubt.fellTo, to: seenAt }] : []),
        ...within(doubt ? [] : old.retired, { from: seenAt, to: Infinity }),
      ]),
      falls: doubt
        ? [{ from: doubt.fellFrom, to: doubt.fellTo, backAt: null, isUndone: false, excused: [] }]
        : [],
    },
  } satisfies Partial<Walker>;
}

const earlierEntries = {
  earlier: v.object({
    answer: v.nullable(v.picklist(['accepted', 'declined'])),
    days: v.array(looseDay),
  }),
};

/** Of the steps that it kept from before onboarding, only what a duel took in is kept. */
function migrateEarlierSteps(parts: Partial<Walker>, diary: unknown): Partial<Walker> {
  const { earlier } = soundFields(earlierEntries, diary).fields;
  if (!earlier) return {};
  const firstDate = parts.pastDays?.[0]?.totals().firstDate ?? parts.today?.date;
  const uncounted = earlier.days.filter(
    ({ date }) => earlier.answer !== 'accepted' || date !== firstDate,
  );
  return {
    ...(parts.progress && { progress: { ...parts.progress, earlierStepsAnswer: earlier.answer } }),
    duels: (parts.duels ?? []).map((duel) => {
      const taken = uncounted.filter(({ date }) => holdsDate(datesOf(duel), date));
      return duel.earlierSteps > 0 ? { ...duel, earlierSteps: stepsOf(taken) } : duel;
    }),
  };
}

/** Opens the values of format 2 as parts of today's walker, with the names of the damaged ones. */
export function decodeFormat2(values: ReadonlyMap<string, Envelope>) {
  const { parts } = decodeUnchanged(values);
  const days = daysOf(salvagePastDays(values, parts.profile ?? DEFAULT_SETTINGS)).map(migrateDay);
  const open = values.get('today');
  const { ledger, laterDays = [], ...rest } = soundFields(todayEntries, open?.data).fields;
  Object.assign(parts, rest, { pastDays: pastDaysOf(days), laterDays: pastDaysOf(laterDays) });
  Object.assign(parts, migrateEarlierSteps(parts, values.get('diary')?.data));

  if (ledger && parts.today && open?.isIntact) {
    const gaps = soundRows(gapSchema, values.get('gaps')?.data, values.get('gaps')?.text ?? '');
    const start = parts.profile ? Date.parse(parts.profile.createdAt) : ledger.countingSince;
    Object.assign(parts, migrateLedger(ledger, parts.today, start, gaps.rows));
  }
  const isDamaged = (name: string) => name !== JOURNAL && !values.get(name)?.isIntact;
  return { parts, damaged: [...values.keys()].filter(isDamaged) };
}

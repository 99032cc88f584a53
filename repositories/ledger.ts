import * as v from 'valibot';

import { newSpan } from '@/game/counting/spans';
import type { Ledger, Span, StepPoint } from '@/types/ledger';
import { memoizeLast } from '@/utils/memoizeLast';

import { stretchEntries } from './gaps';
import { looseDay, packLooseDay } from './looseDay';
import { packFlags, unpackFlags } from './packedDays';
import { count, dateKey, hour, instant, timeRange, zone } from './schemas';

const SPAN_FLAGS = ['isBoosted', 'isShared', 'isDoubted', 'needsMinutes', 'isRelived'] as const;

/** Each row has its start as the time since the row before ended, which is mostly 0. */
const packRanges = <Point extends StepPoint>(more: (point: Point) => unknown[]) =>
  // Every live step stores the ledger, and changes none of its lists.
  memoizeLast((points: readonly Point[]) =>
    points
      .map((point, index) => {
        const start = point.from - (points[index - 1]?.to ?? 0);
        return [
          start.toString(36),
          (point.to - point.from).toString(36),
          point.steps,
          ...more(point),
        ].join();
      })
      .join(';'),
  );

const packedRanges = <Point>(row: RegExp, unpack: (point: StepPoint, more: string[]) => Point) =>
  v.pipe(
    v.string(),
    v.transform((text) => (text ? text.split(';') : [])),
    v.everyItem((each) => row.test(each)),
    v.transform((rows) => {
      let to = 0;
      return rows.map((each) => {
        const [start = '', length = '', steps, ...more] = each.split(',');
        const from = to + parseInt(start, 36);
        to = from + parseInt(length, 36);
        return unpack({ from, to, steps: Number(steps) }, more);
      });
    }),
  );

const spanFields = (span: Span) => [
  span.date,
  span.hour,
  span.recorded,
  packFlags(SPAN_FLAGS, span),
];
const [packPast, packCurrent] = [packRanges(spanFields), packRanges(spanFields)];
const packRetired = packRanges(() => []);

const spans = packedRanges(
  /^-?\w+,\w+,\d+,\d{4}-\d\d-\d\d(,\d+){3}$/,
  (point, [date = '', atHour, recorded, flags]): Span => ({
    ...newSpan(point, date, Number(atHour)),
    recorded: Number(recorded),
    ...unpackFlags(SPAN_FLAGS, Number(flags)),
  }),
);

export const packLedger = (ledger: Ledger) => ({
  ...ledger,
  past: packPast(ledger.past),
  current: packCurrent([ledger.current]),
  retired: packRetired(ledger.retired),
  doubt: ledger.doubt && { ...ledger.doubt, days: ledger.doubt.days.map(packLooseDay) },
});

const counted = v.object({ steps: count, bonusXp: count, activeMinutes: count });

export const ledgerSchema = v.object({
  countingSince: instant,
  seenAt: instant,
  zone,
  past: spans,
  current: v.pipe(
    spans,
    v.length(1),
    v.transform(([span]) => span as Span),
  ),
  retired: packedRanges(/^-?\w+,\w+,\d+$/, (point) => point),
  readAt: instant,
  historyDays: count,
  counter: v.nullable(v.object({ steps: count, bootCount: v.number(), sinceBootMs: v.number() })),
  installId: v.nullable(v.string()),
  lostAccess: v.boolean(),
  failures: v.nullable(v.object({ hours: count, firstAt: instant, lastAt: instant })),
  silentSince: v.nullable(instant),
  looksBackUntil: v.nullable(instant),
  move: v.nullable(v.object(stretchEntries)),
  handovers: v.array(v.object({ ...timeRange, date: dateKey, hour, saved: counted })),
  leftBehind: v.nullable(v.object({ ...timeRange, correctedAt: instant })),
  absence: v.nullable(v.object(timeRange)),
  doubt: v.nullable(
    v.object({
      fellFrom: instant,
      fellTo: instant,
      aheadSince: instant,
      readAt: instant,
      days: v.array(looseDay),
    }),
  ),
});

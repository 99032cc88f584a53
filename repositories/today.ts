import * as v from 'valibot';

import type { Span } from '@/types/ledger';

import { soundFields, type Collection } from './collection';
import { minutesSchema, packMinutes } from './minuteRuns';
import { count, dateKey, dayFigures, instant } from './schemas';

const BOOSTED = 1;
const FULLY_WATCHED = 2;

const packSpan = (span: Span) => [
  span.date,
  span.from,
  span.to - span.from,
  span.steps,
  span.settledSteps,
  (span.boosted ? BOOSTED : 0) | (span.fullyWatched ? FULLY_WATCHED : 0),
];

const spanSchema = v.pipe(
  v.tuple([dateKey, instant, count, count, count, count]),
  v.transform(([date, from, length, steps, settledSteps, flags]): Span => ({
    date,
    from,
    to: from + length,
    steps,
    watchSteps: steps,
    settledSteps,
    boosted: (flags & BOOSTED) > 0,
    fullyWatched: (flags & FULLY_WATCHED) > 0,
  })),
);

const entries = {
  today: v.object({ ...dayFigures, start: instant, carriedSteps: count, minutes: minutesSchema }),
  ledger: v.object({
    countingSince: instant,
    past: v.array(spanSchema),
    current: spanSchema,
    readAt: instant,
    settledAt: instant,
    historyDays: count,
    recordingSince: v.nullable(instant),
    failingSince: v.nullable(instant),
    leftAt: instant,
    misdated: v.array(v.object({ from: instant, to: instant, steps: count })),
  }),
};

/** The only value that a live step rewrites. */
export const todayCollection: Collection = {
  name: 'today',
  holds: ['today', 'ledger'],

  encode: ({ today, ledger }) => ({
    today: { ...today, minutes: packMinutes(today.minutes) },
    ledger: { ...ledger, past: ledger.past.map(packSpan), current: packSpan(ledger.current) },
  }),

  decode(data) {
    const { fields, damaged } = soundFields(entries, data);
    // A ledger without its day would hold back steps that the day no longer has.
    return { parts: fields.today ? fields : {}, damaged };
  },
};

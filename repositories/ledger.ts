import * as v from 'valibot';

import { count, instant, zone } from './schemas';

export const counterReading = { steps: count, bootCount: v.number(), sinceBootMs: v.number() };

const counterMemory = v.pipe(
  v.object({
    ...counterReading,
    answeredAt: instant,
    earliestAt: v.optional(v.number()),
    liveSteps: v.optional(count, 0),
    stepsAhead: count,
  }),
  v.transform((counter) => ({ ...counter, earliestAt: counter.earliestAt ?? counter.answeredAt })),
);

const instantIfAny = v.nullable(instant);

export const ledgerSchema = v.object({
  countingSince: instant,
  installId: v.nullable(v.string()),
  seenAt: instant,
  zone,
  readAt: instant,
  filedUntil: instant,
  lostAccess: v.boolean(),
  history: v.nullable(
    v.object({ days: count, answeredAt: instantIfAny, finishedAt: instant, revision: count }),
  ),
  recorder: v.nullable(
    v.object({
      startedAt: instant,
      failedHours: count,
      failedAt: instant,
      lastStepAt: instant,
      foundSilentAt: instantIfAny,
    }),
  ),
  counter: v.nullable(counterMemory),
  health: v.nullable(
    v.object({ answeredAt: instantIfAny, revision: v.nullable(count), addedAt: instantIfAny }),
  ),
});

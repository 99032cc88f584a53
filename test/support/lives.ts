import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/game/time/calendar';

/** Berlin's midnight, four days before its clocks go back. */
const EPOCH = Date.parse('2026-10-20T22:00:00Z');
export const START = EPOCH + 6 * HOUR;
const LIFE_DAYS = 16;

const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const between = (min, max) => fc.noBias(fc.integer({ min, max }));

export const some = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });

/** Half of all that happens is within minutes of a midnight, where the faults live. */
const instantWithin = (days) =>
  fc
    .tuple(between(1, days), fc.oneof(between(0, DAY), between(-12 * MINUTE, 12 * MINUTE)))
    .map(([day, time]) => EPOCH + day * DAY + (day > 4 ? HOUR : 0) + time);

const at = instantWithin(LIFE_DAYS);

export const walksOver = (days = LIFE_DAYS) =>
  some(fc.tuple(instantWithin(days), between(1, 150), between(20, 150)), 2 * days).map((drawn) => {
    let free = START;
    return drawn
      .sort(([a], [b]) => a - b)
      .map(([start, minutes, pace]) => {
        const from = Math.max(start, free);
        free = from + minutes * MINUTE;
        return { from, to: free, steps: minutes * pace };
      });
  });

export const hardware = (...kinds) =>
  fc
    .record({
      kind: fc.constantFrom(...kinds),
      hasHealth: fc.boolean(),
      lag: fc.oneof(fc.constant(0), between(0, 20 * MINUTE)),
      pointGrid: fc.record({ length: between(MINUTE, 15 * MINUTE), offset: between(0, MINUTE) }),
    })
    // Health is never asked about time that was read, so it cannot make up for a last reading's lag.
    .map((phone) => (phone.kind === 'ios' && phone.hasHealth ? { ...phone, lag: 0 } : phone));

const fault = fc.constantFrom(null, null, null, 'fail', 'hang');

export const visits = some(
  fc.record({
    at,
    stay: between(0, 15 * MINUTE),
    batch: between(10 * SECOND, 55 * SECOND),
    fault,
    spike: fc.constantFrom(null, null, 0, 3000, 250_000),
    exit: fc.constantFrom('background', 'kill', 'reboot'),
  }),
  14,
);

export const wakes = fc.oneof(
  fc.constant([]),
  some(fc.record({ at, fault, wake: fc.constant(true) }), 12),
);

export const flights = some(fc.record({ at, zone: fc.constantFrom(...ZONES) }), 3);

export const droppedSubscriptions = some(fc.record({ at, drop: fc.constant(true) }), 1);

const clockError = fc.oneof(
  between(-5 * HOUR, 5 * HOUR),
  fc.constantFrom(-365, -30, -3, -2, -1, 1, 2, 3, 30, 365).map((days) => days * DAY),
);

/** The clock is set wrong, and put right within two days, before a wrong date has caught up. */
export const wrongClocks = some(fc.tuple(at, clockError, between(MINUTE, 2 * DAY)), 1).map(
  (drawn) =>
    drawn.flatMap(([start, error, duration]) => [
      // A clock set back to after the last look just seems to have moved on.
      ...(error < 0 ? [{ at: start + Math.max(-DAY, Math.round(error / 3)), error: 0 }] : []),
      { at: start, error },
      ...(error > 0 && duration > error - 3 * HOUR
        ? [{ at: start + duration - SECOND, error }]
        : []),
      { at: start + (error <= -DAY ? duration % (-error - HOUR) : duration), error: 0 },
    ]),
);

/** No app can tell a change of the clock from time away, unless it is opened on both sides of it. */
export const noticedWrongClocks = wrongClocks.map((changes) =>
  changes.flatMap((change, index) => [
    { at: change.at - SECOND, error: changes[index - 1]?.error ?? 0 },
    change,
  ]),
);

export const settingsChanges = some(
  fc.record({
    at,
    settings: fc.record({ dailyGoal: between(100, 12_000), strideCm: between(20, 200) }),
  }),
  3,
);

export const boosts = some(
  fc
    .tuple(at, between(0, 70 * MINUTE))
    .map(([end, earlier]) => ({ at: end - earlier, boost: true })),
  8,
);

/** Walks and events, with the app in half of all lives unopened for up to 60 days in their midst. */
export const withAnAbsence = (...kinds) =>
  fc.tuple(at, fc.oneof(fc.constant(0), between(1, 60))).chain(([leaves, days]) =>
    fc.record({
      walked: walksOver(LIFE_DAYS + days),
      events: fc.tuple(...kinds).map((drawn) =>
        drawn.flatMap((events) =>
          events.map((event) => {
            // A wrong clock is not left wrong through it.
            const begins = 'error' in event ? events[0].at : event.at;
            return begins < leaves ? event : { ...event, at: event.at + days * DAY };
          }),
        ),
      ),
    }),
  );

export const END = EPOCH + (LIFE_DAYS + 2) * DAY;

export const LIVES = Number(process.env.LIVES ?? 150);
export const seeded = (numRuns) => ({
  numRuns,
  seed: Number(process.env.SEED ?? 30),
  endOnFailure: true,
});

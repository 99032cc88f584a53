import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { between, some } from '../support/lives';

/** The days in which things happen. An absence comes on top of them. */
export const ACTIVE_DAYS = 12;
const LONGEST_ABSENCE = 24;
export const LONGEST_WRONG_CLOCK = 2 * DAY;

const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Havana',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const oneOf = fc.constantFrom;
const maybe = (item) => fc.oneof(fc.constant(null), item);
const duration = (min, max) => between(min / MINUTE, max / MINUTE).map((count) => count * MINUTE);

/** A third of all that happens is near midnight, where the faults live. */
const timeOfDay = fc.oneof(
  duration(6 * HOUR, 22 * HOUR),
  duration(0, DAY),
  duration(DAY - 20 * MINUTE, DAY + 10 * MINUTE),
);

/** Counted from the midnight that began the first day. */
const at = fc.tuple(between(0, ACTIVE_DAYS - 1), timeOfDay).map(([day, time]) => day * DAY + time);

const hardware = fc.record({
  kind: oneOf('ios', 'android', 'android-no-recorder'),
  lag: fc.oneof(fc.constant(0), duration(0, 20 * MINUTE)),
  pointGrid: fc.record({ length: between(MINUTE, 15 * MINUTE), offset: between(0, MINUTE) }),
  writesToHealthConnect: fc.boolean(),
});

const walk = {
  length: duration(MINUTE, 50 * MINUTE),
  pace: between(30, 150),
  carries: oneOf('both', 'both', 'phone', 'watch'),
  /** Which phone, while the walker has two. */
  pocket: oneOf('old', 'new', 'both'),
  watchDelay: fc.oneof(duration(0, 10 * MINUTE), duration(0, 57 * HOUR)),
};

const fault = oneOf(null, null, null, null, 'fail', 'hang');

const visit = {
  stay: fc.oneof(fc.constant(0), duration(0, 12 * MINUTE)),
  exit: oneOf('background', 'kill'),
  /** A walk that begins this long before the app is opened. */
  walk: maybe(fc.record({ ...walk, lead: duration(-5 * MINUTE, 30 * MINUTE) })),
};

const event = (type, fields = {}) => fc.record({ type: fc.constant(type), at, ...fields });

const everyday = fc.oneof(
  { weight: 12, arbitrary: event('open', { ...visit, fault }) },
  { weight: 6, arbitrary: event('wake', { fault, isLocked: fc.boolean() }) },
  { weight: 2, arbitrary: event('reboot') },
  { weight: 1, arbitrary: event('backUp', visit) },
  { weight: 1, arbitrary: event('restore', { ...visit, file: fc.nat(9) }) },
  { weight: 1, arbitrary: event('limitHealth', { reach: maybe(duration(0, 10 * DAY)) }) },
  { weight: 1, arbitrary: event('turnHealthOn', visit) },
  { weight: 1, arbitrary: fc.oneof(event('turnHealthOff'), event('dropRecorder')) },
);

const flight = fc.record({
  wakesBeforeLanding: maybe(duration(10 * MINUTE, 9 * HOUR)),
  opensAfterLanding: maybe(duration(0, 12 * HOUR)),
});

const trip = fc.record({
  at,
  zone: oneOf(...ZONES),
  out: flight,
  length: duration(12 * HOUR, 6 * DAY),
  back: maybe(flight),
});

const opensAround = fc.record({
  before: oneOf(true, true, false),
  after: oneOf(true, true, false),
});

const wrongClock = fc.record({
  at,
  error: fc.oneof(
    duration(-5 * HOUR, 5 * HOUR),
    oneOf(1, -1, 2, -2, 3, -3).map((days) => days * DAY),
    oneOf(7, -7, 30, -30, 365, -365).map((days) => days * DAY),
  ),
  length: duration(10 * MINUTE, LONGEST_WRONG_CLOCK),
  whenSet: opensAround,
  whenPutRight: opensAround,
});

/** A reinstall, or a change to a new phone. */
const move = fc.record({
  at,
  newPhone: maybe(hardware),
  carriedBefore: fc.oneof(fc.constant(0), duration(0, 2 * DAY)),
  /** Below zero, the old phone is backed up after the new one was set up. */
  backupAge: fc.oneof(duration(-HOUR, HOUR), duration(-2 * DAY, 2 * DAY), duration(0, 21 * DAY)),
  begins: oneOf('onboarding', 'acceptingEarlierSteps', 'restoring'),
  restoresAfter: fc.oneof(duration(0, HOUR), duration(0, 2 * DAY)),
  turnsHealthOn: oneOf(null, 'beforeRestoring', 'afterRestoring'),
  healthFillsAfter: maybe(duration(0, 3 * DAY)),
  walk: visit.walk,
});

export const lives = fc.record({
  phone: hardware,
  /** The length of its records. */
  watch: maybe(duration(2 * MINUTE, 10 * MINUTE)),
  acceptsEarlierSteps: fc.boolean(),
  beginsWithHealth: fc.boolean(),
  /** For each day, from the one before the first. */
  walks: fc.array(some(fc.record({ ...walk, time: timeOfDay }), 3), {
    minLength: ACTIVE_DAYS + LONGEST_ABSENCE,
    maxLength: ACTIVE_DAYS + LONGEST_ABSENCE,
  }),
  everyday: some(everyday, 24),
  boosts: some(event('boost', visit), 3),
  trips: some(trip, 2),
  wrongClock: maybe(wrongClock),
  moves: some(move, 2),
  absence: maybe(fc.record({ at, days: between(2, LONGEST_ABSENCE) })),
});

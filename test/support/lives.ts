import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/game/time/calendar';

import { TestPhone, settle } from './TestPhone';

/** Berlin's midnight, four days before its clocks go back. */
const EPOCH = Date.parse('2026-10-20T22:00:00Z');
const START = EPOCH + 8 * HOUR;
const LIFE_DAYS = 16;
const END = EPOCH + (LIFE_DAYS + 2) * DAY;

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

/** Half of all that happens is within minutes of a midnight, where the faults live. */
export const moment = fc
  .tuple(between(1, LIFE_DAYS), fc.oneof(between(0, DAY), between(-12 * MINUTE, 12 * MINUTE)))
  .map(([day, time]) => EPOCH + day * DAY + (day > 4 ? HOUR : 0) + time);

export const some = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });

export const walks = some(fc.tuple(moment, between(1, 150), between(20, 150)), 30).map((drawn) => {
  let free = START;
  return drawn
    .sort(([a], [b]) => a - b)
    .map(([at, minutes, pace]) => {
      const from = Math.max(at, free);
      free = from + minutes * MINUTE;
      return { from, to: free, steps: minutes * pace };
    });
});

export const hardware = fc.record({
  kind: fc.constantFrom('ios', 'android'),
  lag: fc.oneof(fc.constant(0), between(0, 20 * MINUTE)),
  pointGrid: fc.record({ length: between(MINUTE, 15 * MINUTE), offset: between(0, MINUTE) }),
});

export const visits = some(
  fc.record({
    at: moment,
    stay: between(0, 15 * MINUTE),
    batch: between(10 * SECOND, 55 * SECOND),
    fault: fc.constantFrom(null, null, null, 'fail', 'hang'),
    exit: fc.constantFrom('background', 'kill', 'reboot'),
  }),
  14,
);

export const flights = some(fc.record({ at: moment, zone: fc.constantFrom(...ZONES) }), 3);

export const settingsChanges = some(
  fc.record({
    at: moment,
    settings: fc.record({ dailyGoal: between(100, 12_000), strideCm: between(20, 200) }),
  }),
  3,
);

export const boosts = some(
  fc
    .tuple(moment, between(0, 70 * MINUTE))
    .map(([at, earlier]) => ({ at: at - earlier, boost: true })),
  8,
);

/** Plays a life on a new phone and returns it, open and caught up, at the end. */
export async function live({ kind, ...quirks }, walked, events) {
  jest.clearAllTimers();

  const phone = await new TestPhone(kind, START).onboard({ dailyGoal: 4000 });
  Object.assign(phone.sensors, quirks, { walks: walked });
  const boostStarts = [];
  let readAt = START;
  let visit = { until: START, exit: 'kill', batch: MINUTE };

  async function reach(at) {
    if (phone.isOnScreen) await phone.waitUntil(Math.min(at, visit.until), visit.batch);
    if (at < visit.until) return;
    if (visit.exit === 'background') phone.background();
    else phone.kill();
    if (visit.exit === 'reboot') phone.sensors.glitchTo(0);
    phone.sensors.fault = null;
    // The promise holds as long as good readings are at most six days apart.
    while (at > readAt + 6 * DAY) {
      await phone.relaunch((readAt += 6 * DAY));
      phone.kill();
    }
    await phone.waitUntil(at);
  }

  for (const event of [...events].sort((a, b) => a.at - b.at)) {
    await reach(event.at);
    if (event.zone) {
      phone.zone = event.zone;
      continue;
    }
    const { stay = 0, batch = MINUTE, exit = 'kill' } = event;
    visit = { until: event.at + stay, batch, exit };
    phone.sensors.fault = visit.until < readAt + 6 * DAY ? (event.fault ?? null) : null;
    await phone.open();
    if (!phone.sensors.fault) readAt = event.at;
    if (event.settings) await phone.changeSettings(event.settings);
    if (event.boost && (await phone.engine.rewards.boost())) boostStarts.push(event.at);
    await settle();
  }
  await reach(END);
  await phone.relaunch(Math.max(END, (walked.at(-1)?.to ?? 0) + 4 * HOUR));
  phone.kill();
  return Object.assign(phone, { boostStarts });
}

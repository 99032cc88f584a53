import { HOUR, datesFrom } from '@/game/time/calendar';

import { TestPhone, WITH_HISTORY } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

const streakOf = async (days, kind, zone) =>
  walkNightly(
    await new TestPhone(kind, '2026-06-01 08:00', zone).onboard(),
    datesFrom('2026-06-01', days),
  );

describe.each(WITH_HISTORY)('on %s', (kind) => {
  async function eveningInNewYork() {
    const phone = await streakOf(2, kind, 'America/New_York');
    await walkAt(phone, '2026-06-03 10:00', 6000);
    await phone.relaunch('2026-06-03 17:00');
    await walkAt(phone, '2026-06-03 19:30', 2500);
    phone.zone = 'Europe/London';
    return phone;
  }

  test.each([null, 'fail'])(
    'the evening before a flight east stays on its day (first read: %s)',
    async (fault) => {
      const phone = await eveningInNewYork();
      phone.sensors.fault = fault;
      await phone.relaunch('2026-06-04 10:00');
      phone.sensors.fault = null;
      await phone.relaunch('2026-06-04 12:30');
      expect([phone.hours('2026-06-03'), phone.today.steps, phone.game.streak]).toEqual([
        { 10: 6000, 19: 2500 },
        0,
        3,
      ]);
    },
  );

  test('steps on both sides of one unseen flight are each cut in their own zone', async () => {
    const phone = await eveningInNewYork();
    await walkAt(phone, '2026-06-04 09:00', 3000);
    await phone.relaunch('2026-06-04 10:00');
    expect([phone.day('2026-06-03').steps, phone.hours()]).toEqual([8500, { 9: 3000 }]);
  });

  test('the morning before a flight west is today’s, and so is the evening after', async () => {
    const phone = await new TestPhone(kind).onboard();
    await walkAt(phone, '2026-06-01 10:00', 5000);
    await phone.relaunch('2026-06-01 21:00');
    await walkAt(phone, '2026-06-02 07:00', 7000);
    phone.zone = 'America/Los_Angeles';
    await walkAt(phone, '2026-06-02 18:00', 1000);
    await phone.open();
    expect([phone.today.date, phone.stepsByDate]).toEqual([
      '2026-06-02',
      { '06-01': 5000, '06-02': 8000 },
    ]);
  });

  test('with nothing to tell the nights apart, the move was on the latest', async () => {
    const phone = await streakOf(1, kind, 'Europe/Berlin');
    await walkAt(phone, '2026-06-02 12:00', 1000);
    await walkAt(phone, '2026-06-03 12:00', 1000);
    phone.zone = 'Asia/Dubai';
    await phone.relaunch('2026-06-04 09:00');
    expect([phone.hours('2026-06-02'), phone.hours('2026-06-03')]).toEqual([
      { 12: 1000 },
      { 12: 1000 },
    ]);
  });

  test('a date lost over the Pacific with the app open keeps the streak', async () => {
    const phone = await streakOf(3, kind, 'America/Los_Angeles');
    await phone.waitUntil(Date.now() + 15 * HOUR, HOUR);
    phone.zone = 'Australia/Sydney';
    await phone.waitUntil('2026-06-05 06:02');
    expect([phone.today.date, phone.game.streak]).toEqual(['2026-06-05', 3]);
  });

  test.each([
    ['two and a half hours', 'Asia/Kabul', 0],
    ['three hours', 'Asia/Karachi', 2],
  ])('an unmet day that travel cut by %s', async (_, zone, streak) => {
    const phone = await streakOf(2, kind, 'Europe/Berlin');
    await phone.relaunch('2026-06-03 12:00');
    phone.zone = zone;
    await phone.relaunch();
    await phone.relaunch('2026-06-04 08:00');
    expect(phone.game.streak).toBe(streak);
  });
});

test('days that Health fills are cut by the zone of their time', async () => {
  const phone = await streakOf(1, 'ios', 'America/New_York');
  await phone.engine.health.turnOn();
  await walkAt(phone, '2026-06-02 19:30', 2000);
  phone.zone = 'Europe/London';
  await walkAt(phone, '2026-06-05 07:00', 3000);
  await phone.relaunch('2026-06-20 09:00');
  expect([phone.hours('2026-06-02'), phone.hours('2026-06-05')]).toEqual([
    { 19: 2000 },
    { 7: 3000 },
  ]);
});

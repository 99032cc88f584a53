import { HOUR, MINUTE, SECOND } from '@/game/time/calendar';

import { EVERY_PHONE, TestPhone, WITH_HISTORY, runTimers, settle } from '../support/TestPhone';

describe.each(WITH_HISTORY)('on %s', (kind) => {
  test('Closed app', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(1000);
    phone.kill();
    await phone.walk(3000);
    await phone.open();
    expect(phone.today).toMatchObject({ steps: 4000, xpEarned: 4000, activeMinutes: 40 });
  });

  test('Days away', async () => {
    const phone = await new TestPhone(kind).onboard();
    for (const day of [1, 2, 3, 4, 5]) phone.walkDays({ [`2026-06-0${day}`]: 8000 });
    await phone.relaunch('2026-06-06 07:00');
    phone.engine.celebrations.dismiss(phone.celebrating);
    await settle();
    expect(phone.game.streak).toBe(5);

    phone.walkDays({ '2026-06-06': 9000, '2026-06-07': 9000, '2026-06-08': 9000 });
    await phone.relaunch('2026-06-09 07:00');
    expect(phone.game).toMatchObject({ streak: 8, lifetime: { totalXp: 67_000 } });
    expect(phone.state.away).toEqual({ steps: 27_000, xp: 27_000, goalsMet: 3 });
    expect(phone.celebrating).toBe(16);
    phone.engine.celebrations.dismiss(16);
    expect(phone.celebrating).toBeNull();
  });

  test('Late evening', async () => {
    const phone = await new TestPhone(kind).onboard();
    phone.kill();
    await phone.waitUntil('2026-06-01 23:00');
    await phone.walk(1500, 30 * MINUTE);
    await phone.relaunch('2026-06-02 07:00');
    expect(phone.days.map((day) => day.steps)).toEqual([1500, 0]);
  });

  test.each(['before', 'after'])(
    'Two sources, re-read %s the live sensor reports',
    async (order) => {
      const phone = await new TestPhone(kind).onboard();
      await phone.walk(500);
      await phone.relaunch();
      await phone.walk(10);
      phone.sensors.walks.push({ from: Date.now(), to: Date.now() + 9 * SECOND, steps: 15 });
      await runTimers(10 * SECOND);
      if (order === 'after') phone.sensors.deliver();
      await runTimers(6 * MINUTE);
      expect(phone.today.steps).toBe(525);
      phone.sensors.deliver();
      phone.sensors.deliver();
      expect(phone.today.steps).toBe(525);
    },
  );

  test.each([
    ['2026-03-29', '2026-03-28', 2300],
    ['2026-10-25', '2026-10-24', 2500],
  ])('Summer time on %s', async (date, eve, steps) => {
    const phone = await new TestPhone(kind, `${eve} 20:00`).onboard();
    phone.sensors.pointGrid = { length: HOUR, offset: 0 };
    phone.kill();
    await phone.walk(4000, 40 * HOUR);
    await phone.open();
    expect(phone.day(date).steps).toBe(steps);
  });

  test('time spent closed lands in its own hours, and a slow stroll is not active', async () => {
    const phone = await new TestPhone(kind).onboard();
    phone.kill();
    await phone.waitUntil('2026-06-01 09:10');
    await phone.walk(2000);
    await phone.waitUntil('2026-06-01 14:00');
    await phone.walk(1500, 50 * MINUTE);
    await phone.relaunch('2026-06-01 18:00');
    const hours = phone.hours();
    expect([hours[9], hours[14], phone.today.activeMinutes]).toEqual([2000, 1500, 20]);
  });

  test('the live sensor counts on top of history that has yet to arrive', async () => {
    const phone = await new TestPhone(kind).onboard();
    phone.sensors.lag = 10 * MINUTE;
    phone.kill();
    await phone.walk(3000);
    await phone.open();
    const atLaunch = phone.today.steps;
    await phone.walk(50);
    expect(phone.today.steps).toBe(atLaunch + 50);
    await phone.waitUntil(Date.now() + 20 * MINUTE);
    expect(phone.today.steps).toBe(3050);
  });
});

describe.each(EVERY_PHONE)('on %s', (kind) => {
  test('Midnight, open', async () => {
    const phone = await new TestPhone(kind, '2026-06-01 22:18').onboard();
    await phone.walk(10_000);
    await phone.walk(100);
    await phone.waitUntil('2026-06-02 00:00');
    await phone.walk(50);
    expect(phone.days.map((day) => day.steps)).toEqual([10_100, 50]);
  });

  test('Reboot', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(4120);
    phone.reboot();
    await phone.walk(100);
    await phone.open();
    await phone.walk(200);
    expect(phone.today.steps).toBe(4420);
  });

  test('Counter reset', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(600);
    phone.sensors.glitchTo(0);
    await settle();
    await phone.walk(25);
    expect(phone.today.steps).toBe(625);
  });

  test('Phantom step', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(200);
    for (let visit = 0; visit < 10; visit++) {
      await phone.relaunch(Date.now() + MINUTE);
      phone.background();
      await phone.open();
    }
    expect(phone.today.steps).toBe(200);
  });

  test('Install', async () => {
    const phone = new TestPhone(kind);
    await phone.walk(9000);
    await phone.onboard();
    await phone.walk(10);
    await phone.relaunch();
    expect([phone.today.steps, phone.game.level]).toEqual([10, 1]);
  });

  test('Flying west', async () => {
    const phone = await new TestPhone(kind, '2026-06-09 22:00').onboard();
    await phone.walk(9000);
    await phone.waitUntil('2026-06-10 00:18');
    await phone.walk(200);
    phone.zone = 'Europe/London';
    await phone.walk(100);
    await phone.relaunch('2026-06-10 09:00');
    expect(phone.days.map((day) => [day.date, day.steps])).toEqual([
      ['2026-06-09', 9100],
      ['2026-06-10', 200],
    ]);
  });
});

describe('a recorded point across midnight', () => {
  const oneLongPoint = (phone) => {
    const [start, end] = ['2026-06-01 23:58', '2026-06-02 00:02'].map((at) => phone.instant(at));
    const { pointsOf } = phone.sensors;
    phone.sensors.pointsOf = (walk) => {
      if (walk.from >= end) return pointsOf.call(phone.sensors, walk);
      return walk.from === start ? [{ start, end, steps: 200 }] : [];
    };
    phone.sensors.lag = 10 * MINUTE;
  };

  test.each([
    ['is split by time when the app was closed', true, [100, 600]],
    ['stays where the live sensor placed it', false, [20, 680]],
  ])('%s', async (_, isClosed, expected) => {
    const phone = await new TestPhone('android', '2026-06-01 23:50').onboard();
    oneLongPoint(phone);
    if (isClosed) phone.kill();
    await phone.waitUntil('2026-06-01 23:58');
    await phone.walk(20, MINUTE);
    await phone.waitUntil('2026-06-02 00:00');
    await phone.walk(180, 2 * MINUTE);
    phone.walkDays({ '2026-06-02': 500 });
    await phone.relaunch('2026-06-02 12:00');
    expect(phone.days.map((day) => day.steps)).toEqual(expected);
  });
});

describe.each(['android-no-recorder', 'expo-go'])('with no history, on %s', (kind) => {
  test('Spike', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.waitUntil(Date.now() + MINUTE);
    phone.sensors.glitchTo(30_000);
    await settle();
    expect(phone.today.steps).toBe(0);

    phone.background();
    await phone.walk(12_000, 3 * HOUR);
    await phone.open();
    expect(phone.today).toMatchObject({ steps: 12_000, activeMinutes: 180 });
    expect([phone.hours()[9], phone.today.isEstimated]).toEqual([4000, true]);
  });

  test('a lump is shared between the days that it spans', async () => {
    const phone = await new TestPhone(kind, '2026-06-01 23:00').onboard();
    phone.background();
    await phone.walk(4000, 4 * HOUR);
    await phone.open();
    expect(phone.days.map((day) => day.steps)).toEqual([1000, 3000]);
  });

  test('counting goes on after Android destroys and remakes the activity', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(100);
    phone.sensors.listeners.clear();
    phone.stop();
    phone.stop = phone.engine.launch();
    await settle();
    await phone.walk(40);
    expect(phone.today.steps).toBe(140);
  });

  test('the first live steps after hours closed are not shown as counted while away', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.relaunch('2026-06-01 18:00');
    await phone.walk(40);
    expect([phone.today.steps, phone.state.away]).toEqual([40, null]);
  });
});

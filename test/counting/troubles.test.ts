import { DAY, MINUTE } from '@/game/time/calendar';
import { countingProblemOf } from '@/stores/motion';

import { EVERY_PHONE, TestPhone, WITH_HISTORY, settle } from '../support/TestPhone';

describe.each(WITH_HISTORY)('on %s', (kind) => {
  test.each(['fail', 'hang'])('a source that will %s loses nothing', async (fault) => {
    const phone = await new TestPhone(kind).onboard();
    phone.walkDays({ '2026-06-01': 8000, '2026-06-02': 9000 });
    await phone.relaunch('2026-06-02 07:00');

    phone.sensors.fault = fault;
    await phone.relaunch('2026-06-03 07:00');
    expect(phone.game).toMatchObject({ streak: 1, caughtUp: false, lifetime: { steps: 8000 } });
    await phone.waitUntil(Date.now() + 40_000, 5000);
    expect(countingProblemOf(phone.state)).toBe('failed');
    await phone.walk(30);
    expect(phone.today.steps).toBe(30);

    phone.sensors.fault = null;
    await phone.waitUntil(Date.now() + 2 * MINUTE);
    expect(phone.game).toMatchObject({
      streak: 2,
      caughtUp: true,
      lifetime: { steps: 17_030 },
    });
    expect(countingProblemOf(phone.state)).toBeNull();
  });

  test('days that the phone has forgotten keep their steps and are named', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(700);
    phone.walkDays({ '2026-06-03': 9000, '2026-06-29': 9000 });
    await phone.relaunch('2026-06-30 12:00');
    expect([phone.day('2026-06-01').steps, phone.game.lifetime.steps]).toEqual([700, 9700]);
    const unread = { first: '2026-06-01', last: kind === 'ios' ? '2026-06-23' : '2026-06-20' };
    expect(phone.gaps).toMatchObject([{ ...unread, cause: 'forgotten' }]);
    expect(phone.game.streak).toBe(1);
  });

  test('a day whose morning is forgotten still gains its evening', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(3000);
    await phone.relaunch('2026-06-01 14:00');
    phone.kill();
    await phone.waitUntil('2026-06-01 19:00');
    await phone.walk(2000);
    await phone.relaunch(phone.instant('2026-06-01 10:00') + (kind === 'ios' ? 7 : 10) * DAY);
    expect(phone.day('2026-06-01').steps).toBe(5000);
  });

  test('a week away is on screen within 20 queries', async () => {
    const phone = await new TestPhone(kind).onboard();
    for (const day of [1, 2, 3, 4, 5, 6, 7]) phone.walkDays({ [`2026-06-0${day}`]: 9000 });
    phone.sensors.queries = 0;
    const opening = phone.relaunch('2026-06-08 08:00');
    let queries;
    phone.engine.store.subscribe(({ game }) => {
      if (game.lifetime.steps === 63_000) queries ??= phone.sensors.queries;
    });
    await opening;
    expect(queries).toBeLessThanOrEqual(20);
    expect(phone.day('2026-06-04').activeMinutes).toBe(60);
  });
});

describe.each(EVERY_PHONE)('on %s', (kind) => {
  test('withdrawn permission keeps the steps, and granting it again needs no restart', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(400);
    phone.background();
    phone.sensors.permission = { status: 'denied', canAskAgain: false };
    await phone.open();
    expect([phone.today.steps, countingProblemOf(phone.state)]).toEqual([400, 'denied']);

    phone.background();
    phone.sensors.permission = { status: 'granted', canAskAgain: true };
    await phone.open();
    await phone.walk(60);
    phone.background();
    await phone.walk(40);
    await phone.open();
    expect([phone.today.steps, phone.state.access]).toEqual([500, 'granted']);
  });

  test('no timer runs in the background, even with a read hanging', async () => {
    const phone = await new TestPhone(kind).onboard();
    phone.sensors.fault = 'hang';
    await phone.relaunch(Date.now() + MINUTE);
    expect(jest.getTimerCount()).toBeGreaterThan(0);
    phone.background();
    await settle();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the Android recorder', () => {
  test('is started once, however often the app opens', async () => {
    const phone = await new TestPhone('android').onboard();
    for (const day of [1, 2, 3]) {
      phone.walkDays({ [`2026-06-0${day}`]: 1000 });
      await phone.relaunch(`2026-06-0${day} 20:00`);
    }
    expect(phone.sensors.recorderStarts).toBe(1);
  });

  test('is started again after it has silently stopped', async () => {
    const phone = await new TestPhone('android').onboard();
    phone.sensors.recordingSince = null;
    await phone.relaunch('2026-06-03 08:00');
    phone.walkDays({ '2026-06-03': 1000 });
    await phone.relaunch('2026-06-03 20:00');
    expect(phone.today.steps).toBe(1000);
  });

  test('is not started again while a day that it holds is still arriving', async () => {
    const phone = await new TestPhone('android').onboard();
    phone.sensors.lag = 20 * MINUTE;
    await phone.relaunch('2026-06-02 00:00');
    await phone.walk(200);
    await phone.relaunch('2026-06-02 23:50');
    phone.kill();
    await phone.walk(600);
    await phone.relaunch('2026-06-03 00:05');
    await phone.relaunch('2026-06-03 08:00');
    expect(phone.day('2026-06-02')).toMatchObject({ steps: 800, activeMinutes: 8 });
  });

  test('has a point across both midnight and a boost’s end counted once', async () => {
    const phone = await new TestPhone('android', '2026-06-01 23:02').onboard();
    phone.sensors.pointGrid = { length: 10 * MINUTE, offset: 5 * MINUTE };
    await phone.engine.rewards.boost();
    await phone.relaunch('2026-06-01 23:55');
    phone.kill();
    await phone.walk(1000);
    phone.walkDays({ '2026-06-02': 2000 });
    await phone.relaunch('2026-06-03 01:00');
    await phone.relaunch('2026-06-03 02:00');
    expect(phone.days.map((day) => day.steps)).toEqual([500, 2500, 0]);
  });

  test('adds no step when it is ahead of the live sensor’s batches', async () => {
    const phone = await new TestPhone('android').onboard();
    phone.sensors.pointGrid = { length: 5 * MINUTE, offset: 0 };
    const from = phone.instant('2026-06-01 10:30') + 48_655;
    phone.sensors.walks.push({ from, to: from + 27 * MINUTE, steps: 3726 });
    await phone.relaunch(phone.instant('2026-06-01 10:49') + 23_434);
    await phone.waitUntil('2026-06-01 11:00', 43_307);
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.today.steps).toBe(3726);
  });

  test('is reported as counting only while open where the whole module is missing', async () => {
    const phone = await new TestPhone('expo-go').onboard();
    expect(countingProblemOf(phone.state)).toBe('openOnly');
  });
});

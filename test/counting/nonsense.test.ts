import { HOUR, MINUTE, datesFrom } from '@/game/time/calendar';
import { countingProblemOf } from '@/stores/motion';

import { createMemoryStorage } from '../standins/memoryStorage';
import { EVERY_PHONE, TestPhone, WITH_HISTORY, settle } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

describe.each(EVERY_PHONE)('the live sensor on %s', (kind) => {
  test('jumping to 250,000 is never shown', async () => {
    const phone = await new TestPhone(kind).onboard();
    const shown = new Set();
    phone.engine.store.subscribe(({ walker }) => shown.add(walker.today.steps));
    await phone.waitUntil('2026-06-01 08:30');
    phone.sensors.glitchTo(250_000);
    await settle();
    await phone.walk(30);
    expect([...shown]).toEqual([0, 30]);
  });

  test.each([300, 3000])('going %i, 0 and back counts once', async (steps) => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(steps);
    const [listener] = phone.sensors.listeners;
    listener({ steps: 0 });
    await phone.waitUntil(Date.now() + 2 * MINUTE);
    listener({ steps });
    await settle();
    expect(phone.today.steps).toBe(steps);
  });

  test('reporting no number is ignored', async () => {
    const phone = await new TestPhone(kind).onboard();
    const { subscriptions } = phone.sensors;
    phone.sensors.glitchTo(NaN);
    await settle();
    expect([phone.today.steps, phone.sensors.subscriptions]).toEqual([0, subscriptions]);
  });

  test('is left alone when a weight is saved', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(100);
    const { subscriptions } = phone.sensors;
    await phone.changeSettings({ weightKg: 80 });
    expect(phone.sensors.subscriptions).toBe(subscriptions);
  });
});

test.each([300, 3000])('a first event that repeats an old %i adds nothing', async (steps) => {
  const phone = await new TestPhone().onboard();
  await phone.walk(steps);
  await phone.relaunch();
  phone.sensors.glitchTo(steps);
  await settle();
  expect(phone.today.steps).toBe(steps);
});

test('a large rise that history confirms is shown at once', async () => {
  const phone = await new TestPhone().onboard();
  await phone.walk(2000, 1000);
  expect(phone.today.steps).toBe(2000);
});

describe.each(WITH_HISTORY)('history on %s', (kind) => {
  async function answering(steps) {
    const phone = await new TestPhone(kind).onboard();
    const { pedometer, recorder } = phone.sensors;
    const [start, end] = ['10:00', '10:01'].map((time) => phone.instant(`2026-06-01 ${time}`));
    pedometer.getStepCountAsync = async (from, to) => ({
      steps: from <= start && to >= end ? steps : 0,
    });
    recorder.readPoints = async () => [{ start, end, steps }];
    await phone.relaunch('2026-06-01 12:00');
    await phone.relaunch('2026-06-02 12:00');
    return phone;
  }

  test.each([2e9, NaN, -5])('answering %d is a failed read', async (steps) => {
    const phone = await answering(steps);
    expect([countingProblemOf(phone.state), phone.game.lifetime.steps]).toEqual(['failed', 0]);
  });

  test('answering a fraction is rounded', async () => {
    expect((await answering(9000.5)).stepsByDate).toEqual({ '06-01': 9001 });
  });
});

describe('the Android recorder', () => {
  test('is started at once on a first run, with no problem ever shown', async () => {
    const phone = new TestPhone('android');
    await phone.open();
    const problems = new Set();
    phone.engine.store.subscribe((state) => problems.add(countingProblemOf(state)));
    await phone.onboard();
    expect([[...problems], phone.sensors.recorderStarts]).toEqual([[null], 1]);
  });

  test('is started again by the first wake that finds it gone, and the lost day says why', async () => {
    const phone = await new TestPhone('android').onboard();
    phone.sensors.recordingSince = null;
    phone.walkDays({ '2026-06-01': 9000, '2026-06-02': 9000 });
    await phone.wake('2026-06-01 14:00');
    await phone.relaunch('2026-06-10 08:00');
    expect([phone.stepsByDate, phone.whyUnread('2026-06-01')]).toEqual([
      { '06-02': 9000 },
      'recorderStopped',
    ]);
  });

  test('is tried again after an update of Play services, and the streak is kept', async () => {
    const phone = await walkNightly(
      await new TestPhone('android').onboard(),
      datesFrom('2026-06-01', 2),
    );
    phone.walkDays({ '2026-06-03': 9000 });
    phone.sensors.playServices = 'updating';
    await phone.relaunch('2026-06-04 08:00');
    expect(phone.game.streak).toBe(2);
    phone.sensors.playServices = 'ready';
    await phone.waitUntil(Date.now() + 2 * MINUTE);
    expect([phone.game.streak, phone.sensors.recorderStarts]).toEqual([3, 1]);
  });

  const refuse = () => Promise.reject(new Error('ApiException'));

  test.each(['start', 'readPoints'])(
    'that always refuses to %s is as good as none',
    async (call) => {
      const phone = new TestPhone('android');
      phone.sensors.recorder[call] = refuse;
      await phone.onboard();
      await walkAt(phone, '2026-06-01 10:00', 3000);
      await phone.open();
      expect([phone.today.steps, countingProblemOf(phone.state)]).toEqual([3000, null]);
    },
  );

  test.each([
    [11, 0],
    [12, 3000],
  ])(
    'that has failed in %i separate hours leaves %i steps to the counter',
    async (hours, steps) => {
      const phone = await new TestPhone('android').onboard();
      phone.sensors.recorder.readPoints = refuse;
      phone.walkDays({ '2026-06-01': 3000 });
      for (let hour = 0; hour < hours; hour++) await phone.relaunch(Date.now() + HOUR);
      expect(phone.today.steps).toBe(steps);
    },
  );

  test('that turns up later takes over from the counter', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    await walkAt(phone, '2026-06-01 10:00', 3000);
    phone.sensors.playServices = 'ready';
    await phone.open();
    await walkNightly(phone, ['2026-06-02']);
    expect([phone.stepsByDate, phone.today.isEstimated]).toEqual([
      { '06-01': 3000, '06-02': 9000 },
      false,
    ]);
  });

  test('that answers with nothing for days is started again', async () => {
    const phone = await new TestPhone('android').onboard();
    await phone.relaunch('2026-06-02 09:00');
    await phone.relaunch('2026-06-03 08:59');
    expect(phone.sensors.recorderStarts).toBe(1);
    await phone.relaunch('2026-06-03 09:00');
    expect(phone.sensors.recorderStarts).toBe(2);
  });

  test('is never called where Play services is off', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    await phone.engine.deleteEverything();
    await settle();
    expect(phone.sensors.refusedCalls).toBe(0);
  });
});

test.each(['android', 'android-no-recorder'])(
  '%s notices that the system carried the app to it',
  async (kind) => {
    const old = await new TestPhone(kind).onboard();
    await old.walk(1000);
    old.kill();
    const phone = new TestPhone(kind, '2026-06-01 12:00');
    phone.storage = createMemoryStorage(old.storage.values);
    phone.sensors.installId = 'second';
    await phone.walk(5000);
    await phone.open();
    await walkAt(phone, '2026-06-01 15:00', 200);
    await phone.open();
    expect([phone.today.steps, phone.whyUnread('2026-06-01')]).toEqual([1200, 'betweenPhones']);
  },
);

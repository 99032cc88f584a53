import { MINUTE, datesFrom } from '@/game/time/calendar';

import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone, WITH_HISTORY, settle } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

async function backUpAt(phone, when) {
  await phone.relaunch(when);
  const backup = await phone.backUp();
  await settle();
  phone.kill();
  return backup;
}

describe.each(WITH_HISTORY)('a new phone on %s', (kind) => {
  test('set up before the backup keeps the walks of both', async () => {
    const old = await walkNightly(await new TestPhone().onboard(), ['2026-06-01']);
    await walkAt(old, '2026-06-02 10:00', 6000);
    const backup = await backUpAt(old, '2026-06-02 20:00');
    const phone = await new TestPhone(kind, '2026-06-02 13:00').onboard();
    await walkAt(phone, '2026-06-02 15:00', 4000);
    await phone.relaunch('2026-06-02 20:05');
    await phone.restore(backup);
    expect(phone.today).toMatchObject({ steps: 10_000, activeMinutes: 100 });
    await phone.relaunch('2026-06-03 08:00');
    expect(phone.game.streak).toBe(2);
  });

  test('carried along for three days counts them once, though it is read only afterwards', async () => {
    const days = { '2026-06-01': 9000, '2026-06-02': 9000, '2026-06-03': 9000 };
    const old = await new TestPhone().onboard();
    old.walkDays(days);
    const backup = await backUpAt(old, '2026-06-04 08:00');
    const phone = await new TestPhone(kind, '2026-06-01 09:00').onboard();
    phone.walkDays(days);
    phone.sensors.fault = 'fail';
    await phone.relaunch('2026-06-04 08:05');
    await phone.restore(backup);
    phone.sensors.fault = null;
    await phone.waitUntil(Date.now() + 2 * MINUTE);
    expect(phone.game).toMatchObject({ caughtUp: true, lifetime: { steps: 27_000 } });
  });

  test.each(['2026-06-01 10:50', '2026-06-05 09:00'])(
    'adds its steps from the rest of the backup’s hour, restored at %s',
    async (when) => {
      const old = await new TestPhone().onboard();
      await walkAt(old, '2026-06-01 10:00', 2000);
      const backup = await backUpAt(old, '2026-06-01 10:30');
      const phone = await new TestPhone(kind, '2026-06-01 09:00').onboard();
      phone.sensors.lag = 20 * MINUTE;
      await walkAt(phone, '2026-06-01 10:10', 1000);
      await walkAt(phone, '2026-06-01 10:40', 500);
      await phone.relaunch(when);
      await phone.restore(backup);
      await phone.walk(30);
      await phone.relaunch('2026-06-05 12:00');
      await phone.restore(backup);
      expect(phone.game.lifetime.steps).toBe(2530);
    },
  );

  test('names the days between the backup and itself', async () => {
    const backup = await backUpAt(
      await walkNightly(await new TestPhone().onboard(), ['2026-06-01']),
    );
    const phone = new TestPhone(kind, '2026-06-04 09:00');
    await phone.walk(100);
    await phone.open();
    await phone.restore(backup);
    expect(phone.whyUnread('2026-06-02')).toBe('betweenPhones');
  });

  test.each([9000, 7000])('merges an estimated day of %i by its total', async (saved) => {
    const old = await new TestPhone('android-no-recorder').onboard();
    old.walkDays({ '2026-06-01': saved });
    const backup = await backUpAt(old, '2026-06-01 20:30');
    const phone = await walkNightly(
      await new TestPhone(kind, '2026-06-01 09:00').onboard(),
      ['2026-06-01'],
      8000,
    );
    await phone.restore(backup);
    expect(phone.today.steps).toBe(Math.max(saved, 8000));
  });
});

test.each([
  ['from the first screen', (phone) => phone.open()],
  ['after onboarding', (phone) => phone.onboard()],
  [
    'after taking the earlier steps',
    async (phone) => (await phone.onboard()).engine.earlierSteps.accept(),
  ],
])('the same iPhone, restored %s, is read back to the backup', async (_, begin) => {
  const phone = await new TestPhone('ios', '2026-06-01 07:00').onboard();
  await walkAt(phone, '2026-06-01 08:00', 1000);
  const backup = await backUpAt(phone, '2026-06-01 08:20');
  await walkAt(phone, '2026-06-01 08:30', 9000);
  phone.storage = createMemoryStorage();
  await phone.waitUntil('2026-06-01 20:00');
  await begin(phone);
  for (let time = 0; time < 2; time++) {
    await phone.restore(backup);
    await phone.engine.earlierSteps.accept();
    expect([phone.today.steps, phone.gaps]).toEqual([10_000, []]);
  }
});

test('each setting that was not typed on the new phone comes from the backup, for its days too', async () => {
  const saved = { strideCm: 80, weightKg: 93.5, units: 'imperial' };
  const old = await new TestPhone().onboard({ ...saved, dailyGoal: 5000 });
  const backup = await backUpAt(await walkNightly(old, ['2026-06-01']));

  const typed = await new TestPhone('ios', '2026-06-02 08:00').onboard({ dailyGoal: 7000 });
  await typed.restore(backup);
  expect(typed.state.walker.profile).toMatchObject({ ...saved, dailyGoal: 7000 });
  typed.kill();

  const untouched = await new TestPhone('ios', '2026-06-02 08:00').onboard();
  await walkNightly(untouched, ['2026-06-02'], 6000);
  await untouched.relaunch('2026-06-03 08:00');
  await untouched.restore(backup);
  expect([untouched.game.streak, untouched.day('2026-06-02').strideCm]).toEqual([2, 80]);
});

test('two backups that share an hour give the same in either order', async () => {
  const backups = [];
  for (const [from, steps] of [
    ['10:00', 2000],
    ['10:30', 500],
  ]) {
    const phone = await new TestPhone('ios', `2026-06-01 ${from}`).onboard();
    await phone.walk(steps);
    backups.push(await backUpAt(phone));
  }
  for (const order of [
    [0, 1, 0, 1],
    [1, 0, 1, 0],
  ]) {
    const phone = await new TestPhone('ios', '2026-06-01 15:00').onboard();
    for (const index of order) await phone.restore(backups[index]);
    expect(phone.hours()).toEqual({ 10: 2500 });
    phone.kill();
  }
});

test('a backup from a clock two days ahead waits for its dates, however often it is restored', async () => {
  const old = await walkNightly(await new TestPhone().onboard(), datesFrom('2026-06-01', 4));
  await old.walk(500);
  const backup = await backUpAt(old);
  const phone = await new TestPhone('ios', '2026-06-02 22:30').onboard();
  await phone.restore(backup);
  await phone.restore(backup);
  expect([phone.today.date, phone.game.streak]).toEqual(['2026-06-02', 1]);
  await phone.relaunch('2026-06-05 08:00');
  await phone.restore(backup);
  expect(phone.game).toMatchObject({ streak: 4, lifetime: { steps: 36_500 } });
});

test('a restore with reminders on asks for notifications', async () => {
  const old = await new TestPhone().onboard();
  await old.engine.reminders.setOn(true);
  const backup = await backUpAt(old);
  const phone = new TestPhone('android', '2026-06-01 09:00');
  await phone.open();
  await phone.restore(backup);
  expect([phone.state.notifications, phone.notifications.pending.length]).toEqual(['granted', 3]);
});

test.each([
  [7, 12_000, { before: 21_000, after: 84_000 }],
  [6, 12_000, null],
  [7, 3750, null],
  [7, 3751, { before: 21_000, after: 26_257 }],
])(
  '%i days of 3,000 here and %i in the backup warn of another walker with %j',
  async (count, steps, doubt) => {
    const dates = datesFrom('2026-06-01', count);
    const text = await backUpAt(await walkNightly(await new TestPhone().onboard(), dates, steps));
    const phone = await walkNightly(
      await new TestPhone('ios', '2026-06-01 09:00').onboard(),
      dates,
      3000,
    );
    phone.picked = { size: text.length, text: async () => text };
    const { backups } = phone.engine;
    expect(backups.doubtAbout((await backups.pick()).value)).toEqual(doubt);
  },
);

describe.each([
  [0, 1],
  [1, 0],
])('restoring backups %i and %i, of which the newer has other settings', (...order) => {
  async function restoreBoth(setUp) {
    const old = await new TestPhone().onboard({ dailyGoal: 5000, strideCm: 80, weightKg: 60 });
    const backups = [await backUpAt(old, '2026-06-01 20:00')];
    await old.open();
    await old.changeSettings({ dailyGoal: 12_000, strideCm: 70, weightKg: 65 });
    await old.engine.reminders.setTime('07:30');
    backups.push(await backUpAt(old, '2026-06-02 20:00'));

    const phone = new TestPhone('ios', '2026-06-03 08:00');
    await setUp(phone);
    for (const index of order) {
      await phone.relaunch('2026-06-04 08:00');
      await phone.restore(backups[index]);
    }
    return phone;
  }

  test('takes the newer one’s, for this phone’s days too', async () => {
    const phone = await restoreBoth((fresh) => fresh.onboard());
    const newer = { dailyGoal: 12_000, strideCm: 70, weightKg: 65 };
    expect(phone.state.walker.profile).toMatchObject({ ...newer, reminderTime: '07:30' });
    expect([phone.day('2026-06-03'), phone.today]).toMatchObject([newer, newer]);
  });

  test('keeps what was set here, even to a default or to a backup’s value', async () => {
    const phone = await restoreBoth(async (fresh) => {
      await fresh.onboard({ dailyGoal: 5000, weightKg: 90 });
      await fresh.changeSettings({ weightKg: 70 });
    });
    expect(phone.state.walker.profile).toMatchObject({
      dailyGoal: 5000,
      strideCm: 70,
      weightKg: 70,
    });
  });
});

test('the new phone’s goal, restored on the old one, leaves the days before it alone', async () => {
  const old = await walkNightly(await new TestPhone().onboard(), ['2026-06-01'], 6000);
  const first = await backUpAt(old, '2026-06-02 08:00');
  const next = await new TestPhone('ios', '2026-06-03 08:00').onboard();
  await next.restore(first);
  await next.changeSettings({ dailyGoal: 5000 });
  const second = await backUpAt(next);
  await old.open();
  await old.restore(second);
  expect(old.today.dailyGoal).toBe(5000);
  expect(old.day('2026-06-01')).toMatchObject({ dailyGoal: 8000, goalMet: false });
});

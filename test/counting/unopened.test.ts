import { HOUR, MINUTE, datesFrom, instantOf } from '@/game/time/calendar';
import { countingNewsOf } from '@/stores/countingNews';

import { TestPhone, WITH_HISTORY, settle } from '../support/TestPhone';
import { walkAt } from '../support/walkers';

const TWELVE_DAYS = datesFrom('2026-06-01', 12);

async function awayFor(dates, kind = 'ios') {
  const phone = await new TestPhone(kind).onboard();
  phone.walkDays(Object.fromEntries(dates.map((date) => [date, 9000])));
  return phone;
}

describe.each(WITH_HISTORY)('a wake on %s', (kind) => {
  test('keeps twelve unopened days, and their celebration waits for the next opening', async () => {
    const phone = await awayFor(TWELVE_DAYS, kind);
    for (const day of ['05', '10']) expect(await phone.wake(`2026-06-${day} 03:00`)).toBe(true);
    expect([phone.sensors.listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
    await phone.relaunch('2026-06-13 08:00');
    expect(phone.game).toMatchObject({ streak: 12, lifetime: { steps: 108_000 } });
    expect([phone.celebrating, phone.state.lastVisit.totalXp]).toEqual([21, 0]);
    expect(phone.state.away).toEqual({ steps: 108_000, xp: 108_000, goalsMet: 12 });
  });

  test('shares one writer with an app that opens meanwhile', async () => {
    const phone = await new TestPhone(kind).onboard();
    phone.background();
    await phone.walk(3000);
    await Promise.all([phone.wake(), phone.open(), phone.changeSettings({ weightKg: 80 })]);
    await phone.relaunch();
    expect(phone.today).toMatchObject({ steps: 3000, weightKg: 80 });
  });

  test.each(['fail', 'hang'])('ends, and says so, when the phone will %s', async (fault) => {
    const phone = await awayFor(['2026-06-01'], kind);
    phone.sensors.fault = fault;
    expect(await phone.wake('2026-06-01 14:00')).toBe(false);
  });

  test('writes nothing over storage that is locked, which the next opening reads', async () => {
    const phone = await awayFor(['2026-06-01'], kind);
    const calls = new Set();
    phone.storage.onCall = (call) => calls.add(call) && Promise.reject(new Error('Locked'));
    expect([await phone.wake('2026-06-01 14:00'), [...calls]]).toEqual([false, ['read']]);
    phone.storage.onCall = undefined;
    phone.stop = phone.engine.launch();
    await settle();
    expect([phone.state.readProblem, phone.today.steps]).toEqual([null, 9000]);
  });

  test('drops the day’s reminder once the goal is met, and follows the zone', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.engine.reminders.setTime('21:00');
    await phone.engine.reminders.setOn(true);
    await settle();
    phone.walkDays({ '2026-06-01': 9000 });
    await phone.wake('2026-06-01 14:00');
    expect(phone.notifications.pending[0]).toBe(phone.instant('2026-06-02 21:00'));
    phone.zone = 'Asia/Tokyo';
    await phone.wake('2026-06-02 12:00');
    expect(phone.notifications.pending[0]).toBe(instantOf('2026-06-02', '21:00', 'Asia/Tokyo'));
  });

  test('sends no more than three reminders to a walker who stays away', async () => {
    const phone = await new TestPhone(kind).onboard();
    await phone.engine.reminders.setOn(true);
    await settle();
    phone.kill();
    for (const date of datesFrom('2026-06-01', 20)) await phone.wake(`${date} 20:00`);
    expect([phone.notifications.fired.length, phone.notifications.pending]).toEqual([3, []]);
    await phone.relaunch();
    expect(phone.notifications.pending).toHaveLength(3);
  });

  test('leaves news of damage that it repaired for the next opening', async () => {
    const phone = await awayFor(['2026-06-01'], kind);
    phone.storage.values.set('cairnstep/badges', '?');
    await phone.wake('2026-06-01 14:00');
    await phone.relaunch();
    expect(phone.state.wasRepaired).toBe(true);
  });

  test('does not come before onboarding or after Delete all', async () => {
    const phone = new TestPhone(kind);
    await phone.open();
    const isScheduled = [phone.wakes.isScheduled];
    await phone.onboard();
    isScheduled.push(phone.wakes.isScheduled);
    await phone.engine.deleteEverything();
    await settle();
    expect([...isScheduled, phone.wakes.isScheduled]).toEqual([false, true, false]);
  });
});

test('a Monday seen at 08:00 gains its evening on the next Monday', async () => {
  const phone = await new TestPhone('ios', '2026-06-01 07:00').onboard();
  await walkAt(phone, '2026-06-01 07:10', 4000);
  await phone.relaunch('2026-06-01 08:00');
  await walkAt(phone, '2026-06-01 18:00', 3000);
  await phone.relaunch('2026-06-08 09:00');
  expect(phone.day('2026-06-01').steps).toBe(7000);
});

describe('Apple Health', () => {
  const outcomeOf = ({ days, game, state: { walker } }) => [
    days.map(({ hasHealthSteps: _, ...day }) => day),
    game.lifetime,
    walker.completions,
    walker.badges,
  ];

  test('is not asked until it is switched on, even if it was allowed before', async () => {
    const phone = await awayFor(TWELVE_DAYS);
    phone.health.timesAsked = 1;
    await phone.relaunch('2026-06-13 08:00');
    expect([phone.health.timesAsked, phone.health.queries]).toEqual([1, 0]);
  });

  test('fills forgotten days when switched on, and later gaps by itself', async () => {
    const phone = await awayFor(datesFrom('2026-06-01', 30));
    await phone.relaunch('2026-06-13 10:30');
    expect([phone.game.streak, phone.whyUnread('2026-06-03')]).toEqual([6, 'forgotten']);
    await phone.engine.health.turnOn();
    expect([phone.game.streak, phone.whyUnread('2026-06-03')]).toEqual([12, null]);
    expect(phone.state.healthOutcome).toBe(49_500);
    await phone.relaunch('2026-07-01 08:00');
    expect([phone.game.streak, phone.game.lifetime.steps, phone.health.timesAsked]).toEqual([
      30, 270_000, 1,
    ]);
  });

  test('gives 110 unopened days just what opening the app daily would have', async () => {
    const dates = datesFrom('2026-06-01', 110);
    const daily = await awayFor(dates);
    for (const date of dates) await daily.relaunch(`${date} 22:00`);
    daily.kill();
    const away = await awayFor(dates);
    await away.engine.health.turnOn();
    await away.relaunch(`${dates.at(-1)} 22:00`);
    expect(outcomeOf(away)).toEqual(outcomeOf(daily));
  });

  test.each([
    ['is refused', { answer: 'denied' }],
    ['is locked', { isLocked: true }],
  ])('marks no day as read while it %s', async (_, obstacle) => {
    const phone = await awayFor(TWELVE_DAYS);
    Object.assign(phone.health, obstacle);
    await phone.relaunch('2026-06-13 08:00');
    await phone.engine.health.turnOn();
    expect(phone.whyUnread('2026-06-03')).toBe('forgotten');
    Object.assign(phone.health, { answer: 'granted', isLocked: false });
    await phone.relaunch();
    expect(phone.game.streak).toBe(12);
  });

  test('adds neither typed-in steps nor a watch’s smaller count of the same hour', async () => {
    const phone = await new TestPhone().onboard();
    await phone.walk(1000);
    const add = (when, steps, more) =>
      phone.health.add('Watch', steps, phone.instant(when), phone.instant(when) + MINUTE, more);
    add('2026-06-01 08:05', 70);
    add('2026-06-02 12:00', 20_000, { isTypedIn: true });
    add('2026-06-10 12:00', 300);
    await phone.relaunch('2026-06-13 08:00');
    await phone.engine.health.turnOn();
    expect(phone.stepsByDate).toEqual({ '06-01': 1000, '06-10': 300 });
  });
});

describe('without the recorder', () => {
  test('steps after a kill are spread over waking hours, and too few for the goal end the streak', async () => {
    const phone = await new TestPhone('android-no-recorder', '2026-06-01 20:00').onboard();
    await phone.walk(9000);
    await phone.relaunch('2026-06-01 22:00');
    await walkAt(phone, '2026-06-02 10:00', 2400);
    await phone.relaunch('2026-06-03 14:00');
    expect(phone.stepsByDate).toEqual({ '06-01': 9000, '06-02': 1600, '06-03': 800 });
    expect(Object.keys(phone.hours('2026-06-02')).map(Number)).toEqual(
      [...Array(22).keys()].slice(6),
    );
    expect([phone.day('2026-06-02').isEstimated, phone.game.streak]).toEqual([true, 0]);
  });

  test('a reboot costs only the unread steps before it', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    await phone.walk(500);
    await walkAt(phone, '2026-06-01 10:00', 700);
    phone.reboot();
    await phone.walk(3000);
    await phone.open();
    expect(phone.today).toMatchObject({ steps: 3500, isEstimated: true });
  });
});

describe('a day that could not be read names the cause', () => {
  test.each(WITH_HISTORY)('when access was off on %s', async (kind) => {
    const phone = await awayFor(TWELVE_DAYS, kind);
    Object.assign(phone.sensors, { permission: { status: 'denied' }, recordingSince: null });
    await phone.relaunch('2026-06-03 08:00');
    expect(phone.whyUnread('2026-06-02')).toBe('accessOff');
    phone.sensors.permission = { status: 'granted' };
    await phone.relaunch('2026-06-11 08:00');
    expect(phone.whyUnread('2026-06-02')).toBe('accessOff');
  });

  test('while the phone does not answer', async () => {
    const phone = await awayFor(TWELVE_DAYS);
    phone.sensors.fault = 'fail';
    await phone.relaunch('2026-06-03 08:00');
    expect([phone.whyUnread('2026-06-02'), phone.whyUnread('2026-06-03')]).toEqual(['late', null]);
  });

  test('and the news of it lasts until it is dismissed', async () => {
    const phone = await awayFor(TWELVE_DAYS);
    await phone.relaunch('2026-06-13 08:00');
    await phone.relaunch(Date.now() + 48 * HOUR);
    expect(countingNewsOf(phone.state)).toBe('unread');
    await phone.engine.health.dismissOffer();
    await phone.relaunch();
    expect([countingNewsOf(phone.state), phone.gaps.length]).toEqual([null, 1]);
  });
});

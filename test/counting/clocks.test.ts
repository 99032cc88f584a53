import { brokenInvariants } from '@/game/counting/invariants';
import { DAY, HOUR, MINUTE, datesFrom } from '@/game/time/calendar';

import { createMemoryStorage } from '../standins/memoryStorage';
import { EVERY_PHONE, TestPhone, WITH_HISTORY } from '../support/TestPhone';
import { threeDayStreak, walkAt, walkNightly } from '../support/walkers';

async function openAfterSetting(phone, change) {
  phone.kill();
  phone.setClock(change);
  await phone.open();
  expect(brokenInvariants(phone.state.walker)).toEqual([]);
}

/** Five days of 9,000 from 1 June, each seen that evening. */
const fiveDays = async (kind) =>
  walkNightly(await new TestPhone(kind).onboard(), datesFrom('2026-06-01', 5));

const each = (dates, steps) => Object.fromEntries(dates.map((date) => [date.slice(5), steps]));
const outcomeOf = ({ stepsByDate, game, today, gaps }) => ({
  stepsByDate,
  streak: game.streak,
  xp: game.lifetime.totalXp,
  firstDate: game.firstDate,
  today: today.date,
  gaps,
});

describe.each(EVERY_PHONE)('a wrong clock on %s', (kind) => {
  test.each([
    ['five hours', 5 * HOUR],
    ['a day', DAY],
    ['three days', 3 * DAY],
    ['ten years', 3653 * DAY],
  ])('set %s ahead and put right costs no step and no streak', async (_, error) => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, error);
    await phone.walk(200);
    await openAfterSetting(phone, -error);
    expect([phone.today.date, phone.game.streak]).toEqual(['2026-06-04', 3]);
    expect([phone.today.steps, phone.game.lifetime.totalXp]).toEqual([
      error < DAY ? 600 : 400,
      3600,
    ]);

    await phone.walk(600);
    for (const day of [5, 6, 7, 8]) {
      await phone.relaunch(`2026-06-0${day} 18:00`);
      await phone.walk(1000);
    }
    expect(phone.game).toMatchObject({ streak: 7, lifetime: { totalXp: 8200 } });
    expect(phone.gaps).toEqual([]);
  });

  test('left a year ahead for days keeps those days there, and passes over the true ones', async () => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, 365 * DAY);
    for (const day of [4, 5, 6]) {
      await phone.relaunch(`2027-06-0${day} 13:00`);
      await phone.walk(1000);
    }
    await openAfterSetting(phone, -365 * DAY);
    await phone.relaunch();
    expect([phone.day('2027-06-05').steps, phone.day('2026-06-05').steps]).toEqual([1000, 0]);
    expect(phone.game).toMatchObject({ streak: 3, lifetime: { totalXp: 6400 } });
  });

  test('that was ahead during onboarding lets counting go on at the true date', async () => {
    const phone = await new TestPhone(kind, '2030-01-01 10:00').onboard();
    await phone.walk(300);
    await openAfterSetting(phone, '2026-06-01 11:00');
    await walkAt(phone, '2026-06-01 12:00', 100);
    await phone.open();
    expect(phone.stepsByDate).toEqual({ '06-01': 100, '01-01': 300 });
    expect(phone.game.firstDate).toBe('2026-06-01');
  });

  test.each([
    ['a day', DAY, [1000, 1000, 1200, 400]],
    ['two days', 2 * DAY, [1000, 1200, 1000, 400]],
    ['a year', 365 * DAY, [1000, 1000, 1000, 600]],
    ['26 years', 9500 * DAY, [1000, 1000, 1000, 600]],
  ])('set %s behind moves no day, and no step is lost or doubled', async (_, error, days) => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, -error - 3 * HOUR);
    await phone.walk(200);
    expect(phone.game.lifetime.totalXp).toBe(3600);
    await openAfterSetting(phone, error + 3 * HOUR);
    await phone.relaunch();
    expect(phone.days.map((day) => day.steps)).toEqual(days);
    expect([phone.game.streak, phone.gaps]).toEqual([3, []]);
  });
});

describe.each(WITH_HISTORY)('on %s', (kind) => {
  test.each([DAY, 7 * DAY])(
    'a date set back by %i ms and put right changes nothing',
    async (by) => {
      const phone = await fiveDays(kind);
      await walkNightly(phone, datesFrom('2026-06-07', 3));
      await phone.changeSettings({ strideCm: 90 });
      const [before, { lifetime }] = [outcomeOf(phone), phone.game];
      await openAfterSetting(phone, -by);
      await openAfterSetting(phone, by);
      expect([outcomeOf(phone), phone.game.lifetime]).toEqual([before, lifetime]);
      expect(phone.state.walker.badges['streak-7']).toBeUndefined();
    },
  );

  test('a clock that resets into an unused month moves nothing', async () => {
    const phone = await new TestPhone(kind, '2026-01-01 08:00').onboard();
    await walkNightly(phone, [...datesFrom('2026-01-01', 3), ...datesFrom('2026-05-01', 31)]);
    const before = outcomeOf(phone);
    await openAfterSetting(phone, '2026-02-05 12:00');
    await openAfterSetting(phone, '2026-05-31 22:00');
    expect(outcomeOf(phone)).toEqual(before);
  });

  test.each([0, 10 * HOUR])(
    'a first year one ahead, corrected %i ms after the last look',
    async (wait) => {
      const phone = await new TestPhone(kind, '2028-02-01 08:00').onboard();
      await walkNightly(phone, datesFrom('2028-02-01', 3));
      phone.kill();
      phone.setClock(-365 * DAY);
      phone.walkDays({ '2027-02-04': 9000 });
      await phone.relaunch(Date.now() + wait);
      await walkNightly(phone, datesFrom('2027-02-05', 9));
      expect(phone.stepsByDate).toEqual(each(datesFrom('2027-02-01', 13), 9000));
      expect(phone.game).toMatchObject({ streak: 9, lifetime: { steps: 117_000 } });
    },
  );

  test.each([
    ['seen that morning', true],
    ['last seen the night before', false],
  ])('a walk under a clock three days behind stays on that date, %s', async (_, isSeen) => {
    const phone = await fiveDays(kind);
    phone.kill();
    await phone.waitUntil('2026-06-06 09:30');
    if (isSeen) await phone.open();
    await openAfterSetting(phone, -3 * DAY);
    await walkAt(phone, '2026-06-03 10:00', 9000);
    await phone.waitUntil('2026-06-03 20:00');
    await openAfterSetting(phone, 3 * DAY);
    await walkNightly(phone, ['2026-06-07', '2026-06-08']);
    expect([phone.day('2026-06-03').steps, phone.day('2026-06-06').steps]).toEqual([18_000, 0]);
    expect(phone.game).toMatchObject({ streak: 6, lifetime: { steps: 72_000 } });
  });

  test.each([
    [3, { '06-01': 9000 }],
    [7, { '06-04': 9000 }],
  ])('a clock %i days behind onboarding counts no step from before it', async (days, counted) => {
    const phone = new TestPhone(kind, '2026-06-04 08:00');
    phone.walkDays({ '2026-05-28': 4000, '2026-06-01': 5000, '2026-06-02': 6000 });
    await phone.onboard();
    await phone.engine.health.turnOn();
    await openAfterSetting(phone, -days * DAY);
    await walkAt(phone, Date.now() + 4 * HOUR, 9000);
    await openAfterSetting(phone, days * DAY);
    await phone.relaunch();
    expect(phone.stepsByDate).toEqual(counted);
  });

  test.each([true, false])(
    'three days ahead overnight keeps the streak (walk seen: %s)',
    async (isSeen) => {
      const phone = await fiveDays(kind);
      await openAfterSetting(phone, 3 * DAY);
      await walkAt(phone, '2026-06-09 10:00', 9000);
      if (isSeen) await phone.open();
      await openAfterSetting(phone, -3 * DAY);
      expect([phone.today.date, phone.game.lifetime.steps]).toEqual(['2026-06-06', 54_000]);
      await walkNightly(phone, datesFrom('2026-06-07', 4));
      expect(phone.game).toMatchObject({ streak: 8, lifetime: { steps: 90_000 } });
    },
  );

  test('a correction first seen a day later keeps the streak and every step', async () => {
    const phone = await fiveDays(kind);
    await openAfterSetting(phone, 3 * DAY);
    await walkNightly(phone, ['2026-06-09']);
    phone.kill();
    phone.setClock(-3 * DAY);
    await walkNightly(phone, ['2026-06-07']);
    expect(phone.game).toMatchObject({ streak: 5, lifetime: { steps: 63_000 } });
  });

  test('steps still on their way when the clock is put right are found', async () => {
    const phone = await fiveDays(kind);
    phone.sensors.lag = 20 * MINUTE;
    await openAfterSetting(phone, 30 * DAY);
    await walkAt(phone, Date.now(), 1000);
    await openAfterSetting(phone, -30 * DAY);
    await phone.relaunch('2026-06-06 08:00');
    expect(phone.day('2026-07-05').steps).toBe(1000);
  });

  test('a clock two days ahead for five days leaves all five where they were lived', async () => {
    const phone = await fiveDays(kind);
    await openAfterSetting(phone, 2 * DAY);
    await walkNightly(phone, datesFrom('2026-06-08', 5));
    await openAfterSetting(phone, -2 * DAY);
    const dates = [...datesFrom('2026-06-01', 5), ...datesFrom('2026-06-08', 5)];
    expect([phone.stepsByDate, phone.game.streak]).toEqual([each(dates, 9000), 7]);
  });

  test('five minutes back at 00:03, in the middle of a walk, adds no step', async () => {
    const phone = await new TestPhone(kind, '2026-06-01 23:53').onboard();
    await phone.walk(1000);
    phone.setClock(-5 * MINUTE);
    await phone.walk(1000);
    await phone.relaunch('2026-06-02 08:00');
    expect(phone.game.lifetime.steps).toBe(2000);
  });

  test('a step back of two minutes does not bring back the steps of an earlier wrong clock', async () => {
    const phone = await new TestPhone(kind).onboard();
    await openAfterSetting(phone, 5 * HOUR);
    await phone.walk(2000);
    await openAfterSetting(phone, -5 * HOUR);
    await phone.relaunch('2026-06-03 09:00');
    await openAfterSetting(phone, -2 * MINUTE);
    expect(phone.stepsByDate).toEqual({ '06-01': 2000 });
  });

  test('one launch a month ahead loses nothing and leaves the recorder alone', async () => {
    const phone = await fiveDays(kind);
    await walkAt(phone, '2026-06-06 10:00', 9000);
    await phone.waitUntil('2026-06-07 09:00');
    await openAfterSetting(phone, 30 * DAY);
    await openAfterSetting(phone, -30 * DAY);
    expect(outcomeOf(phone)).toMatchObject({
      xp: 54_000,
      streak: 6,
      today: '2026-06-07',
      gaps: [],
    });
    expect([phone.state.walker.laterDays, phone.sensors.recorderStarts]).toEqual([
      [],
      Number(kind === 'android'),
    ]);
  });

  test.each([
    [3 * HOUR - MINUTE, 0],
    [3 * HOUR, 5],
  ])('after a fall of %i ms, an unmet day leaves a streak of %i', async (fall, streak) => {
    const phone = await fiveDays(kind);
    await walkAt(phone, '2026-06-06 00:30', 100);
    await phone.relaunch('2026-06-06 02:00');
    await openAfterSetting(phone, -fall);
    await openAfterSetting(phone, fall);
    await phone.relaunch('2026-06-07 08:00');
    expect(phone.game.streak).toBe(streak);
  });
});

test('Health fills a forgotten day that a wrong clock had already filed steps under', async () => {
  const phone = await fiveDays('ios');
  await openAfterSetting(phone, 2 * DAY);
  await walkNightly(phone, ['2026-06-08']);
  await openAfterSetting(phone, -2 * DAY);
  await phone.relaunch('2026-06-08 09:30');
  await walkAt(phone, '2026-06-08 14:00', 5000);
  await phone.relaunch('2026-06-30 08:00');
  expect(phone.whyUnread('2026-06-08')).toBe('forgotten');
  await phone.engine.health.turnOn();
  expect(phone.day('2026-06-08').steps).toBe(14_000);
});

test('hours that seemed forgotten under a clock two hours ahead are read once it is right', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 9000 });
  await phone.waitUntil('2026-06-08 09:30');
  await openAfterSetting(phone, 2 * HOUR);
  await openAfterSetting(phone, -2 * HOUR);
  expect(phone.stepsByDate).toEqual({ '06-01': 9000 });
});

test('in a relived hour, a batch that the counter has given is not counted live as well', async () => {
  const phone = await new TestPhone('android-no-recorder').onboard();
  await phone.walk(5000);
  await openAfterSetting(phone, -40 * MINUTE);
  phone.sensors.walks.push({ from: Date.now(), to: Date.now() + MINUTE, steps: 50 });
  jest.setSystemTime(Date.now() + MINUTE);
  await phone.engine.motion.readAgain();
  phone.sensors.deliver();
  expect(phone.today.steps).toBe(5050);
});

test.each([
  ['a month ahead', 30 * DAY],
  ['two days behind', -2 * DAY],
])('live steps under a clock %s count once, though the counter fails then', async (_, error) => {
  const phone = await fiveDays('android-no-recorder');
  phone.kill();
  await phone.waitUntil('2026-06-06 10:00');
  phone.sensors.fault = 'fail';
  await openAfterSetting(phone, error);
  await phone.walk(400);
  expect(phone.game.lifetime.steps).toBe(45_400);
  phone.sensors.fault = null;
  await openAfterSetting(phone, -error);
  expect(phone.game.lifetime.steps).toBe(45_400);
});

test('a clock that was once a year ahead costs no steps when the recorder later restarts', async () => {
  const phone = await fiveDays('android');
  await openAfterSetting(phone, 365 * DAY);
  await openAfterSetting(phone, -365 * DAY);
  await phone.relaunch('2026-06-06 10:00');
  await phone.walk(1000);
  phone.sensors.recordingSince = null;
  await phone.relaunch('2026-06-06 10:20');
  await walkAt(phone, '2026-06-06 10:30', 2000);
  await phone.relaunch('2026-06-06 12:00');
  expect(phone.today.steps).toBe(3000);
});

test('a fall after a flight brings in no step from the hour of onboarding', async () => {
  const phone = new TestPhone('ios', '2026-06-01 08:00');
  await phone.walk(1200);
  await phone.waitUntil('2026-06-01 08:30');
  await phone.onboard();
  phone.zone = 'Asia/Tokyo';
  await phone.relaunch('2026-06-02 12:00');
  await openAfterSetting(phone, -30 * DAY);
  await phone.relaunch(Date.now() + HOUR);
  expect(phone.stepsByDate).toEqual({});
});

test('a backup that knows of a fall brings in no step from before onboarding', async () => {
  const phone = new TestPhone('ios', '2026-06-01 07:00');
  await phone.walk(4000);
  await phone.waitUntil('2026-06-01 09:00');
  await phone.onboard();
  await openAfterSetting(phone, -DAY);
  phone.kill();
  phone.setClock(DAY);
  await walkNightly(phone, ['2026-06-02']);
  const backup = await phone.backUp();

  phone.kill();
  phone.storage = createMemoryStorage();
  await phone.relaunch('2026-06-03 12:00');
  await phone.restore(backup);
  expect(phone.stepsByDate).toEqual({ '06-02': 9000 });
});

test('an old fall lets no step from before a restart cancel the counter’s', async () => {
  const phone = await fiveDays('android-no-recorder');
  await phone.engine.health.turnOn();
  await openAfterSetting(phone, DAY);
  await openAfterSetting(phone, -DAY);
  phone.walkDays({ '2026-06-08': 700 });
  const from = phone.instant('2026-06-06 10:00');
  phone.health.add('watch', 1300, from, from + 10 * MINUTE);
  await phone.waitUntil('2026-06-07 03:00');
  phone.reboot();
  await phone.relaunch('2026-06-08 20:00');
  expect(phone.game.lifetime.steps).toBe(47_000);
});

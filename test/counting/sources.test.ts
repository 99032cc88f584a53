import { passOverOf } from '@/game/days/passOver';
import { DAY, HOUR, MINUTE, datesFrom, shiftDate, startOfDate } from '@/game/time/calendar';
import { countingNewsOf } from '@/stores/countingNews';
import { groupBy } from '@/utils/groupBy';
import { indices, sum } from '@/utils/numbers';

import backupOf10 from '../fixtures/format-1/backup.json';
import firstDayOf10 from '../fixtures/format-1/first-day.json';
import backupOf11 from '../fixtures/format-2/backup.json';
import { createMemoryStorage } from '../standins/memoryStorage';
import { EVERY_PHONE, TestPhone, WITH_HISTORY, settle } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

// The goal is 8,000 and a day is 9,000 steps from 10:00 to 11:00, unless a test says otherwise.

const june = (first, last = first) =>
  datesFrom(shiftDate('2026-06-01', first - 1), last - first + 1);
const daysOf = (dates, steps = 9000) => Object.fromEntries(dates.map((date) => [date, steps]));
const stepsOn = (phone, dates) => dates.map((date) => phone.day(date)?.steps ?? 0);
const unreadOf = (phone, dates) => dates.filter((date) => phone.whyUnread(date) !== null);

/** Has met the goal on each day from 1 June, and was last opened at 22:00 on the last of them. */
const walkerUntil = async (last, kind = 'ios', zone = undefined, settings = {}) =>
  walkNightly(await new TestPhone(kind, undefined, zone).onboard(settings), june(1, last));

async function backUpAt(phone, when = Date.now()) {
  await phone.relaunch(when);
  const backup = await phone.backUp();
  await settle();
  phone.kill();
  return backup;
}

async function turnHealthOn(phone) {
  await phone.engine.health.turnOn();
  await settle();
  return phone;
}

/** An hour's walk that only the watch saw, in records of ten minutes. */
function walkWithWatch(phone, when, steps) {
  for (const index of indices(6)) {
    const from = phone.instant(when) + index * 10 * MINUTE;
    phone.health.add('watch', steps / 6, from, from + 10 * MINUTE);
  }
}

/** A new iPhone, whose Health has the old one's days from iCloud. */
async function newIphone(when, dates) {
  const phone = new TestPhone('ios', when);
  await phone.open();
  for (const date of dates) walkWithWatch(phone, `${date} 10:00`, 9000);
  return phone;
}

describe('a backup and Health', () => {
  test('fill every day on a new iPhone, from a backup three days old', async () => {
    const backup = await backUpAt(await walkerUntil(3));
    const phone = await newIphone('2026-06-07 09:00', june(1, 6));
    await phone.restore(backup);
    expect(unreadOf(phone, june(4, 6))).toEqual(june(4, 6));
    await turnHealthOn(phone);
    expect(stepsOn(phone, june(1, 6))).toEqual(Array(6).fill(9000));
    expect([phone.game.streak, unreadOf(phone, june(1, 6))]).toEqual([6, []]);
  });

  test('keep the steps from before the restore and those after it', async () => {
    const backup = await backUpAt(await walkerUntil(1));
    const phone = await newIphone('2026-06-02 16:00', june(1));
    const from = phone.instant('2026-06-02 10:00');
    phone.health.add('old iPhone', 7000, from, from + HOUR);
    await phone.restore(backup);
    await phone.walk(2000);
    await turnHealthOn(phone);
    expect(phone.today.steps).toBe(9000);
  });

  test('leave no day empty after a reinstall in the morning and a restore at night', async () => {
    const phone = await walkerUntil(2);
    const backup = await backUpAt(phone);
    phone.walkDays(daysOf(june(3, 23)));
    phone.storage = createMemoryStorage();
    await phone.waitUntil('2026-06-23 07:30');
    await phone.onboard();
    await phone.relaunch('2026-06-23 20:00');
    await phone.restore(backup);
    await turnHealthOn(phone);
    expect(stepsOn(phone, june(1, 23))).toEqual(Array(23).fill(9000));
    expect(phone.game.streak).toBe(22);
  });

  test.each([
    ['is still filling', 6, 0],
    ['is limited to 30 days', 40, 30],
  ])('leave days unread while Health %s, and fill them later', async (_, last, readableDays) => {
    const backup = await backUpAt(await walkerUntil(2));
    const [today, tomorrow] = june(last + 1, last + 2);
    const phone = await newIphone(`${today} 12:00`, june(1, last + 1));
    phone.health.readableFrom = phone.instant(`${shiftDate(today, -readableDays)} 00:00`);
    await phone.restore(backup);
    await turnHealthOn(phone);
    expect(unreadOf(phone, june(3, last))).toEqual(june(3, last - readableDays));

    phone.health.readableFrom = -Infinity;
    await phone.relaunch(`${tomorrow} 12:00`);
    expect(unreadOf(phone, june(1, last))).toEqual([]);
    expect(phone.game).toMatchObject({ streak: last + 1, lifetime: { steps: (last + 1) * 9000 } });
  });
});

describe('a restore', () => {
  test('counts what a new iPhone was carried for before it was set up', async () => {
    const old = await walkerUntil(2);
    await walkAt(old, '2026-06-03 10:00', 2000);
    const backup = await backUpAt(old, '2026-06-03 18:10');
    const phone = new TestPhone('ios', '2026-06-03 13:00');
    await phone.walk(7000);
    await phone.waitUntil('2026-06-03 18:00');
    await phone.onboard();
    await phone.relaunch('2026-06-03 18:15');
    await phone.restore(backup);
    expect(phone.today.steps).toBe(9000);
    await phone.relaunch('2026-06-04 08:00');
    expect(phone.game.streak).toBe(3);
  });

  test('of a second, older backup leaves read what the first had read', async () => {
    const older = await backUpAt(await walkerUntil(1));
    const newer = await backUpAt(await walkerUntil(4));
    const phone = await new TestPhone('android', '2026-06-04 22:10').onboard();
    await phone.restore(newer);
    await phone.restore(older);
    expect(unreadOf(phone, june(1, 4))).toEqual([]);
  });

  test('passes over the day of a flight, though the earlier steps were taken on landing', async () => {
    const phone = await walkerUntil(2);
    const backup = await backUpAt(phone, '2026-06-03 20:00');
    Object.assign(phone, { zone: 'Pacific/Auckland', storage: createMemoryStorage() });
    await walkAt(phone, '2026-06-04 22:00', 500);
    await phone.onboard();
    await phone.engine.earlierSteps.accept();
    await phone.restore(backup);
    expect([passOverOf(phone.day('2026-06-03')), phone.game.streak]).toEqual(['travel', 2]);
  });

  test('still passes over the day of the change once a fall of the clock on it is undone', async () => {
    const old = await walkerUntil(3);
    await old.relaunch('2026-06-05 08:00');
    old.kill();
    old.setClock(-DAY);
    const backup = await backUpAt(old);
    const phone = await new TestPhone('ios', '2026-06-04 08:05').onboard();
    await phone.restore(backup);
    await phone.relaunch('2026-06-05 08:30');
    expect([passOverOf(phone.day('2026-06-04')), phone.game.streak]).toEqual(['newPhone', 3]);
  });

  test('that is repeated after a flight passes over no day between the two phones for it', async () => {
    const backup = await backUpAt(await walkerUntil(1));
    const phone = await newIphone('2026-06-05 09:00', []);
    await phone.restore(backup);
    phone.zone = 'America/New_York';
    await phone.relaunch(Date.now() + 30 * MINUTE);
    await phone.restore(backup);
    expect(june(2, 5).map((date) => phone.day(date).excuse)).toEqual([null, null, null, 'travel']);
  });

  test('does not take the hour of a new iPhone’s first step for read', async () => {
    const backup = await backUpAt(await walkerUntil(2));
    const phone = new TestPhone('ios', '2026-06-03 06:45');
    await phone.walk(5000);
    await phone.relaunch('2026-06-04 08:00');
    await phone.restore(backup);
    expect([passOverOf(phone.day('2026-06-03')), phone.game.streak]).toEqual(['unread', 2]);
  });

  test('passes over the morning before a new iPhone was unpacked, though its earlier steps were taken', async () => {
    const backup = await backUpAt(await walkerUntil(2));
    const phone = new TestPhone('ios', '2026-06-03 17:00');
    await phone.walk(500);
    await phone.onboard();
    await phone.engine.earlierSteps.accept();
    await phone.restore(backup);
    await phone.relaunch('2026-06-04 08:00');
    expect([phone.day('2026-06-03').steps, phone.game.streak]).toEqual([500, 2]);
  });

  test.each([
    ['both phones hold', '2026-06-03 08:00'],
    ['only the backup holds', '2026-06-05 08:00'],
  ])('keeps a Streak Saver on a day that %s', async (_, setUpAt) => {
    const old = await walkNightly(await walkerUntil(2), june(3), 500);
    await old.relaunch('2026-06-04 08:00');
    expect(await old.engine.rewards.saveStreak()).toBe('completed');
    const backup = await backUpAt(await walkNightly(old, june(4)));

    const phone = await new TestPhone('android', setUpAt).onboard();
    phone.walkDays({ '2026-06-03': 700 });
    await phone.relaunch('2026-06-05 09:00');
    await phone.restore(backup);
    await phone.relaunch();
    expect([phone.day('2026-06-03').savedByStreakSaver, phone.game.streak]).toEqual([true, 3]);
  });
});

describe('a walk counts once', () => {
  test('though the backup was made in its midst, before history had its last minutes', async () => {
    const phone = await new TestPhone().onboard();
    phone.sensors.lag = 2 * MINUTE;
    const from = phone.instant('2026-06-01 10:42');
    phone.sensors.walks.push({ from, to: from + 27 * MINUTE, steps: 2700 });
    const backup = await backUpAt(phone, '2026-06-01 11:01');
    phone.storage = createMemoryStorage();
    await phone.relaunch('2026-06-01 20:00');
    await phone.restore(backup);
    await turnHealthOn(phone);
    expect(phone.hours()).toEqual({ 10: 1800, 11: 900 });
  });

  test.each(['America/New_York', 'Asia/Kathmandu'])(
    'though an iPhone reads it again after a flight to %s',
    async (zone) => {
      const phone = await new TestPhone().onboard();
      await phone.relaunch('2026-06-01 23:30');
      await walkAt(phone, '2026-06-01 23:47', 3500);
      await walkAt(phone, '2026-06-02 03:02', 1000);
      phone.zone = zone;
      await phone.relaunch(Date.now() + 3 * HOUR);
      await turnHealthOn(phone);
      expect(phone.game.lifetime.steps).toBe(4500);
    },
  );

  test('without a recorder, though a flight west puts it on the date before the last reading', async () => {
    const phone = await turnHealthOn(await new TestPhone('android-no-recorder').onboard());
    await phone.relaunch('2026-06-02 00:30');
    phone.zone = 'America/New_York';
    walkWithWatch(phone, '2026-06-01 20:00', 6000);
    await walkAt(phone, '2026-06-01 20:00', 6000);
    await phone.relaunch('2026-06-02 08:00');
    expect(phone.stepsByDate).toEqual({ '06-01': 6000 });
  });

  test('though the old phone filed it in the zone before a flight, and Health tells of it again', async () => {
    const old = await walkerUntil(1);
    old.zone = 'Europe/London';
    old.walkDays(daysOf(june(3)));
    const backup = await backUpAt(old, '2026-06-03 12:00');
    const phone = await new TestPhone('ios', '2026-06-02 12:00', 'Europe/London').onboard();
    walkWithWatch(phone, '2026-06-03 10:00', 9000);
    await phone.relaunch('2026-06-04 08:00');
    await phone.restore(backup);
    await turnHealthOn(phone);
    expect(phone.stepsByDate).toEqual({ '06-01': 9000, '06-03': 9000 });
  });

  test.each([
    ['both phones were carried', true, { '06-01': 9000, '06-04': 1800 }],
    ['Health tells the new one of it later', false, { '06-01': 9000, '06-03': 1800 }],
  ])('though two phones put a flight on either side of it, and %s', async (_, isCarried, days) => {
    const old = await walkerUntil(1, 'android');
    old.zone = 'Pacific/Auckland';
    await walkAt(old, '2026-06-04 00:20', 1800);
    const backup = await backUpAt(old, '2026-06-05 03:00');
    expect(old.stepsByDate).toEqual({ '06-01': 9000, '06-03': 1800 });

    const phone = await new TestPhone('android', '2026-06-03 11:00', old.zone).onboard();
    if (isCarried) await walkAt(phone, '2026-06-04 00:20', 1800);
    walkWithWatch(phone, '2026-06-04 00:00', 1800);
    await phone.relaunch('2026-06-05 04:00');
    await phone.restore(backup);
    await turnHealthOn(phone);
    await phone.restore(backup);
    expect(phone.stepsByDate).toEqual(days);
  });

  test('though a backup of 1.1 is restored in one zone and then in another', async () => {
    const phone = new TestPhone('ios', '2026-07-01 12:00');
    await phone.open();
    await phone.restore(JSON.stringify(backupOf11));
    const once = phone.days.map(({ steps, hours }) => ({ steps, hours }));
    phone.zone = 'Pacific/Honolulu';
    await phone.relaunch('2026-07-01 12:00');
    await phone.restore(JSON.stringify(backupOf11));
    expect(phone.days).toMatchObject(once);
  });

  test('though a phone on 1.1 counted it too, and its backup is restored after a flight', async () => {
    const phone = await new TestPhone('ios', '2026-06-30 21:00').onboard();
    await walkAt(phone, '2026-06-30 22:02', 200);
    await phone.relaunch('2026-07-01 08:00');
    phone.zone = 'Asia/Tokyo';
    await phone.relaunch('2026-07-02 12:00');
    await phone.restore(JSON.stringify(backupOf11));
    expect(phone.day('2026-06-30').steps).toBe(12_200);
  });

  test('though it went to today from before the start, and a restore moves the start back', async () => {
    const backup = await backUpAt(await walkerUntil(1));
    const phone = await new TestPhone('ios', '2026-06-10 08:00').onboard();
    await phone.relaunch('2026-06-11 12:00');
    for (const error of [-3 * DAY, 3 * DAY]) {
      phone.kill();
      phone.setClock(error);
      await phone.open();
      if (error < 0) await phone.walk(300);
    }
    await phone.restore(backup);
    await turnHealthOn(phone);
    expect(phone.stepsByDate).toEqual({ '06-01': 9000, '06-11': 300 });
  });

  test('though it was a new iPhone’s first, and the year is set back after a flight', async () => {
    const backup = await backUpAt(await walkerUntil(1));
    const phone = new TestPhone('ios', '2026-06-02 09:00');
    await walkAt(phone, '2026-06-02 10:00', 900);
    await phone.relaunch('2026-06-02 18:00');
    await phone.restore(backup);
    phone.zone = 'America/New_York';
    await phone.relaunch('2026-06-03 12:00');
    for (const error of [-365 * DAY, 365 * DAY]) {
      phone.kill();
      phone.setClock(error);
      await phone.open();
    }
    expect(phone.stepsByDate).toEqual({ '06-01': 9000, '06-02': 900 });
  });

  test('though only the live sensor had it when both the zone and the year changed', async () => {
    const phone = await walkerUntil(1);
    await phone.walk(300);
    phone.kill();
    phone.zone = 'America/New_York';
    phone.setClock('2025-06-01 18:00');
    await phone.open();
    expect(phone.game.lifetime.steps).toBe(9300);
  });

  test('though a watch’s records hold pauses at both edges of an hour', async () => {
    const phone = await turnHealthOn(await new TestPhone().onboard());
    await walkAt(phone, '2026-06-01 09:51', 900);
    await walkAt(phone, '2026-06-01 10:55', 500);
    for (const [time, steps] of [
      ['09:51', 900],
      ['10:55', 500],
    ]) {
      const from = phone.instant(`2026-06-01 ${time}`);
      phone.health.add('watch', steps, from, from + 10 * MINUTE);
    }
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.hours()).toEqual({ 9: 900, 10: 500 });
  });

  test('for XP too, when recorded points cross both the start of a boost and the hour', async () => {
    const phone = await new TestPhone('android').onboard();
    const from = phone.instant('2026-06-01 10:42');
    phone.sensors.pointGrid = { length: 10 * MINUTE, offset: 2 * MINUTE };
    phone.sensors.walks.push({ from, to: from + 30 * MINUTE, steps: 3000 });
    await phone.relaunch('2026-06-01 10:45');
    await phone.engine.rewards.boost();
    await phone.waitUntil('2026-06-01 10:56');
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.today).toMatchObject({ steps: 3000, xpEarned: 5700 });
  });
});

describe.each(WITH_HISTORY)(
  'on %s, a walk under a clock that was two days ahead counts once',
  (kind) => {
    async function putRight({ wasRead }) {
      const phone = await walkerUntil(2, kind);
      phone.kill();
      phone.setClock('2026-06-04 22:00');
      await phone.open();
      await walkAt(phone, '2026-06-04 22:10', 3000);
      if (wasRead) await phone.relaunch('2026-06-04 23:00');
      phone.kill();
      phone.setClock(-48 * HOUR);
      await phone.open();
      return phone;
    }

    test.each([true, false])(
      'after a flight (read before the clock was put right: %s)',
      async (wasRead) => {
        const phone = await putRight({ wasRead });
        phone.zone = 'Asia/Tokyo';
        for (const date of [...june(3), ...june(6)]) await phone.relaunch(`${date} 20:00`);
        expect(phone.game.lifetime.steps).toBe(21_000);
      },
    );

    test('after an absence that is nearly as long as the phone’s memory', async () => {
      const phone = await putRight({ wasRead: false });
      await phone.relaunch(kind === 'ios' ? '2026-06-10 20:00' : '2026-06-13 20:00');
      expect(phone.game.lifetime.steps).toBe(21_000);
    });
  },
);

test('Android counts a walk under a date from before onboarding, though the first reading fails', async () => {
  const phone = await walkerUntil(1, 'android');
  phone.kill();
  phone.setClock('2026-05-29 09:00');
  phone.sensors.fault = 'fail';
  await phone.open();
  phone.sensors.fault = null;
  await walkAt(phone, '2026-05-29 10:00', 3000);
  await phone.relaunch('2026-05-29 12:00');
  expect(phone.today.steps).toBe(3000);
});

describe('days that the app did not see', () => {
  test('a walk that an iPhone has just forgotten is unread, and ends no streak', async () => {
    const phone = await walkerUntil(2);
    await phone.relaunch('2026-06-03 07:55');
    await walkAt(phone, '2026-06-03 08:00', 4500);
    phone.walkDays({ '2026-06-03': 4500, ...daysOf(june(4, 9)) });
    await phone.relaunch('2026-06-10 08:45');
    expect(unreadOf(phone, june(1, 10))).toEqual(june(3));
    expect([passOverOf(phone.day('2026-06-03')), phone.game.streak]).toEqual(['unread', 8]);
  });

  test('a half-forgotten hour lacks only what history held back, and Health has that', async () => {
    const phone = await new TestPhone().onboard();
    phone.kill();
    phone.sensors.lag = 8 * MINUTE;
    const from = phone.instant('2026-06-01 18:40');
    phone.sensors.walks.push({ from, to: from + 40 * MINUTE, steps: 4000 });
    await phone.relaunch('2026-06-01 19:02');
    await phone.relaunch('2026-06-08 18:54');
    expect(phone.hours('2026-06-01')).toEqual({ 18: 1400, 19: 2000 });
    await turnHealthOn(phone);
    expect(phone.hours('2026-06-01')).toEqual({ 18: 2000, 19: 2000 });
  });

  test('are passed over after twelve days without an opening on Android', async () => {
    const phone = await walkerUntil(2, 'android');
    phone.walkDays(daysOf(june(3, 14)));
    await phone.relaunch('2026-06-14 22:00');
    expect(june(2, 5).map((date) => passOverOf(phone.day(date)))).toEqual([
      null,
      'unread',
      'unread',
      null,
    ]);
    expect(phone.game.streak).toBe(11);
  });

  test('are passed over after a transfer at noon to an Android phone that is opened at 21:00', async () => {
    const old = await walkerUntil(2, 'android');
    await walkAt(old, '2026-06-03 10:00', 3000);
    await old.wake('2026-06-03 12:00');
    const phone = new TestPhone('android', '2026-06-03 12:00');
    phone.storage = old.storage;
    phone.sensors.installId = 'second';
    await walkAt(phone, '2026-06-03 15:00', 6000);
    await phone.relaunch('2026-06-03 21:00');
    await walkNightly(phone, june(4, 5));
    expect([phone.day('2026-06-03').steps, phone.game.streak]).toEqual([3000, 3]);
    expect(unreadOf(phone, june(1, 5))).toEqual(june(3));
  });

  test('are read when the recorder works again after twelve wakes that failed', async () => {
    const phone = await walkerUntil(1, 'android');
    phone.walkDays(daysOf(june(2)));
    phone.sensors.fault = 'fail';
    for (const index of indices(12))
      await phone.wake(phone.instant('2026-06-02 00:00') + index * 2 * HOUR);
    phone.sensors.fault = null;
    await phone.relaunch('2026-06-03 08:00');
    expect([phone.day('2026-06-02').steps, phone.game.streak]).toEqual([9000, 2]);
  });
});

test('earlier steps that history learns of late are counted too', async () => {
  const phone = new TestPhone('ios', '2026-06-01 11:00');
  await phone.walk(300);
  await walkAt(phone, '2026-06-01 11:57', 150);
  await phone.waitUntil('2026-06-01 12:00');
  phone.sensors.lag = 5 * MINUTE;
  await phone.onboard();
  expect(phone.state.earlier.morning).toBe(300);
  await phone.engine.earlierSteps.accept();
  await settle();
  expect(phone.today.steps).toBe(300);
  await phone.relaunch('2026-06-01 12:10');
  expect([phone.today.steps, await phone.engine.motion.phoneTotal()]).toEqual([450, 450]);
});

describe.each(WITH_HISTORY)('on %s', (kind) => {
  test('the evening after a flight west goes to its date, though a wake in the air passed midnight', async () => {
    const phone = await walkerUntil(3, kind, 'Europe/Berlin', { dailyGoal: 6000 });
    await walkAt(phone, '2026-06-04 10:00', 4000);
    await phone.wake('2026-06-05 00:30');
    phone.zone = 'America/New_York';
    await walkAt(phone, '2026-06-04 20:00', 3000);
    await phone.relaunch('2026-06-04 21:00');
    expect(phone.today).toMatchObject({ date: '2026-06-04', steps: 7000, activeMinutes: 70 });
    await phone.relaunch('2026-06-05 08:00');
    expect([phone.today.steps, phone.game.streak]).toEqual([0, 4]);
  });

  test('a late walk before a flight east ends no streak', async () => {
    const phone = await walkerUntil(3, kind, 'America/Los_Angeles', { dailyGoal: 6000 });
    await walkAt(phone, '2026-06-04 10:00', 4000);
    await walkAt(phone, '2026-06-04 22:05', 3000);
    phone.zone = 'Europe/London';
    await phone.relaunch('2026-06-05 20:00');
    expect(phone.game.lifetime.steps).toBe(34_000);
    expect(phone.game.streak).toBeGreaterThanOrEqual(3);
  });
});

describe('without a recorder', () => {
  test('one long walk a week makes no streak', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    for (const [index, date] of datesFrom('2026-06-01', 105).entries()) {
      phone.walkDays({ [date]: index % 7 === 0 ? 16_000 : 300 });
      await phone.relaunch(`${date} 21:00`);
    }
    expect(phone.game.lifetime.longestStreak).toBe(1);
    expect(Object.keys(phone.state.walker.badges).filter((id) => id.startsWith('streak'))).toEqual(
      [],
    );
  });

  test('a phone that is switched off every night says that steps may be missing', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    const { value: duel } = await phone.engine.duels.create('Mira', 3);
    for (const date of june(1, 3)) {
      phone.walkDays({ [date]: 9000 });
      await phone.waitUntil(`${shiftDate(date, 1)} 07:00`);
      phone.reboot();
      await phone.relaunch(`${shiftDate(date, 1)} 08:00`);
    }
    expect(unreadOf(phone, june(1, 3))).toEqual(june(1, 3));
    expect(await phone.engine.duels.freeze(duel)).toBe('hindered');

    phone.health.holdsPhoneSteps = true;
    await turnHealthOn(phone);
    expect(await phone.engine.duels.freeze(duel)).toBe('frozen');
    expect(phone.state.walker.duels[0].mySteps).toBe(27_000);
  });

  test('Home tells of the first restart that lost steps, and of no later one', async () => {
    const phone = await new TestPhone('android-no-recorder').onboard();
    const cards = [];
    for (const date of june(2, 4)) {
      phone.kill();
      await phone.waitUntil(`${date} 07:00`);
      phone.reboot();
      await phone.relaunch(`${date} 08:00`);
      cards.push(countingNewsOf(phone.state));
      await phone.engine.health.dismissOffer();
    }
    expect(cards).toEqual(['unread', null, null]);
  });

  test('the seconds before the first reading are not told of beside a restart', async () => {
    const phone = new TestPhone('android-no-recorder');
    const { readCounter } = phone.sensors.recorder;
    phone.sensors.recorder.readCounter = () => {
      jest.setSystemTime(Date.now() + 2000);
      return readCounter();
    };
    await phone.onboard();
    phone.kill();
    await phone.waitUntil('2026-06-02 07:00');
    phone.reboot();
    await phone.relaunch('2026-06-02 08:00');
    expect(phone.gaps.map(({ cause }) => cause)).toEqual(['restarted']);
  });

  test('live steps from before a restart cover none of those after it', async () => {
    const phone = await turnHealthOn(await new TestPhone('android-no-recorder').onboard());
    await phone.walk(200);
    phone.reboot();
    walkWithWatch(phone, '2026-06-01 10:00', 600);
    await walkAt(phone, '2026-06-01 10:00', 900);
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.today.steps).toBe(1100);
  });

  test('a late walk that Health has stays on its date, though the day was estimated before it', async () => {
    const phone = await turnHealthOn(await walkerUntil(1, 'android-no-recorder'));
    walkWithWatch(phone, '2026-06-01 22:30', 3000);
    await walkAt(phone, '2026-06-01 22:30', 3000);
    await phone.relaunch('2026-06-02 12:00');
    expect(phone.stepsByDate).toEqual({ '06-01': 12_000 });
  });

  test('a record of a whole hour adds nothing to an estimate that was made in it', async () => {
    const phone = await turnHealthOn(await new TestPhone('android-no-recorder').onboard());
    await walkAt(phone, '2026-06-01 21:00', 2000);
    await phone.relaunch('2026-06-01 21:30');
    const from = phone.instant('2026-06-01 21:00');
    phone.health.add('watch', 2000, from, from + HOUR);
    for (const time of ['08:00', '09:00']) await phone.relaunch(`2026-06-02 ${time}`);
    expect(phone.stepsByDate).toEqual({ '06-01': 2000 });
  });

  test('a short walk that only a watch saw covers none of the phone’s later steps', async () => {
    const phone = await turnHealthOn(await new TestPhone('android-no-recorder').onboard());
    walkWithWatch(phone, '2026-06-01 09:00', 300);
    await phone.relaunch('2026-06-01 10:00');
    await phone.walk(100);
    await walkAt(phone, '2026-06-01 11:00', 500);
    walkWithWatch(phone, '2026-06-01 11:00', 60);
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.today.steps).toBe(900);
  });

  test.each([false, true])(
    'Health’s steps cover the counter’s under a clock set back unseen (restart: %s)',
    async (restarts) => {
      const phone = await turnHealthOn(await walkerUntil(3, 'android-no-recorder'));
      phone.kill();
      if (restarts) phone.reboot();
      phone.setClock('2026-06-02 12:00');
      walkWithWatch(phone, '2026-06-02 14:00', 9600);
      await walkAt(phone, '2026-06-02 14:00', 9600);
      await phone.relaunch('2026-06-04 08:00');
      expect(phone.game.lifetime.steps).toBe(3 * 9000 + 9600);
    },
  );

  test('a restart is noticed though the count and the time since boot have both grown', async () => {
    const phone = new TestPhone('android-no-recorder');
    phone.sensors.reboot();
    await phone.onboard();
    await walkAt(phone, '2026-06-01 08:10', 1000);
    await phone.relaunch('2026-06-01 08:30');
    phone.reboot();
    await walkAt(phone, '2026-06-01 10:00', 3000);
    await phone.relaunch('2026-06-01 12:00');
    expect(phone.today.steps).toBe(4000);
  });
});

describe('a day that 1.0 excused for a flight from New York to Tokyo', () => {
  const FLIGHT = '2026-06-11';
  const midnightOf = (date) =>
    startOfDate(date, date <= FLIGHT ? 'America/New_York' : 'Asia/Tokyo');
  const days = june(1, 21).map((date) => {
    const steps = { [FLIGHT]: 2000, '2026-06-21': 0 }[date] ?? 9000;
    const [start, end] = [date, shiftDate(date, 1)].map(midnightOf);
    return {
      ...backupOf10.days[0],
      date,
      start,
      end,
      steps,
      xpEarned: steps,
      goalMet: steps >= 8000,
    };
  });
  const today = days.at(-1);

  function storageOf10() {
    const values = new Map(Object.entries(firstDayOf10));
    const change = (key, edit) => {
      const value = JSON.parse(values.get(key));
      edit(value.data);
      values.set(key, JSON.stringify(value));
    };
    const rowOf = ({ date, start, end, steps, goalMet }) =>
      `${date},${start},${end - start},${steps},0,0,60,${Number(goalMet)},8000,70,70;`;
    change('cairnstep/days', (data) => (data.recent = days.slice(0, -1).map(rowOf).join('')));
    change('cairnstep/today', (data) => {
      const { date, start } = today;
      Object.assign(data.today, { date, start });
      Object.assign(data.ledger, { current: [date, start, 0, 0, 0, 0], readAt: start });
    });
    return createMemoryStorage(values);
  }

  test('stays excused after an upgrade', async () => {
    const phone = new TestPhone('ios', '2026-06-21 09:00', 'Asia/Tokyo');
    phone.storage = storageOf10();
    await phone.open();
    expect(phone.game.streak).toBe(19);
    await phone.relaunch();
    expect(phone.game.streak).toBe(19);
  });

  test('stays excused after a restore', async () => {
    const phone = new TestPhone('ios', '2026-06-21 09:00', 'Asia/Tokyo');
    const [profile, progress] = ['profile', 'progress'].map(
      (name) => JSON.parse(firstDayOf10[`cairnstep/${name}`]).data,
    );
    const nothingElse = { challenges: [], badges: [], duels: [], lastDayMinutes: [] };
    await phone.open();
    await phone.restore(
      JSON.stringify({
        ...backupOf10,
        ...nothingElse,
        savedAt: today.start,
        profile,
        progress,
        days,
      }),
    );
    expect(phone.game.streak).toBe(19);
  });
});

describe.each(EVERY_PHONE)('on %s', (kind) => {
  test('setting the date back a week and putting it right does no harm', async () => {
    const phone = await walkerUntil(10, kind);
    const before = [phone.stepsByDate, phone.game.streak, phone.game.firstDate];
    for (const change of ['2026-06-03 22:00', '2026-06-10 22:05']) {
      phone.kill();
      phone.setClock(change);
      await phone.open();
    }
    expect([phone.stepsByDate, phone.game.streak, phone.game.firstDate]).toEqual(before);
    await walkNightly(phone, june(11));
    expect(phone.game).toMatchObject({ streak: 10, lifetime: { steps: 99_000 } });
  });

  test.each([
    ['daily', june(1, 14)],
    ['once', june(14)],
  ])('a watch’s walks in other hours add to the phone’s, opened %s', async (_, openedOn) => {
    const phone = await turnHealthOn(await new TestPhone(kind).onboard());
    phone.health.holdsPhoneSteps = true;
    phone.walkDays(daysOf(june(1, 14), 5000));
    for (const date of june(1, 14)) walkWithWatch(phone, `${date} 17:00`, 6000);
    for (const date of openedOn) await phone.relaunch(`${date} 22:00`);
    expect(phone.game).toMatchObject({ streak: 13, lifetime: { steps: 154_000 } });
  });

  test.each([
    [8000, 9000],
    [9000, 9000],
    [11_000, 11_000],
  ])(
    'one record of %i for the whole day, beside the phone’s 9,000, makes %i',
    async (recorded, steps) => {
      const phone = await turnHealthOn(await walkerUntil(1, kind));
      const [from, to] = june(2, 3).map((date) => phone.instant(`${date} 00:00`));
      phone.health.add('Samsung Health', recorded, from, to - 1, { arrivesAt: from + 12 * HOUR });
      await walkNightly(phone, june(2));
      expect(phone.today.steps).toBe(steps);
      await phone.relaunch('2026-06-03 09:00');
      expect(stepsOn(phone, june(1, 3))).toEqual([9000, steps, 0]);
    },
  );

  describe('a week by the minute', () => {
    // Five outings a day, of uneven lengths and at an uneven pace. Most cross the edge of an hour.
    const week = june(1, 7).flatMap((date, day) =>
      [8.8, 11.9, 13.2, 17.7, 20.9].flatMap((hour, outing) =>
        indices(9 + ((day * 7 + outing * 11) % 31)).map((minute) => ({
          date,
          from: startOfDate(date, 'Europe/Berlin') + (Math.round(hour * 60) + minute) * MINUTE,
          steps: 5 + ((minute * 37 + outing * 17 + day * 5) % 125),
        })),
      ),
    );
    const stepsOf = (minutes) => sum(minutes.map(({ steps }) => steps));
    const days = [...groupBy(week, ({ date }) => date).values()];

    async function liveTheWeek({ hasWatch }) {
      const phone = await new TestPhone(kind).onboard();
      if (hasWatch) await turnHealthOn(phone);
      phone.kill();
      for (const { from, steps } of week) {
        phone.sensors.walks.push({ from, to: from + MINUTE, steps });
        if (hasWatch)
          phone.health.add('watch', steps, from, from + MINUTE, { arrivesAt: from + 5 * MINUTE });
      }
      for (const date of june(1, 7))
        for (const time of ['12:00', '18:05', '22:00']) await phone.relaunch(`${date} ${time}`);
      return phone;
    }

    test.each([
      ['alone', false],
      ['beside a watch that saw the same steps', true],
    ])('is counted exactly, %s', async (_, hasWatch) => {
      const phone = await liveTheWeek({ hasWatch });
      expect(stepsOn(phone, june(1, 7))).toEqual(days.map(stepsOf));
      expect(phone.game.lifetime).toMatchObject({ steps: stepsOf(week), totalXp: stepsOf(week) });
    });

    test('has the watch’s active minutes', async () => {
      const phone = await liveTheWeek({ hasWatch: true });
      expect(june(1, 7).map((date) => phone.day(date).activeMinutes)).toEqual(
        days.map((minutes) => minutes.filter(({ steps }) => steps >= 60).length),
      );
    });
  });
});

describe.each(WITH_HISTORY)('a boost from 10:30 to 11:30 on %s', (kind) => {
  const walks = { '10:05': 1000, '10:40': 300, '11:10': 50, '11:40': 700 };

  test.each([
    [
      'the phone',
      (phone, from, steps) => phone.sensors.walks.push({ from, to: from + 10 * MINUTE, steps }),
    ],
    ['a watch', (phone, from, steps) => phone.health.add('watch', steps, from, from + 10 * MINUTE)],
  ])('doubles only its own part of each hour that %s saw', async (_, record) => {
    const phone = await turnHealthOn(await new TestPhone(kind).onboard());
    for (const [time, steps] of Object.entries(walks))
      record(phone, phone.instant(`2026-06-01 ${time}`), steps);
    await phone.relaunch('2026-06-01 10:30');
    await phone.engine.rewards.boost();
    await phone.relaunch('2026-06-01 13:00');
    expect(phone.today).toMatchObject({ steps: 2050, xpEarned: 2400 });
  });
});

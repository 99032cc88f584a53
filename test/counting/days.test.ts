import { distanceCmOf } from '@/game/days/day';
import { DAY, HOUR } from '@/game/time/calendar';

import { EVERY_PHONE, TestPhone, WITH_HISTORY } from '../support/TestPhone';

/** Meets a goal of 1,000 on the first three days, and stands at 400 on the fourth at noon. */
async function threeDayStreak(kind, zone = 'Europe/Berlin') {
  const phone = await new TestPhone(kind, '2026-06-01 08:00', zone).onboard({ dailyGoal: 1000 });
  for (const day of [1, 2, 3, 4]) {
    await phone.relaunch(`2026-06-0${day} 10:00`);
    await phone.walk(day < 4 ? 1000 : 400);
  }
  await phone.relaunch('2026-06-04 12:00');
  return phone;
}

const stepsByDate = (phone) =>
  Object.fromEntries(phone.days.map((day) => [day.date.slice(5), day.steps]));

describe('the streak', () => {
  test('counts closed days, and a missed one ends it', async () => {
    const phone = await threeDayStreak('ios');
    await phone.walk(600);
    expect([phone.game.streak, phone.today.goalMet]).toEqual([3, true]);
    await phone.relaunch('2026-06-05 08:00');
    expect(phone.game.streak).toBe(4);
    await phone.relaunch('2026-06-06 08:00');
    expect(phone.game).toMatchObject({ streak: 0, lifetime: { longestStreak: 4 } });
  });

  test.each([
    ['cut short', 'America/Los_Angeles', 'Pacific/Auckland'],
    ['skipped', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ])('is neither broken nor extended by a day that travel %s', async (_, home, abroad) => {
    const phone = await threeDayStreak('ios', home);
    await phone.walk(600);
    await phone.relaunch('2026-06-04 23:30');
    phone.zone = abroad;
    await phone.relaunch('2026-06-06 09:00');
    expect(phone.day('2026-06-05')).toMatchObject({ steps: 0, goalMet: false });
    expect([phone.today.date, phone.game.streak]).toEqual(['2026-06-06', 4]);
  });
});

test('Settings', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 8500 });
  // Monday is read only after Tuesday's change.
  phone.sensors.fault = 'fail';
  await phone.relaunch('2026-06-02 09:00');
  await phone.changeSettings({ dailyGoal: 10_000, strideCm: 80 });
  phone.sensors.fault = null;
  await phone.relaunch();
  await phone.walk(1000);
  const monday = phone.day('2026-06-01');
  expect([monday.goalMet, distanceCmOf(monday)]).toEqual([true, 595_000]);
  expect(phone.game.lifetime.distanceCm).toBe(675_000);
});

describe.each(EVERY_PHONE)('a wrong clock on %s', (kind) => {
  test.each([
    ['five hours', 5 * HOUR],
    ['a day', DAY],
    ['three days', 3 * DAY],
    ['ten years', 3653 * DAY],
  ])('set %s ahead and put right changes nothing', async (_, error) => {
    const phone = await threeDayStreak(kind);
    await phone.relaunch(Date.now() + error);
    await phone.walk(200);
    await phone.relaunch(Date.now() - error);
    expect([phone.today.date, phone.today.steps, phone.game.streak]).toEqual([
      '2026-06-04',
      600,
      3,
    ]);

    await phone.walk(400);
    for (const day of [5, 6, 7, 8]) {
      await phone.relaunch(`2026-06-0${day} 18:00`);
      await phone.walk(1000);
    }
    expect(phone.days.map((day) => day.steps)).toEqual(new Array(8).fill(1000));
    expect(phone.game).toMatchObject({ streak: 7, lifetime: { totalXp: 8000 } });
    expect(phone.state.walker.progress.unread).toEqual([]);
  });

  test('left a year ahead for days gives the streak that those days earned', async () => {
    const phone = await threeDayStreak(kind);
    for (const day of [4, 5, 6]) {
      await phone.relaunch(`2027-06-0${day} 13:00`);
      await phone.walk(1000);
    }
    await phone.relaunch('2026-06-06 14:00');
    expect(stepsByDate(phone)).toMatchObject({ '06-04': 1400, '06-05': 1000, '06-06': 1000 });
    expect(phone.game.streak).toBe(5);
  });

  test('that was ahead during onboarding lets counting go on at the true date', async () => {
    const phone = await new TestPhone(kind, '2030-01-01 10:00').onboard();
    await phone.walk(300);
    phone.sensors.recordingSince &&= 0;
    await phone.relaunch('2026-06-01 11:00');
    await phone.walk(100);
    expect(stepsByDate(phone)).toEqual({ '06-01': 400 });
  });

  test.each([
    ['a day', DAY],
    ['two days', 2 * DAY],
    ['a year', 365 * DAY],
    ['26 years', 9500 * DAY],
  ])('set %s behind rewrites no day, and no step is lost or doubled', async (_, error) => {
    const phone = await threeDayStreak(kind);
    await phone.relaunch(Date.now() - error - 3 * HOUR);
    await phone.walk(200);
    expect(phone.today).toMatchObject({ date: '2026-06-04', steps: 600 });
    await phone.relaunch('2026-06-04 13:00');
    expect(phone.days.map((day) => day.steps)).toEqual([1000, 1000, 1000, 600]);
    expect(phone.game.streak).toBe(3);
  });
});

test.each(WITH_HISTORY)('a day with no 00:00 starts at 01:00 on %s', async (kind) => {
  const phone = await new TestPhone(kind, '2026-09-05 22:00', 'America/Santiago').onboard();
  phone.sensors.pointGrid = { length: HOUR, offset: 0 };
  phone.kill();
  await phone.walk(3000, 30 * HOUR);
  await phone.open();
  expect(stepsByDate(phone)).toEqual({ '09-05': 200, '09-06': 2300, '09-07': 500 });
});

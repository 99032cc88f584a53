import { distanceCmOf } from '@/game/days/day';
import { HOUR } from '@/game/time/calendar';

import { TestPhone, WITH_HISTORY } from '../support/TestPhone';
import { threeDayStreak } from '../support/walkers';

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

test.each(WITH_HISTORY)('a day with no 00:00 starts at 01:00 on %s', async (kind) => {
  const phone = await new TestPhone(kind, '2026-09-05 22:00', 'America/Santiago').onboard();
  phone.sensors.pointGrid = { length: HOUR, offset: 0 };
  phone.kill();
  await phone.walk(3000, 30 * HOUR);
  await phone.open();
  expect(phone.stepsByDate).toEqual({ '09-05': 200, '09-06': 2300, '09-07': 500 });
});

import * as fc from 'fast-check';

import { DAY, dateAt, daysBetween } from '@/game/time/calendar';
import { clockTime } from '@/utils/clockTime';

import { TestPhone, settle } from '../support/TestPhone';
import { between, some } from '../support/lives';

async function withReminders(start = '2026-06-01 08:00') {
  const phone = await new TestPhone('android', start).onboard({ dailyGoal: 100 });
  expect(phone.notifications.timesAsked).toBe(0);
  await phone.engine.reminders.setOn(true);
  await settle();
  return phone;
}

const expectPending = (phone, ...times) =>
  expect(phone.notifications.pending).toEqual(times.map((time) => phone.instant(time)));

test('a walker who stops opening the app gets three more, at their time through a clock change', async () => {
  const phone = await withReminders('2026-10-21 08:00');
  expectPending(phone, '2026-10-21 18:00', '2026-10-24 18:00', '2026-10-27 18:00');
});

test('meeting the goal moves today’s reminder, and a new zone moves them all', async () => {
  const phone = await withReminders();
  await phone.walk(100);
  expectPending(phone, '2026-06-02 18:00', '2026-06-05 18:00', '2026-06-08 18:00');
  phone.zone = 'Asia/Tokyo';
  await phone.walk(100);
  expectPending(phone, '2026-06-02 18:00', '2026-06-05 18:00', '2026-06-08 18:00');
});

test('Reminder off', async () => {
  const phone = await withReminders();
  await phone.relaunch('2026-06-01 17:00');
  await phone.engine.reminders.setOn(false);
  await settle();
  expectPending(phone);
});

test('none is planned while permission is denied', async () => {
  const phone = await new TestPhone().onboard();
  phone.notifications.answer = 'denied';
  await phone.engine.reminders.setOn(true);
  await settle();
  expect([phone.state.notifications, phone.notifications.pending]).toEqual(['denied', []]);
});

test('a clock set ahead and put right leaves no gap stuck in the future', async () => {
  const phone = await withReminders();
  await phone.relaunch('2030-01-01 09:00');
  await phone.relaunch('2030-01-02 09:00');
  await phone.relaunch('2026-06-02 09:00');
  expectPending(phone, '2026-06-05 18:00', '2026-06-08 18:00', '2026-06-11 18:00');
});

test('over random months, reminders are three days apart and never follow a goal seen met', async () => {
  const visit = fc.record({
    after: between(0, 30 * DAY),
    steps: fc.constantFrom(0, 0, 60, 150),
    time: fc.option(fc.tuple(between(0, 23), between(0, 59)), { freq: 2 }),
    isOn: fc.constantFrom(true, true, true, false),
  });
  let firedInAll = 0;
  const month = fc.asyncProperty(some(visit, 40), async (visits) => {
    const phone = await withReminders('2026-10-10 08:00');
    const start = Date.now();
    const seenMetAt = {};
    for (const { after, steps, time, isOn } of visits.sort((a, b) => a.after - b.after)) {
      await phone.relaunch(Math.max(Date.now(), start + after));
      await phone.walk(steps);
      if (time) await phone.engine.reminders.setTime(clockTime(...time));
      await phone.engine.reminders.setOn(isOn);
      await settle();
      if (phone.today.goalMet) seenMetAt[phone.today.date] ??= Date.now();
      expect(phone.notifications.pending).toHaveLength(isOn ? 3 : 0);
    }
    phone.kill();
    await phone.waitUntil(start + 60 * DAY);

    const { fired } = phone.notifications;
    const dates = fired.map((at) => dateAt(at, phone.zone));
    fired.forEach((at, index) => {
      expect(at).toBeLessThanOrEqual(seenMetAt[dates[index]] ?? Infinity);
      if (index > 0) expect(daysBetween(dates[index - 1], dates[index])).toBeGreaterThanOrEqual(3);
    });
    firedInAll += fired.length;
  });
  await fc.assert(month, { numRuns: 60, seed: 24 });
  expect(firedInAll).toBeGreaterThan(300);
});

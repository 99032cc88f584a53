import { datesFrom } from '@/game/time/calendar';
import { suggestedGoal } from '@/stores/celebrations';

import { TestPhone, settle } from '../support/TestPhone';
import { walkDaily } from '../support/walkDaily';

const times = (count, steps) => Array(count).fill(steps);
const suggested = (phone) => suggestedGoal(phone.state)?.goal ?? null;
const afterWalking = async (days) => walkDaily(await new TestPhone().onboard(), days);

test.each([
  ['six days far below', times(6, 2000), null],
  ['a week far below', times(7, 2000), 2000],
  ['a week just under 60%', times(7, 4799), 4500],
  ['a week at 60%', times(7, 4800), null],
  ['a week just under 150%', times(7, 11_999), null],
  ['a week at 150%', times(7, 12_000), 12_000],
  ['an uneven week', [900, 9000, 2600, 3400, 1200, 4100, 3100], 2500],
  ['four long days and three rests', [...times(4, 14_000), ...times(3, 8400)], null],
  ['a week with the phone left at home', times(7, 499), null],
  ['a week of very short walks', times(7, 500), 500],
])('the goal suggested after %s', async (_, days, goal) => {
  const phone = await afterWalking(days);
  expect([suggested(phone), phone.today.dailyGoal]).toEqual([goal, 8000]);
});

test('a goal set within the week is left alone', async () => {
  const phone = await afterWalking([2000]);
  await phone.changeSettings({ dailyGoal: 9000 });
  expect(suggested(await walkDaily(phone, times(6, 2000)))).toBeNull();
  expect(suggested(await walkDaily(phone, [2000]))).toBe(2000);
});

test('days that were not read whole suggest nothing', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays(Object.fromEntries(datesFrom('2026-06-01', 12).map((date) => [date, 2000])));
  // The phone has forgotten the early hours of the 6th, the first day of the week.
  await phone.relaunch('2026-06-13 09:00');
  expect([phone.day('2026-06-06').steps, phone.whyUnread('2026-06-06'), suggested(phone)]).toEqual([
    2000,
    'forgotten',
    null,
  ]);
  expect(suggested(await walkDaily(phone, [2000]))).toBe(2000);
});

test('estimated days suggest nothing', async () => {
  const phone = await new TestPhone('android-no-recorder').onboard();
  phone.walkDays({ '2026-06-04': 14_000 });
  await phone.relaunch('2026-06-08 06:00');
  expect([
    phone.game.lifetime.steps,
    phone.day('2026-06-02').steps > 500,
    suggested(phone),
  ]).toEqual([14_000, true, null]);
});

test('a suggestion that is turned down stays away for a month', async () => {
  const phone = await afterWalking(times(7, 2000));
  phone.engine.celebrations.answerGoalSuggestion();
  await settle();
  expect(suggested(phone)).toBeNull();
  expect(suggested(await walkDaily(phone, times(30, 2000)))).toBeNull();
  expect(suggested(await walkDaily(phone, [2000]))).toBe(2000);
});

test('one that is seen and ignored goes after three days', async () => {
  const phone = await afterWalking(times(7, 2000));
  for (const goal of [2000, 2000, null]) {
    phone.engine.celebrations.seeGoalSuggestion();
    await settle();
    expect(suggested(await walkDaily(phone, [2000]))).toBe(goal);
  }
});

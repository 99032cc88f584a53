import { daysToEarn } from '@/game/climb/pace';
import { startBoost } from '@/game/rewards/boost';
import { describeWayTo, waitFor } from '@/hooks/levels/estimates';
import { indices } from '@/utils/numbers';

import { TestPhone } from '../support/TestPhone';

/** A walker with a week of `daily` steps behind them, and `today` so far. */
async function afterWeekOf(daily, today) {
  const phone = await new TestPhone().onboard();
  phone.walkDays(Object.fromEntries(indices(6).map((day) => [`2026-06-0${day + 2}`, daily])));
  phone.walkDays({ '2026-06-08': today });
  await phone.relaunch('2026-06-08 20:00');
  const { state } = phone;
  return { state, ahead: (xp) => state.game.lifetime.totalXp + xp };
}

test.each([
  [1, 'about a day'],
  [1.4, 'about a day'],
  [2, 'about 2 days'],
  [20, 'about 20 days'],
  [21, 'about 3 weeks'],
  [89, 'about 13 weeks'],
  [90, 'about 3 months'],
  [729, 'about 24 months'],
  [730, 'about 2 years'],
])('a wait of %d days reads “%s”', async (days, words) => {
  expect(waitFor(days * 8000, (await new TestPhone().onboard()).state)).toBe(words);
});

test.each([3, 9000])('what is near is told in steps, after a week of %i a day', async (daily) => {
  const { state, ahead } = await afterWeekOf(daily, 100);
  expect([
    waitFor(ahead(400), state),
    describeWayTo(ahead(400), state),
    waitFor(ahead(1), state),
  ]).toEqual(['400 steps away', '400 steps away', '1 step away']);
});

test('during a boost it is told in XP alone', async () => {
  const { state, ahead } = await afterWeekOf(9000, 100);
  expect(describeWayTo(ahead(400), { ...state, walker: startBoost(state.walker) })).toBe(
    '400 XP to go',
  );
});

test('a week in bed gives no estimate, until a good day gives a sane one', async () => {
  const inBed = await afterWeekOf(3, 3);
  expect(describeWayTo(inBed.ahead(200_000), inBed.state)).toBe('200,000 XP to go');
  const up = await afterWeekOf(3, 12_000);
  expect(waitFor(up.ahead(200_000), up.state)).toBe('about 4 months');
});

test('a day that has only begun does not lower the pace', async () => {
  const { state, ahead } = await afterWeekOf(9000, 100);
  expect(waitFor(ahead(90_000), state)).toBe('about 10 days');
});

test('no wait of more than five years is foretold', () => {
  expect([daysToEarn(1_000_000, 600), daysToEarn(1_250_000, 600)]).toEqual([1667, null]);
});

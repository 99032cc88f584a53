import { sampleWalker } from '@/dev/samples/sampleWalker';
import { milestoneAt } from '@/game/climb/milestones';
import { isPlausible } from '@/game/counting/live';
import { raiseDay, totalOnly } from '@/game/counting/tally';
import { percentOf } from '@/game/days/day';
import { allDays } from '@/game/days/pastDays';
import { totalsOfDays } from '@/game/days/totals';
import { MINUTE, SECOND, datesFrom, instantOf } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';

import { EVERY_PHONE, TestPhone } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

test.each([
  [7999, 99],
  [8000, 100],
])('%i of 8,000 steps is %i percent', (steps, percent) => {
  expect(percentOf({ steps, dailyGoal: 8000 })).toBe(percent);
});

describe.each(EVERY_PHONE)('on %s', (kind) => {
  test.each([
    [59, 0],
    [60, 1],
  ])('a minute of %i steps adds %i active, live or caught up', async (steps, active) => {
    const phone = await new TestPhone(kind).onboard();
    await phone.walk(steps, MINUTE);
    expect(phone.today.activeMinutes).toBe(active);
    await phone.relaunch('2026-06-01 09:00');
    phone.kill();
    await phone.walk(steps, MINUTE);
    await phone.open();
    expect(phone.today.activeMinutes).toBe(2 * active);
  });
});

test.each([
  ['expo-go', 3960, 3960],
  ['expo-go', 3961, 0],
  ['android-no-recorder', 3960, 3960],
  ['android-no-recorder', 3961, 0],
])('%s takes %i steps in ten minutes as %i', async (kind, steps, kept) => {
  const phone = await new TestPhone(kind).onboard();
  phone.background();
  await phone.walk(steps, 10 * MINUTE);
  await phone.open();
  expect(phone.today.steps).toBe(kept);
});

test.each([
  [80, 10 * SECOND],
  [360, 10 * MINUTE],
])('a live rise of %i in %i ms is the most that needs no confirming', (rise, duration) => {
  expect([isPlausible(rise, duration), isPlausible(rise + 1, duration)]).toEqual([true, false]);
});

test.each([
  [15 * MINUTE, false],
  [15 * MINUTE + 1, true],
])('a lump over %i ms makes its day an estimate: %s', async (duration, isEstimated) => {
  const phone = await new TestPhone('android-no-recorder').onboard();
  phone.kill();
  await phone.walk(500, duration);
  await phone.open();
  expect(phone.today).toMatchObject({ steps: 500, isEstimated });
});

test.each([
  ['2026-06-02 23:59', null],
  ['2026-06-03 00:00', { steps: 9000, xp: 9000, goalsMet: 1 }],
])('coming back at %s, only a whole day away is summed up', async (when, away) => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 9000 });
  await phone.relaunch(when);
  expect(phone.state.away).toEqual(away);
});

test('the longest challenge is won on its last day, though ten more are read along with it', async () => {
  const phone = await new TestPhone('android').onboard();
  await walkNightly(phone, ['2026-06-01'], 100_000);
  await walkNightly(phone, datesFrom('2026-06-07', 23));
  phone.walkDays({ '2026-06-30': 9000 });
  await phone.relaunch('2026-07-10 09:00');
  expect(phone.state.walker.completions['platinum-goals']).toBe('2026-06-30');
});

test('a change to a day of years ago reaches every total, the streaks on both sides included', () => {
  const { walker } = sampleWalker(1000, { now: Date.parse('2027-01-07T12:00Z'), zone: 'UTC' });
  const before = gameStateOf(walker).lifetime;
  const missed = allDays(walker).filter((day) => !day.goalMet)[3];
  const changed = raiseDay(walker, totalOnly(missed.date, missed.steps + 50_000));
  const { lifetime } = gameStateOf(changed);
  expect(lifetime).toMatchObject({
    steps: before.steps + 50_000,
    longestStreak: 21,
    bestDay: { date: missed.date },
  });
  expect(lifetime).toEqual(totalsOfDays(allDays(changed)));
});

describe('a level is dated to the step that reached it', () => {
  test('when a boost follows in the same hour', async () => {
    const phone = await new TestPhone().onboard();
    await phone.walk(500);
    await phone.engine.rewards.boost();
    await phone.walk(5000);
    await phone.relaunch('2026-08-01 08:00');
    expect([500, 1500].map((xp) => milestoneAt(phone.state.walker, xp).steps)).toEqual([500, 1000]);
  });

  test('when a boost from the hour before ends in it', async () => {
    const phone = await new TestPhone('ios', '2026-06-01 08:30').onboard();
    await phone.engine.rewards.boost();
    await walkAt(phone, '2026-06-01 09:10', 300);
    await walkAt(phone, '2026-06-01 09:40', 1000);
    await phone.open();
    expect([500, 1500].map((xp) => milestoneAt(phone.state.walker, xp).steps)).toEqual([250, 1200]);
  });
});

test.each([
  ['2026-03-29', '01:59', '2026-03-29T00:59Z'],
  ['2026-03-29', '02:30', '2026-03-29T01:30Z'],
  ['2026-03-29', '03:00', '2026-03-29T01:00Z'],
  ['2026-10-25', '02:30', '2026-10-25T00:30Z'],
])('a reminder on %s at %s in Berlin is never early', (date, time, instant) => {
  expect(instantOf(date, time, 'Europe/Berlin')).toBe(Date.parse(instant));
});

test.each([
  [8000, 1],
  [7999, 0],
])('%i of 8,000 steps, and then a goal of 10,000, leave a streak of %i', async (steps, streak) => {
  const phone = await walkNightly(await new TestPhone().onboard(), ['2026-06-01'], steps);
  for (const dailyGoal of [1000, 10_000]) await phone.changeSettings({ dailyGoal });
  await phone.relaunch('2026-06-02 08:00');
  expect(phone.game.streak).toBe(streak);
});

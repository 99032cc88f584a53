import { describeDay } from '@/components/stats/outcomes';
import { describeTotal } from '@/components/stats/totalWords';
import { sampleWalker } from '@/dev/samples/sampleWalker';
import { xpOfStar } from '@/game/climb/levels';
import { milestoneAt } from '@/game/climb/milestones';
import { allDays } from '@/game/days/pastDays';
import { earnedOn } from '@/game/stats/earnedOn';
import { shownDays, totalOf } from '@/game/stats/shownDays';
import { gameStateOf } from '@/game/walker/gameState';
import { indices } from '@/utils/numbers';

import { TestPhone } from '../support/TestPhone';

test('each date shows how it went, and the average leaves out those before the first and to come', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 8000, '2026-06-02': 7999, '2026-06-03': 401 });
  await phone.relaunch('2026-06-03 12:00');
  await phone.engine.rewards.saveStreak();
  const days = shownDays(phone.state, { first: '2026-05-31', last: '2026-06-04' });
  expect(days.map((day) => day.outcome)).toEqual(['blank', 'met', 'saved', 'unmet', 'blank']);
  expect(totalOf(days)).toEqual({ steps: 16_400, earlierSteps: 0, unreadDays: 0, average: 5467 });
});

test('a day that the phone forgot differs from one without steps', async () => {
  const phone = await new TestPhone().onboard();
  await phone.relaunch('2026-06-20 12:00');
  const days = shownDays(phone.state, { first: '2026-06-13', last: '2026-06-14' });
  expect(days).toMatchObject([
    { outcome: 'unread', unread: 'forgotten' },
    { outcome: 'unmet', unread: null },
  ]);
});

test('a total is 0 only where every day was read', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-19': 400 });
  await phone.relaunch('2026-06-20 12:00');
  const words = (first, last) => describeTotal(totalOf(shownDays(phone.state, { first, last })));
  expect(words('2026-06-02', '2026-06-08')).toBe('Not read');
  expect(words('2026-06-09', '2026-06-15')).toBe('Not read');
  expect(words('2026-06-14', '2026-06-18')).toBe('0 steps');
  expect(words('2026-06-13', '2026-06-19')).toBe('400 steps');
});

test.each([
  ['left alone', () => {}, '3,600 steps, goal 3,000, goal met'],
  [
    'given a higher goal',
    (phone) => phone.changeSettings({ dailyGoal: 10_000 }),
    '3,600 steps, goal 10,000, Goal of 3,000 met',
  ],
  [
    'corrected',
    (phone) => phone.engine.corrections.save({ date: '2026-06-01', hour: 8 }, 1080),
    '1,080 steps, goal 3,000, Goal of 3,000 met before the correction',
  ],
])('a met day that is %s says which goal it met', async (_, change, words) => {
  const phone = await new TestPhone().onboard({ dailyGoal: 3000 });
  await phone.walk(3600);
  await change(phone);
  await phone.relaunch('2026-06-02 12:00');
  await phone.relaunch('2026-06-05 12:00');
  const days = shownDays(phone.state, { first: '2026-06-01', last: '2026-06-01' });
  expect(days.map(describeDay)).toEqual([words]);
});

test('everything that a walker has earned stands on exactly one day', () => {
  const { walker } = sampleWalker(70, { now: Date.parse('2027-01-01T20:00Z'), zone: 'UTC' });
  const all = (kind) =>
    allDays(walker).flatMap(({ date }) =>
      earnedOn(walker, date)[kind].map((prize) => [prize, date]),
    );
  const byId = (kind) => Object.fromEntries(all(kind).map(([{ id }, date]) => [id, date]));

  expect(all('ranks').map(([rank]) => rank.level)).toEqual(indices(29).map((n) => n + 2));
  expect(all('stars')).toEqual(
    indices(gameStateOf(walker).stars).map((n) => [
      n + 1,
      milestoneAt(walker, xpOfStar(n + 1)).date,
    ]),
  );
  expect(all('constellations').map(([{ name }]) => name)).toEqual(['Triangulum', 'Crux']);
  expect([byId('challenges'), byId('badges')]).toEqual([walker.completions, walker.badges]);
});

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
  expect(totalOf(days)).toEqual({ steps: 16_400, earlierSteps: 0, average: 5467 });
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

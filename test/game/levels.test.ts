import { stoneShapes } from '@/components/stones/stoneLayers';
import { RANKS } from '@/config/ranks';
import { celebrationOf } from '@/game/climb/celebration';
import { climbAt, levelAt, starsAt } from '@/game/climb/levels';
import { milestoneAt } from '@/game/climb/milestones';
import { daysToEarn, recentPace } from '@/game/climb/pace';
import { indices } from '@/utils/numbers';

import { TestPhone } from '../support/TestPhone';

test.each(indices(29).map((index) => index + 2))(
  'level %i begins exactly at its threshold',
  (level) => {
    const threshold = 250 * (level - 1) * level;
    expect([levelAt(threshold - 1), levelAt(threshold)]).toEqual([level - 1, level]);
    expect([climbAt(threshold - 1).xpToGo, climbAt(threshold).fraction]).toEqual([1, 0]);
  },
);

test.each([
  [217_499, 29, 0],
  [267_499, 30, 0],
  [267_500, 30, 1],
  [5_217_500, 30, 100],
])('%i XP is level %i with %i stars', (xp, level, stars) => {
  expect([levelAt(xp), starsAt(xp)]).toEqual([level, stars]);
});

test('every rank has its own name, line and shape of stone', () => {
  const shapeOf = ({ level }) =>
    stoneShapes([{ level, isLocked: true }])
      .map((layer) => layer.d)
      .join();
  for (const trait of [(rank) => rank.rankName, (rank) => rank.line, shapeOf]) {
    expect(new Set(RANKS.map(trait)).size).toBe(30);
  }
});

test.each([
  [1, 2, 'level', []],
  [5, 6, 'band', []],
  [4, 7, 'band', [5, 6]],
  [29, 30, 'top', []],
])('from level %i to %i is a celebration of a %s', (from, to, scale, passed) => {
  expect(celebrationOf(from, to, { steps: 1, distanceCm: 70 })).toMatchObject({ scale, passed });
});

test('ranks carry the day that earned them, and the pace comes from whole days', async () => {
  const phone = await new TestPhone().onboard();
  expect(recentPace(phone.state.walker, '2026-06-01')).toBe(8000);
  phone.walkDays({ '2026-06-01': 499, '2026-06-02': 1001, '2026-06-03': 2999 });
  await phone.relaunch('2026-06-04 12:00');
  const dates = [0, 500, 1500, 3000].map((xp) => milestoneAt(phone.state.walker, xp).date.slice(8));
  expect(dates).toEqual(['01', '02', '02', '03']);
  expect(recentPace(phone.state.walker, '2026-06-01')).toBe(2000);
  expect([daysToEarn(4001, 2000), daysToEarn(1, 0)]).toEqual([2, null]);
});

import { DEFAULT_SETTINGS } from '@/config/settings';
import { asLastSeen, walkBetween } from '@/game/climb/comingBack';
import { blankDay } from '@/game/days/day';

describe('the figures count up from', () => {
  const day = {
    ...blankDay('2026-06-02', DEFAULT_SETTINGS),
    steps: 4000,
    xpEarned: 5000,
    activeMinutes: 40,
  };
  const seen = (date, steps, totalXp) =>
    asLastSeen({ day, totalXp: 20_000 }, { at: 0, date, steps, totalXp });

  test('what was last seen of today', () => {
    expect(seen('2026-06-02', 1000, 16_000)).toMatchObject({
      day: { steps: 1000, xpEarned: 1000, activeMinutes: 10 },
      totalXp: 16_000,
    });
  });

  test('nothing, on a day not seen yet', () => {
    expect(seen('2026-06-01', 9000, 14_000)).toMatchObject({
      day: { steps: 0, xpEarned: 0, activeMinutes: 0 },
      totalXp: 14_000,
    });
  });

  test('no more than there is now, after a correction', () => {
    expect(seen('2026-06-02', 6000, 22_000)).toEqual({ day, totalXp: 20_000 });
  });
});

// Level 2 runs from 500 XP to 1,500, and the first star from 217,500 to 267,500.
test.each([
  ['one live step is two paces', 1000, 1001, { from: 0.5, to: 0.501, paces: 2 }],
  ['a long way is more', 500, 1000, { from: 0, to: 0.5, paces: 7 }],
  ['but never many', 500, 1499, { from: 0, to: 0.999, paces: 9 }],
  ['one XP short of a stone stays on the stretch', 1400, 1499, { from: 0.9, to: 0.999, paces: 3 }],
  ['a new stone starts again from the cairn', 1400, 1500, { from: 0, to: 0, paces: 2 }],
  ['and so does a new star', 260_000, 272_500, { from: 0, to: 0.1, paces: 3 }],
  ['the figure never walks backwards', 1000, 700, { from: 0.5, to: 0.2, paces: 0 }],
])('%s', (_, earlierXp, xp, walk) => {
  expect(walkBetween(earlierXp, xp)).toEqual(walk);
});

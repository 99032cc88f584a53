import { outcomeOf } from '@/game/duels/duel';
import { indices, sum } from '@/utils/numbers';

import { liveAMonth, oldPhonesBackup } from './month';

function endingOf(phone) {
  const { walker, game } = phone.state;
  return {
    days: phone.days.map(({ date, steps, xpEarned, goalMet }) => [date, steps, xpEarned, goalMet]),
    lifetime: game.lifetime,
    streak: game.streak,
    completions: walker.completions,
    badges: walker.badges,
    duels: walker.duels,
    keys: [...phone.storage.values.keys()].sort(),
  };
}

/** Each phone and fault has a test file of its own, so that these long runs go side by side. */
export function testAMonth(kind, fault, calls) {
  test.each(calls)(
    `a month of every feature ends the same with a ${fault} at any %s`,
    async (call) => {
      const backup = await oldPhonesBackup();
      const clean = await liveAMonth(kind, backup, { call });
      const expected = endingOf(clean);
      expect(expected).toMatchObject({
        streak: 28,
        lifetime: { steps: 335_800, totalXp: 345_100 },
      });
      expect(expected.duels.map(outcomeOf)).toEqual(['won', 'lost']);

      expect(sum(clean.callsByVisit)).toBeGreaterThan(70);
      for (const faultAt of indices(Math.max(...clean.callsByVisit))) {
        const phone = await liveAMonth(kind, backup, { call, faultAt, fault });
        expect({ faultAt, ...endingOf(phone) }).toEqual({ faultAt, ...expected });
      }
    },
    600_000,
  );
}

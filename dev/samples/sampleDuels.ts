import { newDuel, withDuels } from '@/game/duels/duel';
import { shiftDate } from '@/game/time/calendar';
import type { Duel } from '@/types/duel';
import type { Walker } from '@/types/walker';
import { indices } from '@/utils/numbers';

/** Adds finished one-day duels against a made-up friend, two in three of them won. */
export function withFinishedDuels(walker: Walker, count: number): Walker {
  const duels = indices(count).map((key): Duel => {
    const date = shiftDate(walker.today.date, -Math.ceil((count - key) / 2));
    const duel = newDuel({
      id: `sample-${key}`,
      key,
      role: 'challenger',
      myNick: 'Sample walker',
      opponentNick: 'Sample friend',
      startDate: date,
      days: 1,
    });
    return { ...duel, mySteps: 9000, opponentSteps: key % 3 === 1 ? 9640 : 8210 };
  });
  return withDuels(walker, duels);
}

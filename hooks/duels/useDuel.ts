import { datesOf, findDuel, outcomeOf, stateOf } from '@/game/duels/duel';
import { myStepsIn } from '@/game/duels/myTotal';
import type { Duel } from '@/types/duel';
import { formatCount, formatDateRange, formatDay, isolate } from '@/utils/format';

import { useAppState } from '../common/useEngine';

export const UNNAMED = { me: 'You', friend: 'Friend' };

const OUTCOMES = { won: 'You won', lost: 'You lost', tied: 'Tie' };

function nextStepOf(duel: Duel, today: string) {
  const friend = duel.opponentNick ? isolate(duel.opponentNick) : 'your friend';
  const hasTheirs = duel.opponentSteps !== null;
  switch (stateOf(duel, today)) {
    case 'waiting':
      return `It starts on ${formatDay(duel.startDate)}. Walk from then until the end of ${formatDay(duel.endDate)}.`;
    case 'active': {
      const until =
        duel.endDate === today ? 'midnight tonight' : `the end of ${formatDay(duel.endDate)}`;
      const then = hasTheirs
        ? `The result from ${friend} is in, and stays sealed until then.`
        : `Then swap results with ${friend}.`;
      return `Walk until ${until}. ${then}`;
    }
    case 'awaitingResult':
      if (hasTheirs) return `The result from ${friend} is in. See who won, and send yours.`;
      return duel.mySteps === null
        ? `Time is up. Send your result to ${friend}, and enter theirs.`
        : `Enter the result from ${friend} to see who won.`;
    case 'unanswered':
      return `No result came from ${friend}. You can still enter one.`;
    case 'finished':
      return `If ${friend} doesn’t have your result yet, send it.`;
  }
}

export const useDuelById = (id: string) => useAppState(({ walker }) => findDuel(walker, id));

export const useDuelSummary = (duel: Duel) =>
  useAppState(({ walker: { today } }) => {
    const outcome = outcomeOf(duel);
    return {
      isOver: today.date > duel.endDate || outcome !== null,
      friend: duel.opponentNick ?? UNNAMED.friend,
      dates: `${formatCount(duel.days, 'day')} · ${formatDateRange(datesOf(duel), today.date)}`,
      outcome: outcome && OUTCOMES[outcome],
      nextStep: nextStepOf(duel, today.date),
    };
  });

export const useMyDuelSteps = (duel: Duel) => useAppState(({ walker }) => myStepsIn(duel, walker));

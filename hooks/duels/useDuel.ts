import { useEffect, useEffectEvent, useState } from 'react';

import { findDuel, myStepsIn, outcomeOf, stateOf } from '@/game/duels/duel';
import type { Duel } from '@/types/duel';
import { formatCount, formatDateRange, formatDay, isolate } from '@/utils/format';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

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
      dates: `${formatCount(duel.days, 'day')} · ${formatDateRange({ first: duel.startDate, last: duel.endDate }, today.date)}`,
      outcome: outcome && OUTCOMES[outcome],
      nextStep: nextStepOf(duel, today.date),
    };
  });

export const useMyDuelSteps = (duel: Duel) => useAppState(({ walker }) => myStepsIn(duel, walker));

/** My total is frozen before either my result code or the outcome is shown. */
export function useDuelResult(duel: Duel, isOver: boolean) {
  const { duels } = useEngine();
  const freezing = useAction(() => duels.freeze(duel.id));
  const [isAsked, setIsAsked] = useState(false);

  const isOutcomeDue = isOver && duel.opponentSteps !== null && duel.mySteps === null;
  const revealOutcome = useEffectEvent(() => void freezing.run());
  useEffect(() => {
    if (isOutcomeDue) revealOutcome();
  }, [isOutcomeDue]);

  return {
    stepsToShare: isAsked ? duel.mySteps : null,
    couldNotRead: freezing.outcome === false,
    share() {
      setIsAsked(true);
      return freezing.run();
    },
  };
}

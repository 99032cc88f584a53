import { msg, t } from '@lingui/core/macro';

import { datesOf, findDuel, outcomeOf, stateOf } from '@/game/duels/duel';
import { myStepsIn } from '@/game/duels/myTotal';
import type { Duel } from '@/types/duel';
import { formatDateRange, formatDay, formatDays, isolate, joinSentences } from '@/utils/format';
import { translated } from '@/utils/translated';

import { useAppState } from '../common/useEngine';

export const UNNAMED = translated({
  me: msg({ message: 'You', comment: 'In place of the walker’s nickname.' }),
  friend: msg({ message: 'Friend', comment: 'In place of a friend’s nickname.' }),
});

const OUTCOMES = translated({
  won: msg`You won`,
  lost: msg`You lost`,
  tied: msg({ message: 'Tie', comment: 'A duel’s outcome.' }),
});

const nameOfFriend = ({ opponentNick }: Duel) => opponentNick && isolate(opponentNick);

export function describeOpponent(duel: Duel) {
  const name = nameOfFriend(duel);
  return name
    ? t`Against ${name}`
    : t({ message: 'Against Friend', comment: 'A duel whose friend has no nickname.' });
}

function describeEnd(duel: Duel) {
  const name = nameOfFriend(duel);
  if (duel.opponentSteps === null) {
    return name ? t`Then swap results with ${name}.` : t`Then swap results with your friend.`;
  }
  return name
    ? t`The result from ${name} is in, and stays sealed until then.`
    : t`The result from your friend is in, and stays sealed until then.`;
}

function describeSwap(duel: Duel) {
  const name = nameOfFriend(duel);
  if (duel.opponentSteps !== null) {
    return name
      ? t`The result from ${name} is in. See who won, and send yours.`
      : t`The result from your friend is in. See who won, and send yours.`;
  }
  if (duel.mySteps === null) {
    return name
      ? t`Time is up. Send your result to ${name}, and enter theirs.`
      : t`Time is up. Send your result to your friend, and enter theirs.`;
  }
  return name
    ? t`Enter the result from ${name} to see who won.`
    : t`Enter the result from your friend to see who won.`;
}

function nextStepOf(duel: Duel, today: string) {
  const name = nameOfFriend(duel);
  switch (stateOf(duel, today)) {
    case 'waiting': {
      const [firstDay, lastDay] = [formatDay(duel.startDate), formatDay(duel.endDate)];
      return t`It starts on ${firstDay}. Walk from then until the end of ${lastDay}.`;
    }
    case 'active': {
      const lastDay = formatDay(duel.endDate);
      const walk =
        duel.endDate === today
          ? t`Walk until midnight tonight.`
          : t`Walk until the end of ${lastDay}.`;
      return joinSentences([walk, describeEnd(duel)]);
    }
    case 'awaitingResult':
      return describeSwap(duel);
    case 'unanswered':
      return name
        ? t`No result came from ${name}. You can still enter one.`
        : t`No result came from your friend. You can still enter one.`;
    case 'finished':
      return name
        ? t`If ${name} doesn’t have your result yet, send it.`
        : t`If your friend doesn’t have your result yet, send it.`;
  }
}

export const useDuelById = (id: string) => useAppState(({ walker }) => findDuel(walker, id));

export const useDuelSummary = (duel: Duel) =>
  useAppState(({ walker: { today } }) => {
    const outcome = outcomeOf(duel);
    return {
      isOver: today.date > duel.endDate || outcome !== null,
      friend: duel.opponentNick ?? UNNAMED.friend,
      dates: `${formatDays(duel.days)} · ${formatDateRange(datesOf(duel), today.date)}`,
      outcome: outcome && OUTCOMES[outcome],
      nextStep: nextStepOf(duel, today.date),
    };
  });

export const useMyDuelSteps = (duel: Duel) => useAppState(({ walker }) => myStepsIn(duel, walker));

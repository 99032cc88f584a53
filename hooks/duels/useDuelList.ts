import { useState } from 'react';

import { isInPlay } from '@/game/duels/duel';

import { useAppState } from '../common/useEngine';

const PAGE = 15;

/** Newest first. Finished duels come a page at a time. */
export function useDuelList() {
  const { duels, today, isUnread } = useAppState(({ walker, readProblem }) => ({
    duels: walker.duels,
    today: walker.today.date,
    isUnread: readProblem !== null,
  }));
  const [shown, setShown] = useState(PAGE);
  const listed = duels.filter((duel) => !duel.isRemoved).reverse();
  const finished = listed.filter((duel) => !isInPlay(duel, today));
  return {
    isUnread,
    isEmpty: listed.length === 0 && !isUnread,
    active: listed.filter((duel) => isInPlay(duel, today)),
    finished: finished.slice(0, shown),
    showOlder: finished.length > shown ? () => setShown(shown + PAGE) : null,
  };
}

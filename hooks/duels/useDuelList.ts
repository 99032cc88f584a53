import { useState } from 'react';

import { outcomeOf } from '@/game/duels/duel';

import { useAppState } from '../common/useEngine';

const PAGE = 15;

/** Newest first. Finished duels come a page at a time. */
export function useDuelList() {
  const duels = [...useAppState(({ walker }) => walker.duels)].reverse();
  const [shown, setShown] = useState(PAGE);
  const finished = duels.filter(outcomeOf);
  return {
    isEmpty: duels.length === 0,
    active: duels.filter((duel) => !outcomeOf(duel)),
    finished: finished.slice(0, shown),
    showOlder: finished.length > shown ? () => setShown(shown + PAGE) : null,
  };
}

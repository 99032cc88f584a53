import { useMemo } from 'react';

import { milestoneAt } from '@/game/climb/milestones';

import { useAppState, useEngine } from '../common/useEngine';

/** The day on which the walker reached `xp`, if they have. It is looked up once, not at each step. */
export function useDateReached(xp: number) {
  const { store } = useEngine();
  const isReached = useAppState(({ game }) => game.lifetime.totalXp >= xp);
  return useMemo(
    () => (isReached ? milestoneAt(store.getState().walker, xp)?.date : undefined),
    [store, xp, isReached],
  );
}

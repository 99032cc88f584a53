import { isAnyResultDue } from '@/game/duels/duel';

import { useAppState } from '../common/useEngine';

/** Whether a duel is over and waits for the walker's result. */
export const useIsResultDue = () =>
  useAppState(({ walker }) => isAnyResultDue(walker.duels, walker.today.date));

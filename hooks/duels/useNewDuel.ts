import { useState } from 'react';

import type { DuelLength } from '@/types/duel';

import { useDuelById } from './useDuel';
import { useOpenDuel } from './useOpenDuel';
import { useCelebrationHold } from '../celebration/useCelebrationHold';
import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

/** A rematch starts with the length and the friend of the duel that it follows. */
export function useNewDuel(rematchOf = '') {
  const { duels } = useEngine();
  const openDuel = useOpenDuel();
  const earlier = useDuelById(rematchOf);
  const friend = earlier?.opponentNick ?? null;
  const lastNickname = useAppState(({ walker }) => walker.profile.nickname ?? '');
  const [nickname, setNickname] = useState(lastNickname);
  const [days, setDays] = useState<DuelLength>(earlier?.days ?? 3);
  useCelebrationHold(nickname !== lastNickname);

  const { run, reset, outcome } = useAction(async () => {
    const duel = await duels.create(nickname, days, friend);
    if (!duel.ok) return duel.problem;
    openDuel(duel.value);
  });

  return {
    nickname,
    friend,
    days,
    setDays,
    problem: outcome,
    create: run,
    type(typed: string) {
      setNickname(typed);
      reset();
    },
  };
}

import { useEffect, useEffectEvent, useState } from 'react';

import { hindranceTo, lastReadingDue } from '@/game/duels/myTotal';
import type { Duel } from '@/types/duel';
import { formatInstant } from '@/utils/formatTime';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

/** My total is frozen before either my result code or the outcome is shown. */
export function useMyResult(duel: Duel) {
  const { duels } = useEngine();
  const freezing = useAction((acceptsShort: boolean) => duels.freeze(duel.id, { acceptsShort }));
  const [isAsked, setIsAsked] = useState(false);
  const { hindrance, due, zone } = useAppState(({ walker, earlier, time }) => ({
    hindrance: hindranceTo(duel, { walker, earlier }, time.now),
    due: lastReadingDue(duel, walker),
    zone: time.zone,
  }));

  // It is tried again whenever what hindered it changes.
  const isWanted = duel.mySteps === null && (isAsked || duel.opponentSteps !== null);
  const tryToFreeze = useEffectEvent(() => void freezing.run(false));
  useEffect(() => {
    if (isWanted) tryToFreeze();
  }, [isWanted, hindrance]);

  return {
    stepsToShare: isAsked ? duel.mySteps : null,
    hindrance: freezing.outcome === 'hindered' ? hindrance : null,
    finalAt: due ? formatInstant(due, zone) : '',
    isRefused: freezing.outcome === 'unsaved',
    acceptShort: () => freezing.run(true),
    share() {
      setIsAsked(true);
      return freezing.run(false);
    },
  };
}

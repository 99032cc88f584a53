import { useCallback } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { walkBetween } from '@/game/climb/comingBack';
import { climbAt } from '@/game/climb/levels';
import { isCelebrating } from '@/stores/celebrations';
import type { AppState } from '@/stores/state';

import { useLastSeen } from './useLiveFigure';
import { useFollow } from '../common/useFollow';

const PACE_MS = 280;

/** The walk waits for a celebration to close, so that it is seen. */
const xpInView = (state: AppState) => (isCelebrating(state) ? null : state.game.lifetime.totalXp);

/** How far along the trail the figure is, from 0 to 1, and the paces that it has taken. */
export function useTrailWalk() {
  const seenXp = useLastSeen(({ totalXp }) => totalXp);
  const along = useSharedValue(climbAt(seenXp).fraction);
  const paces = useSharedValue(0);

  const walkOn = useCallback(
    (xp: number, earlierXp: number) => {
      const walk = walkBetween(earlierXp, xp);
      if (walk.paces === 0) return along.set(walk.to);
      if (walk.from === 0) along.set(0);
      // A walk ends on a whole pace, with both feet down.
      const lastPace = Math.round(paces.get()) + walk.paces;
      const timing = { duration: (lastPace - paces.get()) * PACE_MS, easing: Easing.linear };
      along.set(withTiming(walk.to, timing));
      paces.set(withTiming(lastPace, timing));
    },
    [along, paces],
  );
  useFollow(xpInView, seenXp, walkOn);
  return { along, paces };
}

import { useState } from 'react';

import { celebrationOf, replayOf, type Celebration } from '@/game/climb/celebration';
import type { AppState } from '@/stores/state';
import { formatCount, formatDistance } from '@/utils/format';

import { useStaging } from './useStaging';
import { useEngine } from '../common/useEngine';

/** How long the XP counts up before the stone arrives. */
const CLIMB_MS: Record<Celebration['scale'], number> = { level: 800, band: 1100, top: 1600 };

function describe({ game: { lifetime }, walker, replayedLevel }: AppState, level: number) {
  const celebration =
    replayedLevel === null
      ? celebrationOf(walker.progress.celebratedLevel, level, lifetime)
      : replayOf(level, lifetime);
  const steps = formatCount(celebration.steps, 'step');
  const distance = formatDistance(celebration.distanceCm, walker.profile.units);
  return { celebration, walked: `${steps} and ${distance}` };
}

export function useCelebration(level: number) {
  const { store, celebrations } = useEngine();
  // Taken once, so that steps walked while it plays do not restart it.
  const [description] = useState(() => describe(store.getState(), level));
  const climbMs = CLIMB_MS[description.celebration.scale];
  return {
    ...description,
    ...useStaging(climbMs),
    climbMs,
    dismiss: () => celebrations.dismiss(level),
  };
}

import { useEffect, useState } from 'react';

import { celebrationOf, replayOf, type Celebration } from '@/game/climb/celebration';
import { tapForSuccess } from '@/services/haptics';
import type { AppState } from '@/stores/state';
import { formatCount, formatDistance } from '@/utils/format';

import { useEngine } from '../common/useEngine';
import { useStillness } from '../common/useStillness';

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
  const [stage, setStage] = useState<'climbing' | 'arrived' | 'skipped'>('climbing');
  const isStill = useStillness();
  const hasArrived = isStill || stage !== 'climbing';
  const climbMs = CLIMB_MS[description.celebration.scale];

  useEffect(() => {
    if (hasArrived) return tapForSuccess();
    const timer = setTimeout(() => setStage('arrived'), climbMs);
    return () => clearTimeout(timer);
  }, [hasArrived, climbMs]);

  return {
    ...description,
    climbMs,
    staging: { hasArrived, isInstant: isStill || stage === 'skipped' },
    skip: () => setStage('skipped'),
    dismiss: () => celebrations.dismiss(level),
  };
}

export type Staging = ReturnType<typeof useCelebration>['staging'];

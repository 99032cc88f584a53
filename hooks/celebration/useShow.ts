import { useEffect, useState } from 'react';

import { tapForSuccess } from '@/services/haptics';
import type { AppState } from '@/stores/state';

import { useEngine } from '../common/useEngine';
import { useStillness } from '../common/useStillness';

export interface Staging {
  /** The build-up is over, and the prize is on show. */
  hasArrived: boolean;
  /** Whatever has yet to move goes straight to its end. */
  isInstant: boolean;
}

/** A celebration as it stands when it is over, for a picture. */
export const AT_REST = { staging: { hasArrived: true, isInstant: true }, buildUpMs: 0 };

/**
 * What a celebration shows, in two stages: a build-up of so many milliseconds, and then the prize.
 * It is described once, so that steps walked while it plays change nothing.
 */
export function useShow<Description extends { buildUpMs: number }>(
  describe: (state: AppState) => Description,
) {
  const { store } = useEngine();
  const [description] = useState(() => describe(store.getState()));
  const [stage, setStage] = useState<'building' | 'arrived' | 'skipped'>('building');
  if (useStillness() && stage !== 'skipped') setStage('skipped');
  const hasArrived = stage !== 'building';

  useEffect(() => {
    if (hasArrived) return tapForSuccess();
    const timer = setTimeout(() => setStage('arrived'), description.buildUpMs);
    return () => clearTimeout(timer);
  }, [hasArrived, description]);

  const staging: Staging = { hasArrived, isInstant: false };
  return {
    show: { ...description, staging, ...(stage === 'skipped' && AT_REST) },
    skip: () => setStage('skipped'),
  };
}

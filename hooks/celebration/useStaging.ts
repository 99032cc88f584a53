import { useEffect, useState } from 'react';

import { tapForSuccess } from '@/services/haptics';

import { useStillness } from '../common/useStillness';

export interface Staging {
  /** The build-up is over, and the prize is on show. */
  hasArrived: boolean;
  /** Whatever has yet to move goes straight to its end. */
  isInstant: boolean;
}

/** A celebration's two stages: a build-up of so many milliseconds, and then the prize. */
export function useStaging(buildUpMs: number) {
  const [stage, setStage] = useState<'building' | 'arrived' | 'skipped'>('building');
  if (useStillness() && stage !== 'skipped') setStage('skipped');
  const hasArrived = stage !== 'building';

  useEffect(() => {
    if (hasArrived) return tapForSuccess();
    const timer = setTimeout(() => setStage('arrived'), buildUpMs);
    return () => clearTimeout(timer);
  }, [hasArrived, buildUpMs]);

  const staging: Staging = { hasArrived, isInstant: stage === 'skipped' };
  return { staging, skip: () => setStage('skipped') };
}

import { useEffect } from 'react';

import { useEngine } from '../common/useEngine';

/** Keeps celebrations waiting while the walker is in the middle of something. */
export function useCelebrationHold(isBusy: boolean) {
  const { celebrations } = useEngine();
  useEffect(() => (isBusy ? celebrations.hold() : undefined), [celebrations, isBusy]);
}

import { t } from '@lingui/core/macro';

import { hasHealthStore } from '@/stores/health';

import { HEALTH_NAMES } from './healthWords';
import { useAppState, useEngine } from '../common/useEngine';

/** The switch for a watch's steps. It shows as off while the phone withholds access. */
export function useHealth() {
  const { health } = useEngine();
  const { hasOlderDays, ...state } = useAppState((state) => ({
    isAvailable: hasHealthStore(state),
    isOn: state.walker.ledger.health !== null && state.healthAccess === 'asked',
    outcome: state.healthOutcome,
    hasOlderDays: state.walker.timeline.unzoned.length > 0,
  }));
  return {
    ...health,
    ...state,
    kind: health.kind(),
    name: HEALTH_NAMES[health.kind()],
    effect: hasOlderDays
      ? t`A watch’s and other apps’ steps then count too, from your first day (before version 1.2, only on unread or empty days).`
      : t`A watch’s and other apps’ steps then count too, from your first day.`,
  };
}

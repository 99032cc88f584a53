import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { useHealth } from '@/hooks/counting/useHealth';

import { HealthFeedback } from './HealthFeedback';

export function HealthSwitch() {
  const { isAvailable, isOn, outcome, name: health, effect, ...actions } = useHealth();
  const { turnOn, turnOff, dismissOutcome } = actions;
  // What the walker has read here is no news on Home.
  useEffect(() => dismissOutcome, [dismissOutcome]);
  if (!isAvailable) return null;
  return (
    <>
      <SwitchRow
        title={t`Count steps from ${health}`}
        detail={effect}
        icon="heart-outline"
        isOn={isOn || outcome === 'reading'}
        onChange={(value) => void (value ? turnOn() : turnOff())}
        testID="health-switch"
      />
      <HealthFeedback />
    </>
  );
}

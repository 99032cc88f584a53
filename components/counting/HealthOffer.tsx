import { t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useHealth } from '@/hooks/counting/useHealth';

import { HealthFeedback } from './HealthFeedback';

interface HealthOfferProps {
  testID?: string;
}

/** Turns on the same switch as Settings has, wherever days are missing. */
export function HealthOffer({ testID }: HealthOfferProps) {
  const { isAvailable, isOn, outcome, name: health, effect, turnOn } = useHealth();
  return (
    <>
      <HealthFeedback />
      {isAvailable && !isOn && (
        <>
          <ButtonRow>
            <Button
              label={t`Fill from ${health}`}
              compact
              disabled={outcome === 'reading'}
              onPress={turnOn}
              testID={testID}
            />
          </ButtonRow>
          {outcome === null && <AppText variant="label">{effect}</AppText>}
        </>
      )}
    </>
  );
}

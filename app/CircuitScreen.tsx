import { t } from '@lingui/core/macro';

import { TierSection } from '@/components/circuit/TierSection';
import { Screen } from '@/components/common/Screen';
import { TIERS } from '@/config/challenges';

export function CircuitScreen() {
  return (
    <Screen title={t({ message: 'Circuit', comment: 'The ladder of challenges, in four tiers.' })}>
      {TIERS.map((tier) => (
        <TierSection key={tier} tier={tier} />
      ))}
    </Screen>
  );
}

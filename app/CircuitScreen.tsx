import { t } from '@lingui/core/macro';

import { TierSection } from '@/components/circuit/TierSection';
import { HistoryScreen } from '@/components/common/HistoryScreen';
import { TIERS } from '@/config/challenges';

export function CircuitScreen() {
  return (
    <HistoryScreen
      title={t({ message: 'Circuit', comment: 'The ladder of challenges, in four tiers.' })}
    >
      {TIERS.map((tier) => (
        <TierSection key={tier} tier={tier} />
      ))}
    </HistoryScreen>
  );
}

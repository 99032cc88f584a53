import { TierSection } from '@/components/circuit/TierSection';
import { Screen } from '@/components/common/Screen';
import { TIERS } from '@/config/challenges';

export function CircuitScreen() {
  return (
    <Screen title="Circuit">
      {TIERS.map((tier) => (
        <TierSection key={tier} tier={tier} />
      ))}
    </Screen>
  );
}

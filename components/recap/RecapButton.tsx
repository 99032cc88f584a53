import { t } from '@lingui/core/macro';

import { Button } from '@/components/common/Button';
import { isYear } from '@/game/recap/periods';
import { hasRecap } from '@/game/recap/recap';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Period } from '@/types/recap';

interface RecapButtonProps {
  period: Period;
  onOpen?: () => void;
}

/** Opens a month's or a year's celebration again. Nothing shows for one that has none. */
export function RecapButton({ period, onOpen }: RecapButtonProps) {
  const { celebrations } = useEngine();
  const isThere = useAppState(({ walker }) => hasRecap(walker.pastDays, period, walker.today.date));
  if (!isThere) return null;
  const year = period;
  return (
    <Button
      label={isYear(period) ? t`Look back on ${year}` : t`Look back on this month`}
      icon="play-circle"
      kind="second"
      compact
      onPress={() => {
        onOpen?.();
        celebrations.showAgain({ kind: 'recap', period });
      }}
    />
  );
}

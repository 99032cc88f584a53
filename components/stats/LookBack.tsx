import { t } from '@lingui/core/macro';

import { RecapButton } from '@/components/recap/RecapButton';
import { hasRecap } from '@/game/recap/recap';
import type { PeriodTotal } from '@/game/stats/shownDays';
import { useAppState } from '@/hooks/common/useEngine';
import type { Period } from '@/types/recap';

import { Footnote } from './Footnote';

interface LookBackProps {
  period: Period;
  /** As Stats shows it, with earlier history. */
  total: PeriodTotal;
  onOpen?: () => void;
}

export function LookBack({ period, total, onOpen }: LookBackProps) {
  const isLower = useAppState(
    ({ walker }) => total.earlierSteps > 0 && hasRecap(walker.pastDays, period, walker.today.date),
  );
  return (
    <>
      <RecapButton period={period} onOpen={onOpen} />
      {isLower && (
        <Footnote>
          {t({
            message: 'Looking back leaves out earlier history.',
            comment: 'Under the button “Look back on this month”.',
          })}
        </Footnote>
      )}
    </>
  );
}

import { t } from '@lingui/core/macro';

import { Button } from '@/components/common/Button';
import { isYear } from '@/game/recap/periods';
import { hasRecap } from '@/game/recap/recap';
import type { PeriodTotal } from '@/game/stats/shownDays';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Period } from '@/types/recap';

import { Footnote } from './Footnote';

interface LookBackProps {
  period: Period;
  /** As Stats shows it, with earlier history. */
  total: PeriodTotal;
  onOpen?: () => void;
}

/** Opens a month's or a year's celebration again. Nothing shows for one that has none. */
export function LookBack({ period, total, onOpen }: LookBackProps) {
  const { celebrations } = useEngine();
  const isThere = useAppState(({ walker }) => hasRecap(walker.pastDays, period, walker.today.date));
  if (!isThere) return null;
  const year = period;
  return (
    <>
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
      {total.earlierSteps > 0 && (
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

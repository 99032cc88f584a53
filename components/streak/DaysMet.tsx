import { t } from '@lingui/core/macro';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { useDaysMet } from '@/hooks/streak/useStreakHistory';
import { formatDays, formatPercent } from '@/utils/format';

export function DaysMet() {
  const { met, all } = useDaysMet();
  if (met === 0) return null;
  return (
    <Card>
      <FigureRow minWidth="50%">
        <Figure
          value={formatDays(met)}
          label={t({ message: 'Goal met, in all', comment: 'Under a figure: "212 days".' })}
          testID="days-met"
        />
        <Figure
          value={formatPercent(Math.max(1, Math.floor((met * 100) / all)))}
          label={t({
            message: 'Of your days',
            comment: 'Under the percent of days on which the goal was met.',
          })}
        />
      </FigureRow>
    </Card>
  );
}

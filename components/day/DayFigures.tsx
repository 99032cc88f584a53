import { plural, t } from '@lingui/core/macro';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { Footnote } from '@/components/stats/Footnote';
import { ACTIVE_MINUTE_STEPS } from '@/game/counting/minutes';
import { caloriesOf, distanceCmOf } from '@/game/days/day';
import { useAppState } from '@/hooks/common/useEngine';
import type { DayRecord } from '@/types/day';
import {
  formatCalories,
  formatDistance,
  formatMinutes,
  formatNumber,
  formatXp,
} from '@/utils/format';

interface DayFiguresProps {
  day: DayRecord;
}

export function DayFigures({ day }: DayFiguresProps) {
  const units = useAppState(({ walker }) => walker.profile.units);
  const count = formatNumber(ACTIVE_MINUTE_STEPS);
  return (
    <Card>
      <FigureRow minWidth="50%">
        <Figure
          label={t`Distance`}
          value={formatDistance(distanceCmOf(day), units)}
          testID="day-distance"
        />
        <Figure label={t`Calories`} value={formatCalories(caloriesOf(day))} testID="day-calories" />
        <Figure
          label={t({ message: 'Active', context: 'minutes' })}
          value={formatMinutes(day.activeMinutes)}
          testID="day-active"
        />
        <Figure
          label={t({ message: 'Experience', comment: 'Under a day’s XP.' })}
          value={formatXp(day.xpEarned)}
          testID="day-xp"
        />
      </FigureRow>
      <Footnote>
        {plural(ACTIVE_MINUTE_STEPS, {
          one: `A minute is active when it has at least ${count} step.`,
          other: `A minute is active when it has at least ${count} steps.`,
        })}
      </Footnote>
    </Card>
  );
}

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { caloriesOf, distanceCmOf } from '@/game/days/day';
import { useAppState } from '@/hooks/common/useEngine';
import type { DayRecord } from '@/types/day';
import { formatDistance, formatNumber, formatXp } from '@/utils/format';

interface DayFiguresProps {
  day: DayRecord;
}

export function DayFigures({ day }: DayFiguresProps) {
  const units = useAppState(({ walker }) => walker.profile.units);
  return (
    <Card>
      <FigureRow minWidth="50%">
        <Figure
          label="Distance"
          value={formatDistance(distanceCmOf(day), units)}
          testID="day-distance"
        />
        <Figure
          label="Calories"
          value={`${formatNumber(caloriesOf(day))} kcal`}
          testID="day-calories"
        />
        <Figure
          label="Active"
          value={`${formatNumber(day.activeMinutes)} min`}
          testID="day-active"
        />
        <Figure label="Experience" value={formatXp(day.xpEarned)} testID="day-xp" />
      </FigureRow>
    </Card>
  );
}

import { t } from '@lingui/core/macro';

import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { caloriesOf, distanceCmOf } from '@/game/days/day';
import { useAppState } from '@/hooks/common/useEngine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { FORMAT_TENTHS_OF, distanceInTenths, formatCalories, formatMinutes } from '@/utils/format';

import { Counting } from './Counting';

export function TodayFigures() {
  const units = useAppState(({ walker }) => walker.profile.units);
  const fit = useSizeForHeight();
  const sizes = { value: fit(18, 22), label: fit(12, 14) };
  return (
    <FigureRow minWidth="29%">
      <Figure
        label={t`Distance`}
        value={
          <Counting
            figure={({ day }) => distanceInTenths(distanceCmOf(day), units)}
            format={FORMAT_TENTHS_OF[units]}
          />
        }
        sizes={sizes}
        testID="today-distance"
      />
      <Figure
        label={t`Calories`}
        value={<Counting figure={({ day }) => caloriesOf(day)} format={formatCalories} />}
        sizes={sizes}
        testID="today-calories"
      />
      <Figure
        label={t({
          message: 'Active',
          context: 'minutes',
          comment: 'Under a figure on Home. Short.',
        })}
        value={<Counting figure={({ day }) => day.activeMinutes} format={formatMinutes} />}
        sizes={sizes}
        testID="today-active"
      />
    </FigureRow>
  );
}

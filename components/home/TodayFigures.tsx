import { FigureRow } from '@/components/common/FigureRow';
import { useTodayFigures } from '@/hooks/home/useHome';
import { FORMAT_TENTHS_OF, formatNumber } from '@/utils/format';

import { CountingFigure } from './CountingFigure';

const formatCalories = (calories: number) => `${formatNumber(calories)} kcal`;
const formatMinutes = (minutes: number) => `${formatNumber(minutes)} min`;

export function TodayFigures() {
  const { distanceTenths, units, calories, activeMinutes } = useTodayFigures();
  return (
    <FigureRow minWidth="29%">
      <CountingFigure
        label="Distance"
        value={distanceTenths}
        format={FORMAT_TENTHS_OF[units]}
        testID="today-distance"
      />
      <CountingFigure
        label="Calories"
        value={calories}
        format={formatCalories}
        testID="today-calories"
      />
      <CountingFigure
        label="Active"
        value={activeMinutes}
        format={formatMinutes}
        testID="today-active"
      />
    </FigureRow>
  );
}

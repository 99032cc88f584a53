import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { DayFigures } from '@/components/day/DayFigures';
import { Pager } from '@/components/stats/Pager';
import { dayOn } from '@/game/days/pastDays';
import { isRealDate, shiftDate } from '@/game/time/calendar';
import { useAppState } from '@/hooks/common/useEngine';
import type { DateKey } from '@/types/time';
import { formatCount, formatDay, formatNumber } from '@/utils/format';

export function DayScreen({ route }: StaticScreenProps<{ date: DateKey }>) {
  const { date } = route.params;
  const { navigate } = useNavigation();
  const { first, last } = useAppState(({ game, walker }) => ({
    first: game.firstDate,
    last: walker.today.date,
  }));
  const day = useAppState(({ walker }) => (isRealDate(date) ? dayOn(walker, date) : undefined));
  if (!isRealDate(date)) return <NotFound title="Day" />;
  const stepBy = (days: number) => () => navigate('Day', { date: shiftDate(date, days) });

  return (
    <Screen title="Day">
      <Pager
        unit="day"
        title={formatDay(date)}
        onEarlier={date > first ? stepBy(-1) : undefined}
        onLater={date < last ? stepBy(1) : undefined}
      />
      <View>
        <AppText variant="hero" centred testID="day-steps">
          {formatNumber(day?.steps ?? 0)}
        </AppText>
        <AppText tone="quiet" centred>
          {day ? `of ${formatCount(day.dailyGoal, 'step')}` : 'steps'}
        </AppText>
      </View>
      {day && <DayFigures day={day} />}
    </Screen>
  );
}

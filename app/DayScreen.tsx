import { t } from '@lingui/core/macro';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { HistoryScreen } from '@/components/common/HistoryScreen';
import { NotFound } from '@/components/common/NotFound';
import { DayAwards } from '@/components/day/DayAwards';
import { DayFigures } from '@/components/day/DayFigures';
import { DayHours } from '@/components/day/DayHours';
import { DayNotes } from '@/components/day/DayNotes';
import { DaySteps } from '@/components/day/DaySteps';
import { Pager } from '@/components/stats/Pager';
import { daysBetween, shiftDate } from '@/game/time/calendar';
import { useDay } from '@/hooks/day/useDay';
import { useShownDates } from '@/hooks/stats/useShownDays';
import type { DateKey } from '@/types/time';
import { formatDayAmongYears } from '@/utils/formatCalendar';

export function DayScreen({ route }: StaticScreenProps<{ date: DateKey }>) {
  const { navigate } = useNavigation();
  const { first, last: today } = useShownDates();
  const day = useDay(route.params.date);
  if (!day) return <NotFound title={t`Day`} />;
  const { date, record } = day;
  const stepBy = (days: number) => () => navigate('Day', { date: shiftDate(date, days) });

  return (
    <HistoryScreen title={[t`Today`, t`Yesterday`][daysBetween(date, today)] ?? t`Day`}>
      <Pager
        unit="day"
        title={formatDayAmongYears(date, today)}
        onEarlier={date > first ? stepBy(-1) : undefined}
        onLater={date < today ? stepBy(1) : undefined}
      />
      <DaySteps day={day} />
      <DayNotes day={day} />
      {record && (
        <>
          <DayFigures day={record} />
          <DayAwards date={date} />
          <DayHours key={date} day={record} />
        </>
      )}
    </HistoryScreen>
  );
}

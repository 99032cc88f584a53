import { t } from '@lingui/core/macro';

import { HistoryScreen } from '@/components/common/HistoryScreen';
import { EarlierHistory } from '@/components/stats/EarlierHistory';
import { LifetimeFigures } from '@/components/stats/LifetimeFigures';
import { MonthCalendar } from '@/components/stats/MonthCalendar';
import { WeekChart } from '@/components/stats/WeekChart';

export function StatsScreen() {
  return (
    <HistoryScreen title={t`Stats`}>
      <WeekChart />
      <LifetimeFigures />
      <EarlierHistory />
      <MonthCalendar />
    </HistoryScreen>
  );
}

import { t } from '@lingui/core/macro';

import { Screen } from '@/components/common/Screen';
import { EarlierHistory } from '@/components/stats/EarlierHistory';
import { LifetimeFigures } from '@/components/stats/LifetimeFigures';
import { MonthCalendar } from '@/components/stats/MonthCalendar';
import { WeekChart } from '@/components/stats/WeekChart';

export function StatsScreen() {
  return (
    <Screen title={t`Stats`}>
      <WeekChart />
      <LifetimeFigures />
      <EarlierHistory />
      <MonthCalendar />
    </Screen>
  );
}

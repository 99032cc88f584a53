import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { totalOf } from '@/game/stats/shownDays';
import { useWeek } from '@/hooks/stats/useWeek';
import { useWeekGrid } from '@/hooks/stats/useWeekGrid';
import { formatSteps } from '@/utils/format';

import { Pager } from './Pager';
import { PeriodNotes } from './PeriodNotes';
import { WeekBar } from './WeekBar';

export function WeekChart() {
  const { days, ...pager } = useWeek();
  const { grid, textWidth } = useWeekGrid();
  const most = Math.max(1, ...days.map((day) => Math.max(day.steps, day.goal ?? 0)));

  return (
    <View style={styles.chart}>
      <Pager unit="week" {...pager} />
      <AppText variant="figure" centred testID="week-total">
        {formatSteps(totalOf(days).steps)}
      </AppText>
      <View {...grid}>
        <View style={styles.bars}>
          {days.map((day) => (
            <WeekBar key={day.date} day={day} most={most} textWidth={textWidth} />
          ))}
        </View>
      </View>
      {days.some((day) => day.goal) && (
        <AppText
          variant="caption"
          tone="quiet"
          centred
        >{t`The dashed line is each day’s goal.`}</AppText>
      )}
      <PeriodNotes days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  bars: { flexDirection: 'row', paddingTop: 8 },
});

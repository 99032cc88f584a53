import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { totalOf } from '@/game/stats/shownDays';
import { useWeek } from '@/hooks/stats/useWeek';
import { useWeekGrid } from '@/hooks/stats/useWeekGrid';

import { Footnote } from './Footnote';
import { GoalNotes } from './GoalNotes';
import { Pager } from './Pager';
import { PeriodNotes } from './PeriodNotes';
import { WeekBar } from './WeekBar';
import { describeTotal } from './totalWords';

export function WeekChart() {
  const { days, ...pager } = useWeek();
  const { grid, textWidth } = useWeekGrid();
  const most = Math.max(1, ...days.map((day) => Math.max(day.steps, day.goal ?? 0)));

  return (
    <View style={styles.chart}>
      <Pager unit="week" {...pager} />
      <AppText variant="figure" centred testID="week-total">
        {describeTotal(totalOf(days))}
      </AppText>
      <View {...grid}>
        <View style={styles.bars}>
          {days.map((day) => (
            <WeekBar key={day.date} day={day} most={most} textWidth={textWidth} />
          ))}
        </View>
      </View>
      {days.some((day) => day.goal) && (
        <Footnote>{t`The dashed line is each day’s goal.`}</Footnote>
      )}
      <GoalNotes days={days} />
      <PeriodNotes days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  bars: { flexDirection: 'row', paddingTop: 8 },
});

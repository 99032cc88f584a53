import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { middleOf } from '@/game/recap/periods';
import { isUnknown, totalOf } from '@/game/stats/shownDays';
import { monthOf } from '@/game/time/calendar';
import { useMonth } from '@/hooks/stats/useMonth';
import { formatNumber } from '@/utils/format';
import { formatMonth } from '@/utils/formatCalendar';

import { CalendarKey } from './CalendarKey';
import { GoalNotes } from './GoalNotes';
import { LookBack } from './LookBack';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';
import { PeriodNotes } from './PeriodNotes';
import { YearSheet } from './YearSheet';
import { describeTotal } from './totalWords';

export function MonthCalendar() {
  const { month, days, choose, ...arrows } = useMonth();
  const [isChoosing, setIsChoosing] = useState(false);
  const total = totalOf(days);
  const average = isUnknown(total) ? '–' : formatNumber(total.average);

  return (
    <View style={styles.calendar}>
      <Pager
        unit="month"
        title={formatMonth(month.first)}
        {...arrows}
        onChoose={() => setIsChoosing(true)}
      />
      <FigureRow minWidth="50%">
        <Figure
          label={t`Total steps`}
          value={describeTotal(total, formatNumber)}
          testID="month-total"
        />
        <Figure label={t`Daily average`} value={average} testID="month-average" />
      </FigureRow>
      <PeriodNotes days={days} />
      <MonthGrid first={month.first} days={days} />
      <CalendarKey days={days} />
      <GoalNotes days={days} />
      <LookBack total={total} period={monthOf(middleOf(month))} />
      {isChoosing && (
        <YearSheet shown={month.first} onChoose={choose} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that a shorter month does not move the arrows from under the thumb.
  calendar: { gap: 10, minHeight: 544 },
});

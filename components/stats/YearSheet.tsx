import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { middleOf, yearOf } from '@/game/recap/periods';
import { periodAround, periodsIn, shareDates } from '@/game/stats/periods';
import { totalOf } from '@/game/stats/shownDays';
import { holdsDate } from '@/game/time/calendar';
import { useShownDates, useShownDays } from '@/hooks/stats/useShownDays';
import type { DateKey } from '@/types/time';
import { formatMonth, formatYear } from '@/utils/formatCalendar';

import { LookBack } from './LookBack';
import { MonthTile } from './MonthTile';
import { PeriodNotes } from './PeriodNotes';
import { describeTotal } from './totalWords';

interface YearSheetProps {
  /** The first date of the month that the calendar shows. */
  shown: DateKey;
  onChoose: (first: DateKey) => void;
  onClose: () => void;
}

export function YearSheet({ shown, onChoose, onClose }: YearSheetProps) {
  const all = useShownDates();
  const [year, setYear] = useState(() => periodAround(shown, formatYear));
  const years = useMemo(() => periodsIn(all, formatYear), [all]);
  const months = useMemo(() => periodsIn(year, formatMonth), [year]);
  const days = useShownDays(year);
  const total = totalOf(days);

  return (
    <Sheet title={t`Go to a month`} onClose={onClose}>
      {years.length > 1 && (
        <Segments
          label={t`Year`}
          options={years.map(({ first }) => ({ value: first, label: formatYear(first) }))}
          value={year.first}
          onChange={(first) => setYear(periodAround(first, formatYear))}
        />
      )}
      <AppText variant="strong" centred>
        {formatYear(year.first)} ·{' '}
        <AppText variant="strong" testID="year-total">
          {describeTotal(total)}
        </AppText>
      </AppText>
      <PeriodNotes days={days} />
      <View style={styles.months}>
        {months.map((month, place) => (
          <MonthTile
            key={place}
            first={month.first}
            total={
              shareDates(month, all)
                ? totalOf(days.filter(({ date }) => holdsDate(month, date)))
                : null
            }
            isShown={month.first === shown}
            onPress={() => {
              onChoose(month.first);
              onClose();
            }}
          />
        ))}
      </View>
      <LookBack total={total} period={yearOf(middleOf(year))} onOpen={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

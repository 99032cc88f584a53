import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { RecapButton } from '@/components/recap/RecapButton';
import { middleOf, yearOf } from '@/game/recap/periods';
import { periodAround, periodsIn, shareDates } from '@/game/stats/periods';
import { totalOf } from '@/game/stats/shownDays';
import { useShownDates, useShownDays } from '@/hooks/stats/useShownDays';
import type { DateKey } from '@/types/time';
import { formatSteps } from '@/utils/format';
import { formatMonth, formatYear } from '@/utils/formatCalendar';

import { MonthTile } from './MonthTile';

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
      <AppText variant="strong">
        {formatYear(year.first)} ·{' '}
        <AppText variant="strong" testID="year-total">
          {formatSteps(totalOf(days).steps)}
        </AppText>
      </AppText>
      <View style={styles.months}>
        {months.map((month, place) => (
          <MonthTile
            key={place}
            first={month.first}
            steps={
              shareDates(month, all)
                ? totalOf(days.filter(({ date }) => date >= month.first && date <= month.last))
                    .steps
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
      <RecapButton period={yearOf(middleOf(year))} onOpen={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

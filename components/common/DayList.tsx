import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import type { DateKey } from '@/types/time';
import { formatDay } from '@/utils/format';

import { AppText } from './AppText';

interface DayListProps {
  days: readonly { date: DateKey; value: string; note?: string }[];
}

export function DayList({ days }: DayListProps) {
  const borderColor = useTheme().hairline;
  return (
    <View>
      {days.map(({ date, value, note }) => (
        <View key={date} accessible style={[styles.row, { borderColor }]}>
          <AppText style={styles.date}>{formatDay(date)}</AppText>
          {note && (
            <AppText variant="label" tone="success">
              {note}
            </AppText>
          )}
          <AppText variant="strong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  date: { flexGrow: 1 },
});

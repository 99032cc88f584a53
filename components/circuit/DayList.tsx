import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/hooks/common/useTheme';
import type { DateKey } from '@/types/time';
import { formatDay } from '@/utils/format';

interface DayListProps {
  days: readonly { date: DateKey; value: string; note: string | null }[];
}

export function DayList({ days }: DayListProps) {
  const borderColor = useTheme().hairline;
  return (
    <View>
      {days.map(({ date, value, note }) => (
        <View key={date} accessible style={[styles.row, { borderColor }]}>
          <AppText style={styles.date}>{formatDay(date)}</AppText>
          <AppText variant="strong">{value}</AppText>
          {note && (
            <AppText variant="label" tone="quiet" style={styles.note}>
              {note}
            </AppText>
          )}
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
  note: { width: '100%' },
});

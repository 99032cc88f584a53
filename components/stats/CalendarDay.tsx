import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Touchable } from '@/components/common/Touchable';
import type { ShownDay } from '@/game/stats/shownDays';
import { useTheme } from '@/hooks/common/useTheme';
import { labelled } from '@/utils/format';
import { formatLongDate, formatThousands } from '@/utils/formatCalendar';

import { OUTCOMES, describeDay, figureOf } from './outcomes';

interface CalendarDayProps extends ShownDay {
  dayOfMonth: number;
  isToday: boolean;
  textWidth: number;
}

export const CalendarDay = memo(function CalendarDay({
  dayOfMonth,
  isToday,
  textWidth,
  ...day
}: CalendarDayProps) {
  const { navigate } = useNavigation();
  const theme = useTheme();
  const { icon, fill, tone } = OUTCOMES[day.outcome];
  return (
    <Touchable
      aria-label={labelled(formatLongDate(day.date), describeDay(day))}
      disabled={day.outcome === 'blank'}
      onPress={() => navigate('Day', { date: day.date })}
      style={styles.day}
      testID={`calendar-${day.date}`}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: theme[fill], borderColor: theme[isToday ? 'ink' : fill] },
        ]}
      >
        <ShrinkToFit width={textWidth - 4} height={44}>
          <View style={styles.date}>
            <AppText variant="label" tone={tone} style={day.outcome !== 'blank' && styles.number}>
              {dayOfMonth}
            </AppText>
            {icon && <Icon name={icon} size={12} tone={tone} />}
          </View>
          <AppText variant="caption" tone={tone}>
            {figureOf(day, formatThousands)}
          </AppText>
        </ShrinkToFit>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { flex: 1 },
  tile: { alignItems: 'center', margin: 1.5, borderWidth: 2, borderRadius: 12 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  number: { fontWeight: '700' },
});

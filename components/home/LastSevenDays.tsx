import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { useLastSevenDates } from '@/hooks/home/useLastSevenDays';
import { RADIUS, TOUCH } from '@/styles/theme';

import { DayRing } from './DayRing';

export function LastSevenDays() {
  return (
    <View style={[styles.days, { backgroundColor: useTheme().glass }]}>
      {useLastSevenDates().map((date) => (
        <DayRing key={date} date={date} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    alignSelf: 'center',
    flexDirection: 'row',
    width: 7 * TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.round,
  },
});

import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useTheme } from '@/hooks/common/useTheme';
import { useStreak } from '@/hooks/home/useHome';
import { RADIUS } from '@/styles/theme';
import { formatCount, formatNumber } from '@/utils/format';

/** The streak counts finished days, so a goal met today shows as what it will be tonight. */
export function StreakPill() {
  const { days, isGrowing } = useStreak();
  const backgroundColor = useTheme().glass;
  const length = formatCount(days, 'day');
  const figure = <Text testID="streak">{length}</Text>;
  const tonight = `${formatNumber(days + 1)} tonight`;
  const isFirstDay = isGrowing && days === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${length}${isGrowing ? `. Today is won, which makes it ${tonight}` : ''}`}
      style={[styles.pill, { backgroundColor }]}
    >
      <Icon name="flame" size={18} tone={days > 0 || isGrowing ? 'flame' : 'quiet'} />
      <View style={styles.words}>
        <AppText variant="label" style={styles.bold}>
          {isFirstDay ? 'Day 1 won' : figure}
        </AppText>
        {isGrowing && (
          <AppText style={styles.tonight}>
            {isFirstDay && <>{figure}, </>}
            {tonight}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 36,
    maxWidth: '100%',
    paddingStart: 9,
    paddingEnd: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  tonight: { fontSize: 11 },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useTheme } from '@/hooks/common/useTheme';
import { useStreak } from '@/hooks/home/useHome';
import { RADIUS } from '@/styles/theme';
import { formatCount } from '@/utils/format';

export function StreakPill() {
  const { days, isGrowing } = useStreak();
  const backgroundColor = useTheme().glass;
  const length = formatCount(days, 'day');
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${length}${isGrowing ? ', and one more at midnight' : ''}`}
      style={[styles.pill, { backgroundColor }]}
    >
      <Icon name="flame" size={16} tone={days > 0 || isGrowing ? 'flame' : 'quiet'} />
      <AppText variant="label" style={styles.bold} testID="streak">
        {length}
      </AppText>
      {isGrowing && (
        <AppText variant="label" tone="success" style={styles.bold}>
          +1
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
  bold: { fontWeight: '700' },
});

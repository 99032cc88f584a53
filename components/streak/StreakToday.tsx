import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useTheme } from '@/hooks/common/useTheme';
import { useStreak } from '@/hooks/streak/useStreak';
import { RADIUS } from '@/styles/theme';
import { formatDays } from '@/utils/format';

import { WalkLeft } from './WalkLeft';

function describeToday({ days, isWon, isEvening }: ReturnType<typeof useStreak>) {
  if (isWon) return t`Today is won, and counts at midnight.`;
  if (isEvening) return days > 0 ? t`To keep your streak` : t`To start a streak today`;
  return days > 0
    ? t`Meet today’s goal to keep it going.`
    : t`Meet today’s goal to start a streak.`;
}

export function StreakToday() {
  const streak = useStreak();
  const { days, isWon, isEvening } = streak;
  const isLit = days > 0 || isWon;
  const backgroundColor = useTheme()[isLit ? 'lemonWash' : 'card'];
  return (
    <View accessible style={styles.row} testID="streak-today">
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name="flame" size={42} tone={isLit ? 'flame' : 'quiet'} />
      </View>
      <View style={styles.words}>
        <AppText variant="bigFigure" style={styles.figure}>
          {isWon && days === 0 ? t`Day 1 won` : formatDays(days)}
        </AppText>
        <AppText variant="label" tone="quiet">
          {describeToday(streak)}
        </AppText>
        {isEvening && !isWon && (
          <AppText variant="strong">
            <WalkLeft />
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  words: { flex: 1 },
  figure: { fontSize: 36 },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useTheme } from '@/hooks/common/useTheme';
import { useBoost } from '@/hooks/rewards/useRewards';
import { RADIUS, SHADOW } from '@/styles/theme';
import { formatNumber } from '@/utils/format';

interface BoostTimerProps {
  style: StyleProp<ViewStyle>;
}

export function BoostTimer({ style }: BoostTimerProps) {
  const { minutesLeft } = useBoost();
  const backgroundColor = useTheme().pink;
  if (minutesLeft === 0) return null;
  const minutes = formatNumber(minutesLeft);
  return (
    <View accessible style={[styles.tag, { backgroundColor }, style]} testID="boost-timer">
      <View style={styles.row}>
        <Icon name="flash" size={14} tone="onFill" />
        <AppText variant="label" tone="onFill" style={styles.title}>
          {t({ message: '2× XP', comment: 'A boost is on. Beside the ring: very short.' })}
        </AppText>
      </View>
      <AppText variant="caption" tone="onFill" centred>
        {t({ message: `${minutes} min left`, comment: 'Of a boost. Beside the ring: very short.' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  title: { flexShrink: 1, fontWeight: '700' },
});

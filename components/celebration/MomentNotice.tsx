import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconDisc } from '@/components/common/IconDisc';
import { Reveal } from '@/components/common/Reveal';
import { useMoment } from '@/hooks/useMoment';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SHADOW } from '@/styles/theme';

/** Good news that passes by itself, and lets every tap through. */
export function MomentNotice() {
  const moment = useMoment();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  if (!moment) return null;

  const surface = { top: top + 4, backgroundColor: theme.raised, borderColor: theme.hairline };
  return (
    <Reveal key={moment.detail} offset={-20} style={[styles.notice, surface]}>
      <IconDisc name={moment.icon} fill={moment.icon === 'star' ? 'gold' : 'mint'} />
      <View role="status" style={styles.words} testID="moment">
        <AppText variant="strong">{moment.title}</AppText>
        <AppText variant="label" tone="quiet">
          {moment.detail}
        </AppText>
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 9,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
  words: { flex: 1 },
});

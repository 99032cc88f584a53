import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/common/useTheme';
import { useNotice } from '@/hooks/notices/useNotice';
import { RADIUS, SHADOW } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { Reveal } from '../common/Reveal';

/** Good news that passes by itself, and lets every tap through. */
export function NoticeHost() {
  const notice = useNotice();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  if (!notice) return null;

  const surface = { top: top + 4, backgroundColor: theme.raised, borderColor: theme.hairline };
  return (
    <Reveal key={notice.detail} offset={-20} style={[styles.notice, surface]}>
      <IconDisc name={notice.icon} fill={notice.icon === 'star' ? 'gold' : 'mint'} />
      <View role="status" style={styles.words} testID="notice">
        <AppText variant="strong">{notice.title}</AppText>
        <AppText variant="label" tone="quiet">
          {notice.detail}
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

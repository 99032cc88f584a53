import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotice } from '@/hooks/notices/useNotice';
import { FixedTheme } from '@/styles/fixedTheme';
import { DARK, GUTTER } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';

const HEIGHT = 64;
const TALLEST = 240;
const SLIDE_MS = 280;

const DISCS = {
  goal: { name: 'checkmark', fill: 'mint' },
  challenge: { name: 'flag', fill: 'lemon' },
  badge: { name: 'ribbon', fill: 'pink' },
  bestDay: { name: 'trophy', fill: 'gold' },
  streak: { name: 'flame', fill: 'gold' },
  star: { name: 'star', fill: 'gold' },
} as const;

/** Good news that passes by itself. The screen makes room for it, so that it covers nothing. */
export function NoticeHost() {
  const notice = useNotice();
  const { bottom } = useSafeAreaInsets();
  const transitionDuration = useReducedMotion() ? 0 : SLIDE_MS;
  // It takes over the space that screens keep clear for the home bar.
  const room = notice
    ? { minHeight: HEIGHT + bottom, maxHeight: TALLEST, marginTop: -bottom }
    : { minHeight: 0, maxHeight: 0, marginTop: 0 };

  return (
    <Animated.View
      style={[
        styles.bar,
        room,
        { transitionProperty: ['minHeight', 'maxHeight', 'marginTop'], transitionDuration },
      ]}
    >
      {notice && (
        <FixedTheme value={DARK}>
          <View style={[styles.notice, { marginBottom: bottom }]}>
            <IconDisc {...DISCS[notice.kind]} />
            <View role="status" style={styles.words} testID="notice">
              <AppText variant="strong" maxFontSizeMultiplier={1.5}>
                {notice.title}
              </AppText>
              <AppText variant="label" tone="quiet" maxFontSizeMultiplier={1.5}>
                {notice.detail}
              </AppText>
            </View>
            <IconButton icon="close" label="Hide this notice" onPress={notice.finish} />
          </View>
        </FixedTheme>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', backgroundColor: DARK.raised },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: HEIGHT,
    paddingHorizontal: GUTTER - 4,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { useEngine } from '@/hooks/common/useEngine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import type { ShownNotice } from '@/hooks/notices/useNotice';
import { DARK, SHADOW } from '@/styles/theme';
import { ThemeContext } from '@/styles/themeContext';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Reveal } from '../common/Reveal';
import { Touchable } from '../common/Touchable';

const LARGEST_TEXT = 1.3;

const DISCS = {
  goal: { name: 'checkmark', fill: 'mint' },
  challenge: { name: 'flag', fill: 'lemon' },
  badge: { name: 'ribbon', fill: 'pink' },
  bestDay: { name: 'trophy', fill: 'gold' },
  streak: { name: 'flame', fill: 'gold' },
} as const;

export function NoticePill({ kind, title, detail }: ShownNotice) {
  const { celebrations } = useEngine();
  const fit = useSizeForHeight();
  return (
    <ThemeContext value={DARK}>
      <Reveal duration={220} offset={0} style={[styles.pill, { minHeight: fit(44, 52) }]}>
        <IconDisc {...DISCS[kind]} size={fit(28, 36)} />
        <View role="status" style={styles.words} testID="notice">
          <AppText
            variant="strong"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={{ fontSize: fit(13, 15) }}
          >
            {title}
          </AppText>
          <AppText
            tone="quiet"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={{ fontSize: fit(12, 13) }}
          >
            {detail}
          </AppText>
        </View>
        <Touchable
          aria-label={t`Hide this notice`}
          onPress={() => celebrations.finishNotice(kind)}
          style={styles.hide}
        >
          <Icon name="close" tone="quiet" />
        </Touchable>
      </Reveal>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 8,
    borderRadius: 26,
    backgroundColor: DARK.raised,
    boxShadow: SHADOW,
  },
  words: { flex: 1, marginStart: 8, marginEnd: -8, paddingVertical: 4 },
  hide: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import type { Fill } from '@/components/common/IconDisc';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS, SHADOW } from '@/styles/theme';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  fill: Fill;
  size: number;
  /** Shown as a dot, and spoken after the label. */
  news?: { words: string; testID: string };
  onPress: () => void;
}

export function RoundButton({ label, icon, fill, size, news, onPress }: RoundButtonProps) {
  const theme = useTheme();
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={news?.words}
      style={[styles.button, { width: size, height: size, backgroundColor: theme[fill] }]}
    >
      <ShrinkToFit width={size * 0.78} height={size * 0.72}>
        <Icon name={icon} size={Math.round(size * 0.28)} tone="onFill" />
        <AppText variant="strong" tone="onFill" style={{ fontSize: Math.round(5 + size / 8) }}>
          {label}
        </AppText>
      </ShrinkToFit>
      {news && (
        <View
          testID={news.testID}
          style={[styles.dot, { backgroundColor: theme.flame, borderColor: theme.paper }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: SHADOW,
  },
  dot: {
    position: 'absolute',
    top: '3%',
    end: '3%',
    width: 18,
    height: 18,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});

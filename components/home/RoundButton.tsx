import { StyleSheet } from 'react-native';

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
  onPress: () => void;
}

export function RoundButton({ label, icon, fill, size, onPress }: RoundButtonProps) {
  const backgroundColor = useTheme()[fill];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <ShrinkToFit width={size * 0.78} height={size * 0.72}>
        <Icon name={icon} size={Math.round(size * 0.28)} tone="onFill" />
        <AppText variant="strong" tone="onFill" style={{ fontSize: Math.round(5 + size / 8) }}>
          {label}
        </AppText>
      </ShrinkToFit>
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
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import { clamp } from '@/utils/numbers';

interface ProgressBarProps {
  label: string;
  fraction: number;
  colors?: [string, string];
  /** Fills from empty over this many milliseconds. */
  fillMs?: number;
}

export function ProgressBar({ label, fraction, colors, fillMs }: ProgressBarProps) {
  const theme = useTheme();
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  const filled = useGlide(percent, fillMs === undefined ? {} : { from: 0, duration: fillMs });
  const fillStyle = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.track }]}
    >
      <Animated.View style={[styles.bar, fillStyle]}>
        <LinearGradient
          colors={colors ?? [theme.mint, theme.green]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.round, overflow: 'hidden' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import { clamp } from '@/utils/numbers';

import { BarGradient } from './BarGradient';

interface FillProps {
  /** The percent that is drawn. */
  filled: SharedValue<number>;
  colors?: [string, string];
}

export const Fill = memo(function Fill({ filled, colors }: FillProps) {
  const { mint, green } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));
  return (
    <Animated.View style={[styles.bar, fillStyle]}>
      <BarGradient colors={colors ?? [mint, green]} />
    </Animated.View>
  );
});

interface BarProps extends FillProps {
  label: string;
  /** The percent that is spoken. */
  percent: number;
}

/** A progress bar whose motion is its owner's. */
export function Bar({ label, percent, ...fill }: BarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: useTheme().track }]}
    >
      <Fill {...fill} />
    </View>
  );
}

interface ProgressBarProps extends Pick<BarProps, 'label' | 'colors'> {
  fraction: number;
  /** Fills from empty over this many milliseconds. */
  fillMs?: number;
}

export function ProgressBar({ fraction, fillMs, ...bar }: ProgressBarProps) {
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  const filled = useGlide(percent, fillMs === undefined ? {} : { from: 0, duration: fillMs });
  return <Bar {...bar} percent={percent} filled={filled} />;
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.round, overflow: 'hidden' },
});

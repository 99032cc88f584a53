import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { formatCount, formatHour } from '@/utils/format';

interface HourBarProps {
  hour: number;
  steps: number;
  height: number;
}

export const HourBar = memo(function HourBar({ hour, steps, height }: HourBarProps) {
  const { green, track } = useTheme();
  if (steps === 0) return <View style={[styles.bar, { backgroundColor: track }]} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatHour(hour)}: ${formatCount(steps, 'step')}`}
      style={[styles.bar, { height: Math.max(6, height), backgroundColor: green }]}
    />
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1, height: 4, borderRadius: 4 },
});

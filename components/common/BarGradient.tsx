import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

export interface BarGradientProps {
  colors: [string, string];
}

/** Fills its parent, from left to right. */
export function BarGradient({ colors }: BarGradientProps) {
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
  );
}

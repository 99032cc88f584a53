import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';

export interface CardProps extends ViewProps {
  tint?: 'card' | 'mintWash' | 'lemonWash' | 'pinkWash';
}

export function Card({ tint = 'card', style, ...rest }: CardProps) {
  const backgroundColor = useTheme()[tint];
  return <View {...rest} style={[styles.card, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 14, gap: 10 },
});

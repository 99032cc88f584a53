import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { NIGHT } from '@/styles/skies';
import { DARK, RADIUS } from '@/styles/theme';
import { ThemeContext } from '@/styles/themeContext';

/** A patch of night on a page, in either theme. */
export function NightCard({ style, children }: ViewProps) {
  return (
    <LinearGradient
      colors={NIGHT.sky}
      start={[0.5, -0.4]}
      end={[0.5, 1.3]}
      style={[styles.card, style]}
    >
      <ThemeContext value={DARK}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});

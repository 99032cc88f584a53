import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useSkyPhase } from '@/hooks/useHome';
import { useTheme } from '@/hooks/useTheme';

export function Sky() {
  const { sky, page } = useTheme();
  return (
    <LinearGradient
      colors={[sky[useSkyPhase()], page]}
      locations={[0, 0.4]}
      style={StyleSheet.absoluteFill}
    />
  );
}

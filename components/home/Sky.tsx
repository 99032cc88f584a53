import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { useSkyPhase } from '@/hooks/home/useHome';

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

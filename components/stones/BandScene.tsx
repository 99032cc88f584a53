import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import type { Band } from '@/config/ranks';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES } from '@/styles/bands';

import { Landscape } from './Landscape';
import { Weather } from './Weather';

interface BandSceneProps extends ViewProps {
  band: Band;
}

/** A band's sky and land, behind whatever stands in it. */
export function BandScene({ band, style, children, ...rest }: BandSceneProps) {
  const sky = BAND_STYLES[band].sky[useTheme().scheme];
  return (
    <LinearGradient {...rest} colors={sky} style={[styles.scene, style]}>
      <Weather />
      <Landscape band={band} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { Landscape } from '@/components/scene/Landscape';
import { StarField } from '@/components/scene/StarField';
import type { Band } from '@/config/ranks';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES } from '@/styles/bands';
import { LANDS } from '@/styles/scene/lands';

interface BandSceneProps extends ViewProps {
  band: Band;
}

/** A band's sky and land, behind whatever stands in it. */
export function BandScene({ band, style, children, ...rest }: BandSceneProps) {
  const { scheme } = useTheme();
  const [size, onLayout] = useMeasure();
  return (
    <LinearGradient
      {...rest}
      colors={BAND_STYLES[band].sky[scheme]}
      onLayout={onLayout}
      style={[styles.scene, style]}
    >
      {scheme === 'dark' && <StarField />}
      {size && <Landscape land={LANDS[band]} {...size} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});

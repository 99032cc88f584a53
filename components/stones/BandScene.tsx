import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { Landscape } from '@/components/scene/Landscape';
import { StarField } from '@/components/scene/StarField';
import type { LandId, Season } from '@/config/lands';
import type { Band } from '@/config/ranks';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES } from '@/styles/bands';

interface BandSceneProps extends ViewProps {
  band: Band;
  /** Past the top, the land is no longer the band's own. */
  land?: LandId;
  season?: Season;
}

/** A band's sky and land, behind whatever stands in it. */
export function BandScene({
  band,
  land = band,
  season = 'summer',
  style,
  children,
  ...rest
}: BandSceneProps) {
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
      {size && <Landscape land={land} season={season} {...size} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});

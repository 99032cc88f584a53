import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Band } from '@/config/ranks';
import { useTheme } from '@/hooks/common/useTheme';
import { landColours } from '@/styles/bands';
import { GROUND, LANDSCAPE, SCENERY } from '@/styles/landscapes';

interface LandscapeProps {
  band: Band;
}

/** A band's land, along the bottom of its parent. The sky is the parent's own background. */
export function Landscape({ band }: LandscapeProps) {
  const colours = landColours(band, useTheme().scheme);
  const { far, near, detail } = SCENERY[band];
  return (
    <View style={styles.land} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LANDSCAPE.width} ${LANDSCAPE.height}`}
        preserveAspectRatio="none"
      >
        <Path d={far} fill={colours.far} />
        <Path d={near} fill={colours.near} />
        <Path d={detail} fill={colours.detail} />
        <Path d={GROUND} fill={colours.ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  land: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    aspectRatio: LANDSCAPE.width / LANDSCAPE.height,
    pointerEvents: 'none',
  },
});

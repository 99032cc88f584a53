import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/scene/Layer';
import { skySideShapes } from '@/components/scene/skyShapes';
import { useSkyView } from '@/hooks/scene/useScene';
import { SKY_SIDE } from '@/styles/scene/weather';
import type { SkyView } from '@/styles/skies';

const Sides = memo(function Sides(sky: SkyView) {
  return skySideShapes(sky).map((shapes, side) => (
    <View key={side} style={styles.side}>
      <Layer viewBox={`0 0 ${SKY_SIDE.width} ${SKY_SIDE.height}`} shapes={shapes} />
    </View>
  ));
});

interface SkyProps {
  ringSize: number;
}

/** The sun or moon, clouds and stars, on each side of the ring and clear of all text. */
export const Sky = memo(function Sky({ ringSize }: SkyProps) {
  return (
    <View style={[styles.sky, { height: ringSize, gap: ringSize - 12 }]}>
      <Sides {...useSkyView()} />
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  side: { flex: 1 },
});

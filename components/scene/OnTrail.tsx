import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FIGURE_BOX } from '@/styles/scene/figure';
import { TOUCH } from '@/styles/theme';

import { trailHeightAt, trailPlaceAt, type SceneLayout } from './sceneLayout';

/** Feet stand a little below the middle of the trail. */
const FOOTING = 4;

interface OnTrailProps {
  layout: SceneLayout;
  /** 0 is beside the cairn, and 1 is at the prize. */
  along: SharedValue<number>;
  children: ReactNode;
}

/** Carries the figure along the trail. */
export function OnTrail({
  layout: { across, scale, figureScale, height },
  along,
  children,
}: OnTrailProps) {
  const width = Math.max(TOUCH, FIGURE_BOX.width * figureScale);
  const place = useAnimatedStyle(() => {
    const x = trailPlaceAt(along.get());
    return {
      transform: [
        { translateX: x * across - width / 2 },
        { translateY: (trailHeightAt(x) + FOOTING) * scale - height },
      ],
    };
  });
  return <Animated.View style={[styles.figure, { width }, place]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', left: 0, bottom: 0, alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FIGURE_BOX } from '@/styles/scene/figure';
import { TOUCH } from '@/styles/theme';

import { footingAt, type SceneLayout } from './sceneLayout';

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
    const { x, y } = footingAt(along.get(), { across, scale });
    return {
      transform: [{ translateX: x - width / 2 }, { translateY: y - height }],
    };
  });
  return <Animated.View style={[styles.figure, { width }, place]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', left: 0, bottom: 0, alignItems: 'center' },
});

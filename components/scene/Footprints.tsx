import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LandId } from '@/config/lands';
import { useTheme } from '@/hooks/common/useTheme';
import { discs } from '@/styles/scene/drawing';
import { artOf } from '@/styles/scene/lands';
import { indices } from '@/utils/numbers';

import { Layer } from './Layer';
import { SceneBox } from './SceneBox';
import { TRAIL, stretched, trailHeightAt, trailPlaceAt, type SceneLayout } from './sceneLayout';

const PACE = 9;
const PRINTS = discs(
  indices(Math.floor(TRAIL.end / PACE))
    .map((pace) => [
      pace * PACE,
      Math.round(trailHeightAt(pace * PACE)) + (pace % 2 ? 2 : -2),
      2.4,
      1.3,
    ])
    .join(' '),
);

interface FootprintsProps extends SceneLayout {
  along: SharedValue<number>;
  land: LandId;
}

/** The part of the trail that has been walked. */
export const Footprints = memo(function Footprints({ along, land, ...layout }: FootprintsProps) {
  const colour = useTheme().scheme === 'dark' ? 'glow' : artOf(land).footprints;
  const { across } = layout;
  const walked = useAnimatedStyle(() => ({ width: (trailPlaceAt(along.get()) - 4) * across }));
  return (
    <Animated.View style={[styles.walked, walked]}>
      <SceneBox layout={layout}>
        <Layer
          pieces={[{ drawing: [[colour, PRINTS]], transform: stretched(layout), opacity: 0.75 }]}
        />
      </SceneBox>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  walked: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
});

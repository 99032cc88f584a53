import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { discs, type Paint } from '@/styles/scene/drawing';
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

interface FootprintsProps {
  layout: SceneLayout;
  along: SharedValue<number>;
  colour: Paint;
}

/** The part of the trail that has been walked. */
export function Footprints({ layout, along, colour }: FootprintsProps) {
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
}

const styles = StyleSheet.create({
  walked: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
});

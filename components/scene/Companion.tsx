import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LandId } from '@/config/lands';
import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';
import { ANIMAL_BOX } from '@/styles/scene/land';

import { Layer } from './Layer';
import { animalPiece } from './pieces';
import { AT_HEEL, viewBoxOf } from './sceneLayout';

/** How far behind the figure it comes out, and the hops and time in which it catches up. */
const ARRIVAL = { distance: 70, hops: 5, duration: 1400 };
const HOP_HEIGHT = 4;

interface CompanionProps {
  land: LandId;
  isOut: boolean;
  scale: number;
  paces: SharedValue<number>;
}

/** The land's animal, to go inside `OnTrail` with the figure. It hops once for each pace. */
export const Companion = memo(function Companion({ land, isOut, scale, paces }: CompanionProps) {
  const { scheme } = useTheme();
  const arrived = useGlide(Number(isOut), { duration: isOut ? ARRIVAL.duration : 0 });
  const motion = useAnimatedStyle(() => {
    const hop = Math.abs(Math.sin((paces.get() + arrived.get() * ARRIVAL.hops) * Math.PI));
    return {
      opacity: Math.min(1, arrived.get() * 4),
      transform: [
        { translateX: -(AT_HEEL + (1 - arrived.get()) * ARRIVAL.distance) * scale },
        { translateY: -Math.round(hop * HOP_HEIGHT * scale * 10) / 10 },
      ],
    };
  });
  const size = { width: ANIMAL_BOX.width * scale, height: ANIMAL_BOX.height * scale };
  return (
    isOut && (
      <Animated.View style={[styles.animal, size, motion]} testID="companion">
        <Layer viewBox={viewBoxOf(ANIMAL_BOX)} pieces={[animalPiece(land, scheme)]} />
      </Animated.View>
    )
  );
});

const styles = StyleSheet.create({
  animal: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});

import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Deferred } from '@/components/common/Deferred';
import { Burst } from '@/components/lottie/Burst';
import { Stone } from '@/components/stones/Stone';
import type { Celebration } from '@/game/climb/celebration';
import type { Staging } from '@/hooks/celebration/useShow';
import { useGlide } from '@/hooks/common/useGlide';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_MOTIONS } from '@/styles/scene/motions';

import { Drift } from './Drift';
import { Rays } from './Rays';

/** Keyframes are evenly spaced from 0 to 1. */
function valueAt(time: number, frames: number[]) {
  'worklet';
  return interpolate(
    time,
    frames.map((_, index) => index / (frames.length - 1)),
    frames,
  );
}

interface StoneArrivalProps {
  celebration: Celebration;
  staging: Staging;
  mostSize: number;
}

/** The stone waits in grey while the XP climbs, and then arrives in colour, in its band's own way. */
export function StoneArrival({
  celebration: { rank, scale },
  staging,
  mostSize,
}: StoneArrivalProps) {
  const theme = useTheme();
  const [room, onLayout] = useMeasure();
  const size = Math.min(mostSize, (room?.height ?? mostSize) - 4);
  const [rays, reach] = scale === 'level' ? [10, 1.9] : [14, 2.3];
  const arrival = useGlide(Number(staging.hasArrived), { duration: staging.isInstant ? 0 : 1100 });
  const {
    x = [0, 0],
    y = [0, 0],
    turn = [0, 0],
    scale: growth = [1, 1],
  } = BAND_MOTIONS[rank.band].entrance;

  const waitingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 0.4], [0.45, 0], 'clamp'),
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 0.4], [0, 1], 'clamp'),
    transform: [{ scale: 0.6 + arrival.get() * 0.4 }, { rotate: `${arrival.get() * 50}deg` }],
  }));
  const stoneStyle = useAnimatedStyle(() => {
    const time = arrival.get();
    return {
      opacity: interpolate(time, [0, 0.12], [0, 1], 'clamp'),
      transform: [
        { translateX: valueAt(time, x) * size },
        { translateY: valueAt(time, y) * size },
        { scale: valueAt(time, growth) },
        { rotate: `${valueAt(time, turn).toFixed(1)}deg` },
      ],
    };
  });

  return (
    <View onLayout={onLayout} style={styles.stage}>
      <Animated.View style={[styles.centred, raysStyle]}>
        <Rays
          size={size * reach}
          count={rays}
          colour={theme.paper}
          strength={theme.scheme === 'dark' ? 0.2 : 0.6}
        />
      </Animated.View>
      <Animated.View style={[styles.centred, waitingStyle]}>
        <Stone level={rank.level} size={size * 0.66} isLocked />
      </Animated.View>
      {room && staging.hasArrived && !staging.isInstant && (
        <Deferred>
          <Drift band={rank.band} height={room.height} />
        </Deferred>
      )}
      {staging.hasArrived && <Burst kind={scale} size={mostSize * reach} />}
      <Animated.View style={[styles.centred, stoneStyle]} testID="celebration-stone">
        <Stone level={rank.level} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', zIndex: -1 },
  centred: { position: 'absolute' },
});

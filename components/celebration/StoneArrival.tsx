import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Burst } from '@/components/lottie/Burst';
import { Stone } from '@/components/stones/Stone';
import type { Celebration } from '@/game/climb/celebration';
import type { Staging } from '@/hooks/celebration/useStaging';
import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';

import { Rays } from './Rays';

const GRANDEUR = {
  level: { rays: 10, reach: 1.7, colour: 'paper' },
  band: { rays: 14, reach: 2.1, colour: 'paper' },
  top: { rays: 20, reach: 2.3, colour: 'gold' },
} as const;

interface StoneArrivalProps {
  celebration: Celebration;
  staging: Staging;
  size: number;
}

/** The stone waits in grey while the XP climbs, and then lands in colour. */
export function StoneArrival({ celebration: { rank, scale }, staging, size }: StoneArrivalProps) {
  const theme = useTheme();
  const { rays, reach, colour } = GRANDEUR[scale];
  const arrival = useGlide(Number(staging.hasArrived), { duration: staging.isInstant ? 0 : 1400 });
  // Odd and even levels spin in from opposite sides.
  const spin = rank.level % 2 ? 50 : -50;

  const waitingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 0.15], [0.45, 0], 'clamp'),
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 0.4], [0, 1], 'clamp'),
    transform: [{ scale: 0.6 + arrival.get() * 0.4 }, { rotate: `${arrival.get() * spin}deg` }],
  }));
  const stoneStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 0.12], [0, 1], 'clamp'),
    transform: [
      { scale: interpolate(arrival.get(), [0, 0.32, 0.52, 0.7], [0.6, 1.16, 0.96, 1], 'clamp') },
      {
        rotate: `${interpolate(arrival.get(), [0, 0.36, 0.6], [-spin, spin / 10, 0], 'clamp')}deg`,
      },
    ],
  }));

  return (
    <View style={styles.stage}>
      <Animated.View style={[styles.behind, raysStyle]}>
        <Rays
          size={size * reach}
          count={rays}
          colour={theme[colour]}
          strength={theme.scheme === 'dark' ? 0.2 : 0.6}
        />
      </Animated.View>
      <Animated.View style={[styles.behind, waitingStyle]}>
        <Stone level={rank.level} size={size * 0.66} isLocked />
      </Animated.View>
      {staging.hasArrived && <Burst kind={scale} size={size * reach} />}
      <Animated.View style={stoneStyle} testID="celebration-stone">
        <Stone level={rank.level} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', zIndex: -1 },
  behind: { position: 'absolute' },
});

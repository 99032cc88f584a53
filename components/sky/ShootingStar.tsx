import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGlide } from '@/hooks/common/useGlide';
import { STARLIGHT } from '@/styles/nightSky';

/** Crosses the sky once. */
export function ShootingStar() {
  const flown = useGlide(1, { from: 0, duration: 1400 });
  const flight = useAnimatedStyle(() => ({
    opacity: Math.sin(flown.get() * Math.PI),
    transform: [{ rotate: '16deg' }, { translateX: (flown.get() - 0.5) * 360 }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.star, flight]}>
      <LinearGradient
        colors={[`${STARLIGHT}00`, STARLIGHT]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.tail}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute', top: '22%', alignSelf: 'center' },
  tail: { width: 120, height: 3, borderRadius: 2 },
});

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useGlide } from '@/hooks/common/useGlide';

interface RevealProps {
  isShown?: boolean;
  duration?: number;
  /** The part of the way, from 0 to 1, that passes before anything shows. */
  wait?: number;
  /** Where it comes from: below its place, or above if negative. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its content into a place that is held for it all along. */
export function Reveal({
  isShown = true,
  duration = 300,
  wait = 0,
  offset = 16,
  style,
  children,
}: RevealProps) {
  const progress = useGlide(Number(isShown), { from: 0, duration });
  const motion = useAnimatedStyle(() => {
    const opacity = interpolate(progress.get(), [wait, 1], [0, 1], 'clamp');
    return { opacity, transform: [{ translateY: (1 - opacity) * offset }] };
  });
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

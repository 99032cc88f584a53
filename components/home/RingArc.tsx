import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Stop } from 'react-native-svg';

import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { r: 45.5, fill: 'none', strokeWidth: 8.6 };
const LENGTH = 2 * Math.PI * RING.r;
const ARC = { ...RING, strokeLinecap: 'round', strokeDasharray: [LENGTH, LENGTH] } as const;

function arcOf(part: number) {
  'worklet';
  return { strokeDashoffset: LENGTH * (1 - part), opacity: part > 0 ? 1 : 0 };
}

interface RingArcProps {
  /** 1 is the goal. A second lap runs in gold, and every later one in pink. */
  laps: number;
  size: number;
}

export const RingArc = memo(function RingArc({ laps, size }: RingArcProps) {
  const theme = useTheme();
  const id = useId();
  const shown = useGlide(laps);
  const firstLap = useAnimatedProps(() => arcOf(Math.min(1, shown.get())));
  const secondLap = useAnimatedProps(() => arcOf(Math.max(0, Math.min(1, shown.get() - 1))));
  const laterLap = useAnimatedProps(() => arcOf(shown.get() > 2 ? shown.get() % 1 : 0));

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.arc} aria-hidden>
      <Defs>
        <LinearGradient id={id} x1={1} y1={0} x2={0} y2={0}>
          <Stop offset={0} stopColor={theme.mint} />
          <Stop offset={1} stopColor={theme.green} />
        </LinearGradient>
      </Defs>
      <G transform="rotate(-90)">
        <Circle {...RING} stroke={theme.track} />
        <AnimatedCircle {...ARC} stroke={`url(#${id})`} animatedProps={firstLap} />
        <AnimatedCircle {...ARC} stroke={theme.gold} animatedProps={secondLap} />
        <AnimatedCircle {...ARC} stroke={theme.pink} animatedProps={laterLap} />
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  arc: { position: 'absolute' },
});

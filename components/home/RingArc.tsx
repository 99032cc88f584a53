import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';
import { useGlidingFigure, type LiveFigure } from '@/hooks/home/useLiveFigure';
import { sparkles } from '@/styles/scene/drawing';
import { roundTo } from '@/utils/numbers';

import { AnimatedCircle, arcOf, arcShapeOf } from './ringShape';

const RING = { r: 45.5, strokeWidth: 8.6 };
const ARC = arcShapeOf(RING);
/** The medal and the sparkles of a met goal reach past the ring. */
const REACH = 1.12;
const SPARKLES = sparkles('-43,-37,4 -36,-45,2.4 43,38,4 49,29,2.4');

/** 1 is the goal. A second lap runs in gold, and every later one in pink. */
const laps: LiveFigure = ({ day }) => {
  const part = roundTo(day.steps / day.dailyGoal, 3);
  return day.steps < day.dailyGoal ? Math.min(0.999, part) : part;
};

interface RingArcProps {
  size: number;
  isWon: boolean;
}

export const RingArc = memo(function RingArc({ size, isWon }: RingArcProps) {
  const theme = useTheme();
  const id = useId();
  const shown = useGlidingFigure(laps);
  const firstLap = useAnimatedProps(() => arcOf(shown.get(), RING));
  const secondLap = useAnimatedProps(() => arcOf(shown.get() - 1, RING));
  const laterLap = useAnimatedProps(() => arcOf(shown.get() > 2 ? shown.get() % 1 : 0, RING));

  return (
    <Svg
      width={size * REACH}
      height={size * REACH}
      viewBox={[-50, -50, 100, 100].map((edge) => edge * REACH).join(' ')}
      style={styles.arc}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={theme.mint} />
          <Stop offset={1} stopColor={theme.green} />
        </LinearGradient>
      </Defs>
      <Circle r={RING.r} fill={theme.ringFace} />
      <Circle {...RING} fill="none" stroke={theme.groove} />
      {isWon && (
        <Circle r={RING.r} strokeWidth={11.6} fill="none" stroke={theme.lemon} opacity={0.9} />
      )}
      <AnimatedCircle {...ARC} stroke={`url(#${id})`} animatedProps={firstLap} />
      <AnimatedCircle {...ARC} stroke={theme.gold} animatedProps={secondLap} />
      <AnimatedCircle {...ARC} stroke={theme.pink} animatedProps={laterLap} />
      {isWon && (
        <>
          <Path d={SPARKLES} fill={theme.gold} />
          <Circle
            cy={-RING.r}
            r={7.6}
            fill={theme.gold}
            stroke={theme.lemon}
            strokeWidth={1.5}
            testID="goal-medal"
          />
          <Path
            d="M-3.2 -45.3l2.3 2.3l4.2 -4.8"
            fill="none"
            stroke={theme.onFill}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  arc: { position: 'absolute', pointerEvents: 'none' },
});

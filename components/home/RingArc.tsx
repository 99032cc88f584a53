import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';
import { useIsGoalMet } from '@/hooks/home/useHome';
import { useGlidingFigure, type LiveFigure } from '@/hooks/home/useLiveFigure';
import { roundTo } from '@/utils/numbers';

import { AnimatedCircle } from './AnimatedCircle';
import {
  GOAL_RING as RING,
  MEDAL,
  MEDAL_TICK,
  RING_REACH,
  RING_VIEW_BOX,
  SPARKLES,
  arcOf,
  arcShapeOf,
} from './ringShape';

const ARC = arcShapeOf(RING);

/** 1 is the goal. A second lap runs in gold, and every later one in pink. */
const laps: LiveFigure = ({ day }) => {
  const part = roundTo(day.steps / day.dailyGoal, 3);
  return day.steps < day.dailyGoal ? Math.min(0.999, part) : part;
};

function Halo() {
  const { lemon } = useTheme();
  return (
    useIsGoalMet() && (
      <Circle r={RING.r} strokeWidth={11.6} fill="none" stroke={lemon} opacity={0.9} />
    )
  );
}

function Medal() {
  const theme = useTheme();
  if (!useIsGoalMet()) return null;
  return (
    <>
      <Path d={SPARKLES} fill={theme.gold} />
      <Circle {...MEDAL} fill={theme.gold} stroke={theme.lemon} testID="goal-medal" />
      <Path {...MEDAL_TICK} stroke={theme.onFill} strokeLinecap="round" strokeLinejoin="round" />
    </>
  );
}

interface RingArcProps {
  size: number;
}

export const RingArc = memo(function RingArc({ size }: RingArcProps) {
  const theme = useTheme();
  const id = useId();
  const shown = useGlidingFigure(laps);
  const firstLap = useAnimatedProps(() => arcOf(shown.get(), RING));
  const secondLap = useAnimatedProps(() => arcOf(shown.get() - 1, RING));
  const laterLap = useAnimatedProps(() => arcOf(shown.get() > 2 ? shown.get() % 1 : 0, RING));

  return (
    <Svg
      width={size * RING_REACH}
      height={size * RING_REACH}
      viewBox={RING_VIEW_BOX}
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
      <Halo />
      <AnimatedCircle {...ARC} stroke={`url(#${id})`} animatedProps={firstLap} />
      <AnimatedCircle {...ARC} stroke={theme.gold} animatedProps={secondLap} />
      <AnimatedCircle {...ARC} stroke={theme.pink} animatedProps={laterLap} />
      <Medal />
    </Svg>
  );
});

const styles = StyleSheet.create({
  arc: { position: 'absolute', pointerEvents: 'none' },
});

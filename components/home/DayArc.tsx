import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';
import { percentOfGoal, useGlidingFigure } from '@/hooks/home/useLiveFigure';

import { AnimatedCircle } from './AnimatedCircle';
import { arcOf, arcShapeOf } from './ringShape';

export const DAY_RING = { size: 30, r: 13.5, strokeWidth: 3 };
const ARC = arcShapeOf(DAY_RING);

function LiveArc() {
  const percent = useGlidingFigure(percentOfGoal);
  const arc = useAnimatedProps(() => arcOf(percent.get() / 100, DAY_RING));
  return <AnimatedCircle {...ARC} stroke={useTheme().green} animatedProps={arc} />;
}

interface DayArcProps {
  /** Null for today, whose arc follows the steps. */
  finalPercent: number | null;
}

export function DayArc({ finalPercent }: DayArcProps) {
  const { green } = useTheme();
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32" style={styles.arc} aria-hidden>
      {finalPercent === null ? (
        <LiveArc />
      ) : (
        <Circle {...ARC} {...arcOf(finalPercent / 100, DAY_RING)} stroke={green} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', pointerEvents: 'none' },
});

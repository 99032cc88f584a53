import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BurstAt } from '@/components/celebration/BurstAt';
import { Rays } from '@/components/celebration/Rays';
import { Layer } from '@/components/scene/Layer';
import { useGlide } from '@/hooks/common/useGlide';
import type { StarShow } from '@/hooks/sky/useStarCelebration';
import { NEW_STAR, STARLIGHT } from '@/styles/nightSky';
import type { Size } from '@/types/size';

import { StarChart } from './StarChart';
import { StarLighting } from './StarLighting';
import { placeChart } from './chartLayout';

interface NewStarChartProps extends StarShow, Size {}

/** A line runs to the new star, which flares and outshines the rest of its figure. */
export function NewStarChart(props: NewStarChartProps) {
  const { constellation, place, staging, buildUpMs, width, height } = props;
  const size = 76 + height * 0.3;
  const chart = useMemo(
    () => placeChart(constellation, { width, height }, { x: width / 6, y: size / 3.6 }),
    [constellation, width, height, size],
  );
  const { x = 0, y = 0 } = chart.stars[place - 1] ?? {};
  const flare = useGlide(Number(staging.hasArrived), { from: 0, duration: buildUpMs / 2 });
  const flaring = useAnimatedStyle(() => ({
    opacity: flare.get(),
    transform: [{ scale: 0.3 + 0.7 * flare.get() }, { rotate: `${(flare.get() - 1) * 90}deg` }],
  }));
  const spot = { left: x - size / 2, top: y - size / 2, width: size, height: size };

  return (
    <View aria-hidden style={[styles.chart, { width, height }]}>
      <StarChart chart={chart} lit={staging.hasArrived ? place : 0} on="dark">
        {!staging.hasArrived && (
          <StarLighting chart={chart} from={place - 1} to={place} duration={buildUpMs} />
        )}
      </StarChart>
      {staging.hasArrived && <BurstAt x={x} y={y} kind="level" size={size * 1.4} />}
      <Animated.View style={[styles.star, spot, flaring]}>
        <Rays size={size} count={12} colour={STARLIGHT} strength={0.13} />
        <Layer viewBox="-50 -50 100 100" pieces={[{ drawing: NEW_STAR }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { direction: 'ltr' },
  star: { position: 'absolute' },
});

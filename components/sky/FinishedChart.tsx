import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Reveal } from '@/components/common/Reveal';
import type { Constellation } from '@/game/sky/constellations';
import type { Staging } from '@/hooks/celebration/useShow';
import { useGlide } from '@/hooks/common/useGlide';
import { describeStars } from '@/hooks/sky/skyWords';
import { SKY_GLOW } from '@/styles/nightSky';
import { RADIUS } from '@/styles/theme';
import type { Size } from '@/types/size';

import { StarChart } from './StarChart';
import { StarLabels } from './StarLabels';
import { StarLighting } from './StarLighting';
import { placeChart } from './chartLayout';
import { LABEL_MARGIN } from './labelLayout';

const GLOW_MS = 900;

interface FinishedChartProps extends Size {
  constellation: Constellation;
  dates: readonly string[];
  staging: Staging;
  buildUpMs: number;
}

/** The stars light one by one. Then a glow spreads behind them, and they get their names. */
export function FinishedChart({
  constellation,
  dates,
  staging,
  buildUpMs,
  width,
  height,
}: FinishedChartProps) {
  const { hasArrived, isInstant } = staging;
  const chart = useMemo(
    () => placeChart(constellation, { width, height }, LABEL_MARGIN),
    [constellation, width, height],
  );
  const duration = isInstant ? 0 : GLOW_MS;
  const spread = useGlide(Number(hasArrived), { from: 0, duration });
  const spreading = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [{ scale: 0.4 + 0.6 * spread.get() }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeStars(constellation, dates)}
      style={[styles.centre, { width, height }]}
    >
      <Animated.View
        style={[styles.centre, styles.glow, { width: Math.min(width, height) }, spreading]}
      >
        <View style={[styles.glow, styles.innerGlow]} />
      </Animated.View>
      <View>
        <StarChart chart={chart} lit={hasArrived ? constellation.size : 0} on="dark">
          {!hasArrived && (
            <StarLighting chart={chart} from={0} to={constellation.size} duration={buildUpMs} />
          )}
        </StarChart>
      </View>
      <Reveal isShown={hasArrived} duration={duration} offset={0} style={StyleSheet.absoluteFill}>
        <StarLabels chart={chart} dates={dates} />
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  glow: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.round,
    backgroundColor: SKY_GLOW,
  },
  innerGlow: { width: '70%' },
});

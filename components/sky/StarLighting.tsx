import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { PlacedChart } from './chartLayout';
import { SHINE_LAYERS, shinePaints, shinePaths, type ShineLayer } from './chartPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps {
  layer: ShineLayer;
  paths: DerivedValue<Record<ShineLayer, string>>;
}

function Layer({ layer, paths }: LayerProps) {
  const shape = useAnimatedProps(() => ({ d: `M0 0${paths.get()[layer]}` }));
  return <AnimatedPath animatedProps={shape} {...shinePaints('dark')[layer]} />;
}

interface StarLightingProps {
  chart: PlacedChart;
  duration: number;
}

/** Inside an unlit chart, lights its stars in the order that the walker did. */
export function StarLighting({ chart, duration }: StarLightingProps) {
  const lit = useSharedValue(0);
  const paths = useDerivedValue(() => shinePaths(chart, lit.get()));
  const { length } = chart.stars;
  useEffect(() => {
    lit.set(withTiming(length, { duration, easing: Easing.linear }));
  }, [lit, length, duration]);
  return SHINE_LAYERS.map((layer) => <Layer key={layer} layer={layer} paths={paths} />);
}

import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useGlide } from '@/hooks/common/useGlide';

import type { PlacedChart } from './chartLayout';
import { SHINE_LAYERS, shinePaints, shinePaths, type ShineLayer } from './chartPaths';

const PAUSE_MS = 200;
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
  /** How many stars shine at first, and at last. */
  from: number;
  to: number;
  duration: number;
}

/** Inside an unlit chart, lights its stars in the order that the walker did. */
export function StarLighting({ chart, from, to, duration }: StarLightingProps) {
  const lit = useGlide(to, { from, duration: duration - PAUSE_MS, easing: Easing.linear });
  const paths = useDerivedValue(() => shinePaths(chart, lit.get()));
  return SHINE_LAYERS.map((layer) => <Layer key={layer} layer={layer} paths={paths} />);
}

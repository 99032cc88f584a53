import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { Layer } from '@/components/scene/Layer';
import type { Band } from '@/config/ranks';
import { useGlide } from '@/hooks/common/useGlide';
import { BAND_MOTIONS } from '@/styles/scene/motions';
import { indices } from '@/utils/numbers';

const MOTES = 12;

interface DriftProps {
  band: Band;
}

interface MoteProps extends DriftProps {
  index: number;
  time: SharedValue<number>;
}

function Mote({ band, index, time }: MoteProps) {
  const { drawing, x, y, sway, turn } = BAND_MOTIONS[band].drift;
  const start = (index / MOTES) * 0.4;
  const motion = useAnimatedStyle(() => {
    const age = interpolate(time.get(), [start, start + 0.6], [0, 1], 'clamp');
    return {
      opacity: interpolate(age, [0, 0.15, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: (age - 0.5) * x + Math.sin(age * 9 + index) * sway },
        { translateY: (age - 0.5) * y },
        { rotate: `${Math.round(age * turn)}deg` },
      ],
    };
  });
  const size = 20 + (index % 3) * 7;
  const place = {
    left: `${(index * 37) % 94}%`,
    top: `${14 + ((index * 23) % 62)}%`,
    width: size,
    height: size,
  } as const;
  return (
    <Animated.View style={[styles.mote, place, motion]}>
      <Layer viewBox="-12 -12 24 24" pieces={[{ drawing }]} />
    </Animated.View>
  );
}

/** What passes through a band's air, once, as its stone arrives. */
export function Drift({ band }: DriftProps) {
  const time = useGlide(1, { from: 0, duration: 3400, easing: Easing.linear });
  return (
    <View style={StyleSheet.absoluteFill} testID="celebration-drift">
      {indices(MOTES).map((index) => (
        <Mote key={index} band={band} index={index} time={time} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mote: { position: 'absolute' },
});

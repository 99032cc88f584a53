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
  height: number;
}

interface MoteProps extends DriftProps {
  index: number;
  time: SharedValue<number>;
}

function Mote({ band, height, index, time }: MoteProps) {
  const { drawing, x, y, sway, turn } = BAND_MOTIONS[band].drift;
  const fall = y * height;
  const start = (index / MOTES) * 0.4;
  const motion = useAnimatedStyle(() => {
    const age = interpolate(time.get(), [start, start + 0.6], [0, 1], 'clamp');
    return {
      opacity: interpolate(age, [0, 0.15, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: (age - 0.5) * x + Math.sin(age * 9 + index) * sway },
        { translateY: (age - 0.5) * fall },
        { rotate: `${Math.round(age * turn)}deg` },
      ],
    };
  });
  const size = 20 + (index % 3) * 6;
  // Lanes and heights are dealt out of order, and each path stays clear of the text around it.
  const lane = ((index * 5) % MOTES) / MOTES;
  const offCentre = ((index * 3) % 7) / 6 - 0.5;
  const place = {
    left: `${lane * 100}%`,
    top: (height - size) / 2 + offCentre * Math.max(0, height - Math.abs(fall) - size),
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
export function Drift(air: DriftProps) {
  const time = useGlide(1, { from: 0, duration: 3400, easing: Easing.linear });
  return (
    <View style={StyleSheet.absoluteFill} testID="celebration-drift">
      {indices(MOTES).map((index) => (
        <Mote key={index} {...air} index={index} time={time} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mote: { position: 'absolute' },
});

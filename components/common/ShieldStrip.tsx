import Animated, { css } from 'react-native-reanimated';

import { SHIELD_MS } from '@/hooks/common/useTapShield';

const HEIGHT = 64;

interface ShieldStripProps {
  y: number;
}

export function ShieldStrip({ y }: ShieldStripProps) {
  return (
    <Animated.View
      aria-hidden
      collapsable={false}
      style={[styles.strip, { top: y - HEIGHT / 2 }]}
    />
  );
}

// It has a height only while its animation runs, so a late timer cannot keep it in the way.
const styles = css.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 0,
    animationName: { from: { height: HEIGHT }, to: { height: HEIGHT } },
    animationDuration: SHIELD_MS,
  },
});

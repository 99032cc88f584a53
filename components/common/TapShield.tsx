import Animated, { css } from 'react-native-reanimated';

import { SHIELD_MS, useTapShield } from '@/hooks/common/useTapShield';

const HEIGHT = 64;

/** Takes the second half of a double tap. It goes last in the app, and last in every modal. */
export function TapShield() {
  const tap = useTapShield();
  if (!tap) return null;
  return (
    <Animated.View
      key={tap.id}
      aria-hidden
      collapsable={false}
      style={[styles.shield, { top: tap.y - HEIGHT / 2 }]}
    />
  );
}

// It has a height only while its animation runs, so a late timer cannot keep it in the way.
const styles = css.create({
  shield: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 0,
    animationName: { from: { height: HEIGHT }, to: { height: HEIGHT } },
    animationDuration: SHIELD_MS,
  },
});

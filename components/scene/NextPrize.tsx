import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Stone } from '@/components/stones/Stone';
import { pathOf } from '@/components/stones/stoneLayers';
import { TOP_LEVEL } from '@/config/ranks';
import { useTheme } from '@/hooks/common/useTheme';
import { SETTINGS } from '@/styles/bands';
import { around } from '@/styles/stoneCuts';
import { RADIUS } from '@/styles/theme';

import { Layer } from './Layer';
import { TRAIL, trailHeightAt, type SceneLayout } from './sceneLayout';

const STAR = pathOf(around(10, (index) => (index % 2 ? 20 : 40)));
const [PRIZE, HALO] = [42, 56];

interface NextPrizeProps {
  level: number;
  layout: SceneLayout;
  along: SharedValue<number>;
}

/** The next stone, or past the top the next star. It fills with colour as the figure nears it. */
export function NextPrize({ level, layout: { across, scale }, along }: NextPrizeProps) {
  const { halo } = useTheme();
  const size = PRIZE * scale;
  // The shapes leave about a tenth of their box empty above and below.
  const filled = useAnimatedStyle(() => ({ height: size * (0.14 + 0.72 * along.get()) }));

  function draw(isLocked: boolean) {
    if (level < TOP_LEVEL)
      return <Stone level={level + 1} size={size} isLocked={isLocked} shades={3} />;
    const { body, edge } = SETTINGS[isLocked ? 'locked' : 'gold'];
    return (
      <View style={{ width: size, height: size }}>
        <Layer
          viewBox="-50 -54 100 100"
          pieces={[
            {
              drawing: [
                [edge, STAR, 8],
                [body, STAR],
              ],
            },
          ]}
        />
      </View>
    );
  }

  const disc = {
    left: TRAIL.prize * across - (HALO * scale) / 2,
    top: (trailHeightAt(TRAIL.prize) + 8 - HALO) * scale,
    width: HALO * scale,
    height: HALO * scale,
    backgroundColor: halo,
  };
  return (
    <View style={[styles.halo, disc]}>
      <View>
        {draw(true)}
        <Animated.View style={[styles.colour, filled]}>{draw(false)}</Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  colour: { position: 'absolute', bottom: 0, justifyContent: 'flex-end', overflow: 'hidden' },
});

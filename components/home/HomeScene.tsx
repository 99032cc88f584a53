import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/scene/Landscape';
import { landOf } from '@/components/scene/pieces';
import { TOP_LEVEL } from '@/config/ranks';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useHour, useRank } from '@/hooks/home/useHome';
import { mixColours } from '@/utils/colours';

import { Trail } from './Trail';

const LEAST_HEIGHT = { hills: 28, trail: 60 };
/** How far down the scene the sky turns to the horizon's colour. */
const GLOW = { overHills: [0, 0.27, 0.6], underStars: [0, 0.48, 0.74] } as const;

/** Fills its parent with as much of the trail as fits. */
export function HomeScene() {
  const [, sky, horizon] = useHour().sky;
  const [measured, onLayout] = useMeasure();
  // The art follows a new size or rank in slices, so that it never holds up a frame.
  const size = useDeferredValue(measured);
  const { rank, stars } = useDeferredValue(useRank());
  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && size.height >= LEAST_HEIGHT.hills && (
        <LinearGradient
          colors={[sky, mixColours(sky, horizon, 0.25), horizon]}
          locations={GLOW[rank.level === TOP_LEVEL ? 'underStars' : 'overHills']}
          style={styles.scene}
        >
          {size.height < LEAST_HEIGHT.trail ? (
            <Landscape land={landOf(rank.level)} {...size} />
          ) : (
            <Trail rank={rank} stars={stars} {...size} />
          )}
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});

import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/scene/Landscape';
import { landOf } from '@/components/scene/pieces';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useRank } from '@/hooks/home/useHome';

import { Trail } from './Trail';

const LEAST_HEIGHT = { hills: 28, trail: 60 };

/** Fills its parent with as much of the trail as fits. */
export function HomeScene() {
  const [measured, onLayout] = useMeasure();
  // The art follows a new size or rank in slices, so that it never holds up a frame.
  const size = useDeferredValue(measured);
  const { rank, stars } = useDeferredValue(useRank());
  return (
    <View onLayout={onLayout} style={styles.scene}>
      {size &&
        size.height >= LEAST_HEIGHT.hills &&
        (size.height < LEAST_HEIGHT.trail ? (
          <Landscape land={landOf(rank.level)} {...size} />
        ) : (
          <Trail rank={rank} stars={stars} {...size} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
});

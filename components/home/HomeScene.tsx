import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { horizonGradient } from '@/components/scene/skyShapes';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useSkyView, useTrailPosition } from '@/hooks/scene/useScene';

import { Trail } from './Trail';

/** Fills its parent with the trail. Its size is known before the first frame is painted. */
export function HomeScene() {
  // New art is drawn in slices, so that it never holds up a frame of the celebration that it comes with.
  const position = useDeferredValue(useTrailPosition());
  const sky = useSkyView();
  const [size, onLayout, ref] = useMeasure();
  return (
    <View ref={ref} onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <LinearGradient {...horizonGradient(sky)} style={styles.scene}>
        {size && <Trail position={position} sky={sky} {...size} />}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { horizonGradient } from '@/components/scene/skyShapes';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useSkyView } from '@/hooks/scene/useScene';

import { Trail } from './Trail';

/** Fills its parent with the trail. Its size is known before the first frame is painted. */
export function HomeScene() {
  const sky = useSkyView();
  const [size, onLayout, ref] = useMeasure();
  return (
    <View ref={ref} onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <LinearGradient {...horizonGradient(sky)} style={styles.scene}>
        {size && <Trail sky={sky} {...size} />}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});

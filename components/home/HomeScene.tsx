import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sceneLayout } from '@/components/scene/sceneLayout';
import { horizonGradient } from '@/components/scene/skyShapes';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useSkyView } from '@/hooks/scene/useScene';

import { Trail } from './Trail';

/** Fills its parent with the trail. It is drawn at its full size, and fitted before it is painted. */
export function HomeScene() {
  const sky = useSkyView();
  const fullSize = sceneLayout(useSafeAreaFrame().width, Infinity);
  const [measured, onLayout, ref] = useMeasure();
  const { width, height } = measured ?? fullSize;
  return (
    <View ref={ref} onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <LinearGradient {...horizonGradient(sky)} style={styles.scene}>
        <Trail sky={sky} width={width} height={height} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});

import { StyleSheet, View } from 'react-native';

import { Cairn, type CairnProps } from '@/components/stones/Cairn';
import { cairnWidth } from '@/components/stones/cairnLayout';

import { cairnSpot, type SceneLayout } from './sceneLayout';

interface SceneCairnProps extends Omit<CairnProps, 'height'> {
  layout: SceneLayout;
}

export function SceneCairn({ layout: { across, scale }, ...cairn }: SceneCairnProps) {
  const [x, y, size] = cairnSpot(cairn.level);
  const height = size * scale;
  return (
    <View
      style={[styles.cairn, { left: x * across - cairnWidth(height) / 2, top: y * scale - height }]}
    >
      <Cairn {...cairn} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  cairn: { position: 'absolute' },
});

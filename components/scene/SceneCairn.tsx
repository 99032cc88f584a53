import { StyleSheet, View } from 'react-native';

import { Cairn, type CairnProps } from '@/components/stones/Cairn';

import { cairnFrame, type SceneLayout } from './sceneLayout';

interface SceneCairnProps extends Omit<CairnProps, 'height'> {
  layout: SceneLayout;
}

export function SceneCairn({ layout, ...cairn }: SceneCairnProps) {
  const { left, top, height } = cairnFrame(cairn.level, layout);
  return (
    <View style={[styles.cairn, { left, top }]}>
      <Cairn {...cairn} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  cairn: { position: 'absolute' },
});

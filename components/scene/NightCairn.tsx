import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Cairn } from '@/components/stones/Cairn';
import { TOP_LEVEL } from '@/config/ranks';
import { GROUND, SCENERY } from '@/styles/landscapes';
import { NIGHT } from '@/styles/skies';

interface NightCairnProps {
  width: number;
  height: number;
}

/** The finished cairn on its summit, to stand at the foot of a night sky. */
export function NightCairn({ width, height }: NightCairnProps) {
  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Svg
        viewBox="0 0 400 140"
        preserveAspectRatio="none"
        width={width}
        height={height}
        style={StyleSheet.absoluteFill}
      >
        <Path d={SCENERY.Summit.far} fill={NIGHT.sky[1]} />
        <Path d={GROUND} fill={NIGHT.ground} />
      </Svg>
      <View>
        <Cairn level={TOP_LEVEL} height={height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'flex-end' },
});

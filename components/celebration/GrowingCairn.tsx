import { StyleSheet, View } from 'react-native';

import { Reveal } from '@/components/common/Reveal';
import { Cairn } from '@/components/stones/Cairn';
import { Landscape } from '@/components/stones/Landscape';
import type { Rank } from '@/config/ranks';
import type { Staging } from '@/hooks/celebration/useStaging';

interface GrowingCairnProps {
  rank: Rank;
  staging: Staging;
  height: number;
}

/** The walker's cairn, with the new stone dropping onto it. */
export function GrowingCairn({ rank: { level, band }, staging, height }: GrowingCairnProps) {
  return (
    <View style={[styles.scene, { height: height + 8 }]}>
      <Landscape band={band} />

      <View>
        <Cairn level={level} height={height} part="base" />
        <Reveal
          isShown={staging.hasArrived}
          duration={staging.isInstant ? 0 : 1500}
          wait={0.75}
          offset={-height / 3}
          style={StyleSheet.absoluteFill}
        >
          <Cairn level={level} height={height} part="newest" />
        </Reveal>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'flex-end' },
});

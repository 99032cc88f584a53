import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BandScene } from '@/components/stones/BandScene';
import { Cairn } from '@/components/stones/Cairn';
import type { Band } from '@/config/ranks';
import { RADIUS } from '@/styles/theme';

interface CairnSceneProps {
  band: Band;
  level: number;
  cairnHeight: number;
  style: StyleProp<ViewStyle>;
  /** Shown in the sky, above the cairn. */
  children: ReactNode;
}

export function CairnScene({ band, level, cairnHeight, style, children }: CairnSceneProps) {
  return (
    <BandScene band={band} style={[styles.scene, style]}>
      {children}
      <View>
        <Cairn level={level} height={cairnHeight} />
      </View>
    </BandScene>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 4,
    borderRadius: RADIUS.card,
  },
});

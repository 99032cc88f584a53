import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cairn } from '@/components/stones/Cairn';
import { TOP_LEVEL } from '@/config/ranks';
import { SNOW_LIGHT } from '@/styles/scene/lands';
import { ABOVE_THE_CLOUDS } from '@/styles/scene/lands/summit';
import { NIGHT } from '@/styles/skies';

import { Layer } from './Layer';
import { SceneBox } from './SceneBox';
import { WalkerFigure } from './WalkerFigure';
import { groundPiece } from './pieces';
import { sceneLayout, stretched } from './sceneLayout';

interface NightCairnProps {
  width: number;
  height: number;
  /** Stands in place of the finished cairn. */
  children?: ReactNode;
}

/** The walker beside their cairn on the summit, to stand at the foot of a night sky. */
export function NightCairn({ width, height, children }: NightCairnProps) {
  const layout = sceneLayout(width, height * 1.3);
  const snowfield = { drawing: ABOVE_THE_CLOUDS, transform: stretched(layout), light: SNOW_LIGHT };
  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <SceneBox layout={layout} style={styles.land}>
        <Layer pieces={[snowfield, groundPiece(NIGHT.ground, layout)]} />
      </SceneBox>
      <View>{children ?? <Cairn level={TOP_LEVEL} height={height} />}</View>
      <View style={[styles.figure, { left: Math.max(0, width / 2 - height * 1.05) }]}>
        <WalkerFigure band="Summit" scale={Math.min(1.2, height / 130)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'flex-end', direction: 'ltr' },
  land: { position: 'absolute', left: 0, bottom: 0 },
  figure: { position: 'absolute', bottom: 4 },
});

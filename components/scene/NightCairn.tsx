import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Cairn } from '@/components/stones/Cairn';
import { TOP_LEVEL } from '@/config/ranks';
import { TOP_LAND } from '@/styles/scene/lands';

import { Landscape } from './Landscape';
import { WalkerFigure } from './WalkerFigure';

interface NightCairnProps {
  width: number;
  height: number;
  /** Stands in place of the finished cairn. */
  children?: ReactNode;
}

/** The walker beside their cairn on the summit, to stand at the foot of a night sky. */
export function NightCairn({ width, height, children }: NightCairnProps) {
  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Landscape land={TOP_LAND} width={width} height={height * 1.3} />
      <View>{children ?? <Cairn level={TOP_LEVEL} height={height} />}</View>
      <View style={[styles.figure, { left: Math.max(0, width / 2 - height * 1.05) }]}>
        <WalkerFigure band="Summit" scale={Math.min(1.2, height / 130)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'flex-end', direction: 'ltr' },
  figure: { position: 'absolute', bottom: 4 },
});

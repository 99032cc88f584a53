import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import type { Land } from '@/styles/scene/lands';

import { Layer } from './Layer';
import { SceneBox } from './SceneBox';
import { groundPiece, landPieces, lightOn } from './pieces';
import { sceneLayout } from './sceneLayout';

interface LandscapeProps {
  land: Land;
  width: number;
  height: number;
}

/** A land with no landmarks, along the foot of its parent. Text can be read over any part of it. */
export const Landscape = memo(function Landscape({ land, width, height }: LandscapeProps) {
  const { scheme } = useTheme();
  const layout = sceneLayout(width, height);
  return (
    <SceneBox layout={layout} style={styles.land}>
      <Layer
        pieces={[
          ...landPieces(land, layout, lightOn(land, scheme)),
          groundPiece(land.ground[scheme], layout),
        ]}
      />
    </SceneBox>
  );
});

const styles = StyleSheet.create({
  land: { position: 'absolute', left: 0, bottom: 0 },
});

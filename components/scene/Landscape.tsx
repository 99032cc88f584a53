import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { LandId, Season } from '@/config/lands';
import { useTheme } from '@/hooks/common/useTheme';

import { Layer } from './Layer';
import { SceneBox } from './SceneBox';
import { landShapes } from './pieces';
import { sceneLayout } from './sceneLayout';

interface LandscapeProps {
  land: LandId;
  season: Season;
  width: number;
  height: number;
}

/** A land with no landmarks, along the foot of its parent. Text can be read over any part of it. */
export const Landscape = memo(function Landscape({ land, season, width, height }: LandscapeProps) {
  const { scheme } = useTheme();
  const layout = sceneLayout(width, height);
  return (
    <SceneBox layout={layout} style={styles.land}>
      <Layer shapes={landShapes(land, { season, scheme }, layout)} />
    </SceneBox>
  );
});

const styles = StyleSheet.create({
  land: { position: 'absolute', left: 0, bottom: 0 },
});

import { memo } from 'react';

import { useTheme } from '@/hooks/common/useTheme';

import { Layer } from './Layer';
import { groundPiece, landOf, landPieces, landmarksAt } from './pieces';
import type { SceneLayout } from './sceneLayout';

interface SceneryProps extends SceneLayout {
  level: number;
  light: string;
  /** Leaves the rank's own landmark out, for a celebration to reveal. */
  lacksNewest?: boolean;
}

/** A rank's land, trail and landmarks. */
export const Scenery = memo(function Scenery({
  level,
  light,
  lacksNewest,
  ...layout
}: SceneryProps) {
  const land = landOf(level);
  const { passed, newest } = landmarksAt(level, layout, light);
  return (
    <Layer
      pieces={[
        ...landPieces(land, layout, light),
        ...passed,
        ...(lacksNewest ? [] : [newest]),
        groundPiece(land.ground[useTheme().scheme], layout),
      ]}
    />
  );
});

import { memo } from 'react';

import type { Season } from '@/config/lands';
import type { Place } from '@/game/trail/places';
import { useTheme } from '@/hooks/common/useTheme';

import { Layer } from './Layer';
import { groundPiece, landOf, landPieces, landmarksAt, levelLike, lightOn } from './pieces';
import type { SceneLayout } from './sceneLayout';

interface SceneryProps extends SceneLayout {
  level?: number;
  place?: Place;
  season?: Season;
  /** The light of the hour, where the scene follows the clock. */
  daylight?: string;
  /** Leaves the rank's own landmark out, for a celebration to reveal. */
  lacksNewest?: boolean;
}

/** A rank's land, trail and landmarks. */
export const Scenery = memo(function Scenery({
  place,
  level = place ? levelLike(place) : 1,
  season,
  daylight,
  lacksNewest,
  ...layout
}: SceneryProps) {
  const { scheme } = useTheme();
  const land = landOf(level);
  const light = lightOn(land, scheme, daylight);
  const { passed, newest } = landmarksAt(level, layout, light);
  return (
    <Layer
      pieces={[
        ...landPieces(land, layout, light),
        ...passed,
        ...(lacksNewest ? [] : [newest]),
        groundPiece(land.ground[scheme], layout),
      ]}
    />
  );
});

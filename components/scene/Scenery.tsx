import { memo } from 'react';

import { useTheme } from '@/hooks/common/useTheme';

import { Layer } from './Layer';
import { sceneryShapes, type Setting } from './pieces';
import type { SceneLayout } from './sceneLayout';

interface SceneryProps extends SceneLayout, Omit<Setting, 'scheme'> {
  /** Leaves the newest landmark out, for a celebration to reveal. */
  lacksNewest?: boolean;
}

/** A place's land, trail and landmarks. */
export const Scenery = memo(function Scenery({
  place,
  season,
  daylight,
  lacksNewest,
  ...layout
}: SceneryProps) {
  const { scheme } = useTheme();
  return <Layer shapes={sceneryShapes({ place, season, scheme, daylight }, layout, lacksNewest)} />;
});

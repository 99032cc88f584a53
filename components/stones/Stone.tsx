import { memo } from 'react';

import { Shapes } from '@/components/scene/Layer';

import { STONE_BOX, stoneShapes } from './stoneLayers';

interface StoneProps {
  level: number;
  size: number;
  isLocked?: boolean;
  /** Fewer shades make fewer paths. */
  shades?: number;
}

const VIEW_BOX = `${-STONE_BOX / 2} ${-STONE_BOX / 2} ${STONE_BOX} ${STONE_BOX}`;

export const Stone = memo(function Stone({ size, shades, ...stone }: StoneProps) {
  return (
    <Shapes width={size} height={size} viewBox={VIEW_BOX} shapes={stoneShapes([stone], shades)} />
  );
});

import { memo } from 'react';

import { Shapes } from '@/components/scene/Layer';

import { CAIRN_BOX, cairnShapes, cairnWidth } from './cairnLayout';

export interface CairnProps {
  level: number;
  height: number;
  /** Draws only the stones from `first` to `last`, so that some can be laid on the others. */
  first?: number;
  last?: number;
}

export const Cairn = memo(function Cairn({ level, height, first, last }: CairnProps) {
  return (
    <Shapes
      shapes={cairnShapes(level, first, last)}
      width={cairnWidth(height)}
      height={height}
      viewBox={`0 0 ${CAIRN_BOX.width} ${CAIRN_BOX.height}`}
      testID="cairn"
    />
  );
});

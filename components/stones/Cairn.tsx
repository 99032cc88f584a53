import { memo } from 'react';
import Svg, { Ellipse, G } from 'react-native-svg';

import { Deferred } from '@/components/common/Deferred';
import { SHADE } from '@/styles/bands';

import { StoneShape } from './StoneShape';
import { CAIRN_BOX, cairnLayout, cairnWidth } from './cairnLayout';

interface CairnProps {
  level: number;
  height: number;
  /** The newest stone and the ones under it can be drawn apart, to lay the one on the others. */
  part?: 'whole' | 'base' | 'newest';
}

export const Cairn = memo(function Cairn({ level, height, part = 'whole' }: CairnProps) {
  const { transforms, footprint } = cairnLayout(level);
  const isDrawn = (stone: number) => part === 'whole' || (stone === level) === (part === 'newest');
  return (
    <Svg
      width={cairnWidth(height)}
      height={height}
      viewBox={`0 0 ${CAIRN_BOX.width} ${CAIRN_BOX.height}`}
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      {part !== 'newest' && (
        <Ellipse
          cx={CAIRN_BOX.width / 2}
          cy={CAIRN_BOX.height - 5}
          rx={footprint / 2}
          ry={4.5}
          fill={SHADE}
          opacity={0.18}
        />
      )}
      <Deferred>
        {transforms.map(
          (transform, index) =>
            isDrawn(index + 1) && (
              <G key={index} transform={transform}>
                <StoneShape level={index + 1} />
              </G>
            ),
        )}
      </Deferred>
    </Svg>
  );
});

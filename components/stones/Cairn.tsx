import { memo, useDeferredValue } from 'react';
import Svg, { Ellipse, G } from 'react-native-svg';

import { Deferred } from '@/components/common/Deferred';
import { SHADE } from '@/styles/bands';

import { StoneShape } from './StoneShape';
import { CAIRN_BOX, cairnLayout, cairnWidth } from './cairnLayout';

export interface CairnProps {
  level: number;
  height: number;
  /** Draws only the stones from `first` to `last`, so that some can be laid on the others. */
  first?: number;
  last?: number;
}

export const Cairn = memo(function Cairn({ level, height, first = 1, last = level }: CairnProps) {
  const { transforms, footprint } = cairnLayout(level);
  const lastDrawn = useDeferredValue(last);
  const isDrawn = (stone: number) => stone >= first && stone <= lastDrawn;
  return (
    <Svg
      width={cairnWidth(height)}
      height={height}
      viewBox={`0 0 ${CAIRN_BOX.width} ${CAIRN_BOX.height}`}
      style={{ flexShrink: 0 }}
      aria-hidden
      testID="cairn"
    >
      {isDrawn(1) && (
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

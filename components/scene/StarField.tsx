import { memo } from 'react';

import { discs } from '@/styles/scene/drawing';
import { indices } from '@/utils/numbers';

import { Layer } from './Layer';

const STARS = discs(
  indices(70)
    .map((star) => [
      (star * star * 37 + star * 91) % 397,
      (star * 263) % 691,
      0.6 + (star % 3) * 0.25,
    ])
    .join(' '),
);

/** Far stars all over its parent, too faint to trouble text. */
export const StarField = memo(function StarField() {
  return (
    <Layer
      viewBox="0 0 400 700"
      preserveAspectRatio="xMidYMin slice"
      pieces={[{ drawing: [['white', STARS]], opacity: 0.32 }]}
    />
  );
});

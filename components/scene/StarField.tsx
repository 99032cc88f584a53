import { memo } from 'react';

import { farStars } from '@/styles/scene/weather';

import { Layer } from './Layer';

/** Far stars all over its parent, too faint to trouble text. */
export const StarField = memo(function StarField() {
  return (
    <Layer
      viewBox="0 0 400 700"
      preserveAspectRatio="xMidYMin slice"
      pieces={[{ drawing: [['white', farStars(70, 691)]], opacity: 0.32 }]}
    />
  );
});

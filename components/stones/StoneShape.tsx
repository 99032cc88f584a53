import { memo } from 'react';
import { Path } from 'react-native-svg';

import { stoneLayers } from './stoneLayers';

interface StoneShapeProps {
  level: number;
  isLocked?: boolean;
}

export const StoneShape = memo(function StoneShape({ level, isLocked = false }: StoneShapeProps) {
  return stoneLayers(level, isLocked).map((layer, index) => (
    <Path key={index} {...layer} strokeLinejoin="round" />
  ));
});

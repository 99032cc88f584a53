import Svg from 'react-native-svg';

import { StoneShape } from './StoneShape';
import { STONE_BOX } from './stoneLayers';

interface StoneProps {
  level: number;
  size: number;
  isLocked?: boolean;
}

const VIEW_BOX = `${-STONE_BOX / 2} ${-STONE_BOX / 2} ${STONE_BOX} ${STONE_BOX}`;

export function Stone({ size, ...stone }: StoneProps) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} style={{ flexShrink: 0 }} aria-hidden>
      <StoneShape {...stone} />
    </Svg>
  );
}

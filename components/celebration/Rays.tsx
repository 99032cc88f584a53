import { useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { pathOf } from '@/components/stones/stoneLayers';
import { around } from '@/styles/stoneCuts';
import { indices } from '@/utils/numbers';

interface RaysProps {
  size: number;
  count: number;
  colour: string;
  strength: number;
}

export function Rays({ size, count, colour, strength }: RaysProps) {
  const id = useId();
  const tips = around(count * 2, () => 50);
  const d = indices(count)
    .map((ray) => pathOf([[0, 0], ...tips.slice(ray * 2, ray * 2 + 2)]))
    .join('');
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Defs>
        <RadialGradient id={id} cx={0} cy={0} r={49} gradientUnits="userSpaceOnUse">
          <Stop offset={0.45} stopColor={colour} stopOpacity={strength} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </Svg>
  );
}

import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';
import { useSkyPhase } from '@/hooks/home/useHome';
import { around } from '@/styles/stoneCuts';

const MOON = 'M-3 -18A18 18 0 1 0 18 4A14.5 14.5 0 0 1 -3 -18Z';
const SUNBEAMS = around(8)
  .map(([x, y]) => `M${x * 14.5} ${y * 14.5}L${x * 19.5} ${y * 19.5}`)
  .join('');

export function SunOrMoon() {
  const phase = useSkyPhase();
  const { lemon, gold, flame } = useTheme();
  const sun = phase === 'dusk' ? flame : gold;
  return (
    <Svg width={44} height={44} viewBox="-22 -22 44 44" aria-hidden>
      {phase === 'night' ? (
        <Path d={MOON} fill={lemon} />
      ) : (
        <>
          <Circle r={9.5} fill={sun} />
          <Path d={SUNBEAMS} stroke={sun} strokeWidth={3.4} strokeLinecap="round" />
        </>
      )}
    </Svg>
  );
}

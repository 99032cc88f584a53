import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { STAR_COLOURS, type SkyTone } from '@/styles/nightSky';

import type { PlacedChart } from './chartLayout';
import { SHINE_LAYERS, discsPath, linksPath, shinePaints, shinePaths } from './chartPaths';

interface StarChartProps {
  chart: PlacedChart;
  lit: number;
  on: SkyTone;
  children?: ReactNode;
}

/** Lit stars sparkle and are joined. The rest wait as rings on a dashed line. */
export function StarChart({ chart, lit, on, children }: StarChartProps) {
  const { width, height, stars, links } = chart;
  const { unlit } = STAR_COLOURS[on];
  const [paths, paints] = [shinePaths(chart, lit), shinePaints(on)];
  return (
    <Svg width={width} height={height} style={{ flexShrink: 0 }} aria-hidden>
      {lit < stars.length && (
        <>
          <Path
            d={linksPath(links.filter(({ litWith }) => litWith > lit))}
            stroke={unlit}
            strokeOpacity={0.6}
            strokeDasharray="2 3"
          />
          <Path d={discsPath(stars.slice(lit), 0.34)} fill="none" stroke={unlit} />
        </>
      )}
      {lit > 0 &&
        SHINE_LAYERS.map((layer) => <Path key={layer} d={paths[layer]} {...paints[layer]} />)}
      {children}
    </Svg>
  );
}

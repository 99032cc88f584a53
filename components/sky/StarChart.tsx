import Svg, { Path } from 'react-native-svg';

import { STAR_COLOURS, type SkyTone } from '@/styles/nightSky';

import { HALO, discsPath, linksPath, sparklesPath, type PlacedChart } from './chartLayout';

interface StarChartProps {
  chart: PlacedChart;
  lit: number;
  on: SkyTone;
}

/** Lit stars sparkle and are joined. The rest wait as rings on a dashed line. */
export function StarChart({ chart: { width, height, stars, links }, lit, on }: StarChartProps) {
  const colours = STAR_COLOURS[on];
  const shining = stars.slice(0, lit);
  return (
    <Svg width={width} height={height} style={{ flexShrink: 0 }} aria-hidden>
      {lit < stars.length && (
        <>
          <Path
            d={linksPath(links.filter(({ litWith }) => litWith > lit))}
            stroke={colours.unlit}
            strokeOpacity={0.6}
            strokeDasharray="2 3"
          />
          <Path d={discsPath(stars.slice(lit), 0.38)} fill="none" stroke={colours.unlit} />
        </>
      )}
      {lit > 0 && (
        <>
          <Path d={discsPath(shining, HALO)} fill={colours.halo} />
          <Path
            d={linksPath(links.filter(({ litWith }) => litWith <= lit))}
            stroke={colours.link}
            strokeWidth={1.2}
          />
          <Path
            d={sparklesPath(shining)}
            fill={colours.star}
            stroke={colours.edge}
            strokeWidth={0.8}
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtLabel } from '@/components/celebration/ArtLabel';
import { BurstAt } from '@/components/celebration/BurstAt';
import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { useCountUp } from '@/hooks/common/useCountUp';
import { monthInitial, stepsUnit } from '@/hooks/recap/recapWords';
import { phoneRegion } from '@/services/region';
import { SKY_GLOW, STARLIGHT } from '@/styles/nightSky';
import { WHEEL_RIM } from '@/styles/recaps';
import { discs, sparkles, type Drawing } from '@/styles/scene/drawing';
import { formatNumber } from '@/utils/format';

import type { ArtProps } from './artProps';
import { mergeByPaint } from './mergeByPaint';
import { layOutWheel } from './wheelLayout';

/** Each change redraws the whole wheel, so it grows by several days at once. */
const DAYS_AT_ONCE = 5;

interface SpokesProps {
  spokes: Drawing;
  duration: number;
}

function Spokes({ spokes, duration }: SpokesProps) {
  const turns = useCountUp(Math.ceil(spokes.length / DAYS_AT_ONCE), { from: 0, duration });
  return <Layer pieces={[{ drawing: mergeByPaint(spokes.slice(0, turns * DAYS_AT_ONCE)) }]} />;
}

/** A year as a wheel of its days, with a star on the best. */
export function YearWheel({ recap, staging, buildUpMs, width, height, totalId }: ArtProps) {
  const { hub, spokes, ticks, months, best } = useMemo(
    () => layOutWheel(recap, { width, height }, phoneRegion()),
    [recap, width, height],
  );
  const [x, y] = [width / 2, height / 2];
  const total = formatNumber(recap.steps);
  const face: Drawing = [
    [SKY_GLOW, discs(`${x},${y},${hub * 2}`)],
    [SKY_GLOW, discs(`${x},${y},${hub * 1.5}`), 1],
    [WHEEL_RIM, ticks, 1],
  ];
  const star = (radius: number) => `${best.tip.x},${best.tip.y},${radius}`;
  const bestDay: Drawing = [
    [`${STARLIGHT}33`, discs(star(11))],
    [STARLIGHT, best.spoke, 2],
    [STARLIGHT, sparkles(star(11))],
  ];

  return (
    <>
      {staging.hasArrived && <BurstAt {...best.tip} kind="top" size={hub * 3.2} />}
      <Layer pieces={[{ drawing: face }]} />
      <Spokes spokes={spokes} duration={buildUpMs} />
      <Reveal
        isShown={staging.hasArrived}
        duration={buildUpMs / 4}
        offset={0}
        style={StyleSheet.absoluteFill}
      >
        <Layer pieces={[{ drawing: bestDay }]} />
      </Reveal>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {months.map(({ date, ...place }) => (
          <ArtLabel key={date} {...place} width={hub / 4} height={hub / 5.5}>
            <AppText tone="quiet" allowFontScaling={false} style={{ fontSize: 5 + hub / 15 }}>
              {monthInitial(date)}
            </AppText>
          </ArtLabel>
        ))}
      </View>
      <ArtLabel x={x} y={y} width={hub * 1.42} height={hub * 0.8}>
        <AppText
          variant="bigFigure"
          allowFontScaling={false}
          style={{ fontSize: (hub * 2.5) / Math.max(7, total.length) }}
          testID={totalId}
        >
          {total}
        </AppText>
        <AppText tone="quiet" allowFontScaling={false} style={{ fontSize: 7 + hub / 10 }}>
          {stepsUnit(recap.steps)}
        </AppText>
      </ArtLabel>
    </>
  );
}

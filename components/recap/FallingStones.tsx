import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { useCountUp } from '@/hooks/common/useCountUp';
import type { SeasonLook } from '@/styles/recaps';

import { cutDayStone } from './dayStones';
import { mergeByPaint } from './mergeByPaint';
import type { DayStone } from './trailLayout';

/** Only the stones that are still falling have a view of their own. */
const IN_THE_AIR = 6;

interface FallingStonesProps {
  stones: DayStone[];
  look: SeasonLook;
  duration: number;
}

/** Lays the stones on their trail, a day at a time. */
export function FallingStones({ stones, look, duration }: FallingStonesProps) {
  const cut = useMemo(
    () => stones.map((stone) => ({ ...stone, drawing: cutDayStone(stone, look) })),
    [stones, look],
  );
  const dropped = useCountUp(stones.length + IN_THE_AIR, { from: 0, duration });
  const settled = Math.max(0, dropped - IN_THE_AIR);
  return (
    <>
      <Layer
        pieces={[
          { drawing: mergeByPaint(cut.slice(0, settled).flatMap((stone) => stone.drawing)) },
        ]}
      />
      {cut.slice(settled, dropped).map(({ x, y, radius, drawing }, place) => {
        const size = Math.ceil(radius * 3);
        const [left, top] = [Math.round(x - size / 2), Math.round(y - size / 2)];
        return (
          <Reveal
            key={settled + place}
            duration={180}
            offset={-22}
            style={[styles.falling, { left, top, width: size, height: size }]}
          >
            <Layer viewBox={`${left} ${top} ${size} ${size}`} pieces={[{ drawing }]} />
          </Reveal>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  falling: { position: 'absolute' },
});

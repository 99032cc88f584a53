import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtLabel } from '@/components/celebration/ArtLabel';
import { BurstAt } from '@/components/celebration/BurstAt';
import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { useTheme } from '@/hooks/common/useTheme';
import { MONTH_TRAIL, SEASON_LOOKS } from '@/styles/recaps';
import { discs, type Drawing } from '@/styles/scene/drawing';
import { formatNumber } from '@/utils/format';

import { FallingStones } from './FallingStones';
import type { ArtProps } from './artProps';
import { layOutTrail } from './trailLayout';

const LABEL = { width: 24, height: 14 };

/** A month as a trail of stones, from its first day at the foot to its last at the top. */
export function MonthTrail({ recap, season, staging, buildUpMs, width, height }: ArtProps) {
  const { scheme } = useTheme();
  const { path, unit, stones, scatter } = useMemo(
    () => layOutTrail(recap, { width, height }),
    [recap, width, height],
  );
  const look = SEASON_LOOKS[season];
  const { bed, verge, pebble, halo } = MONTH_TRAIL[scheme];
  const best = stones.find(({ kind }) => kind === 'best');
  const pebbles = discs(stones.map(({ x, y }) => [x, y, unit / 4, unit / 5.5]).join(' '));
  const trail: Drawing = [
    [verge, path, unit * 1.6],
    [bed, path, unit * 1.05],
    [pebble, pebbles],
  ];

  return (
    <>
      <Layer
        pieces={[
          { drawing: trail },
          ...scatter.map((transform) => ({ drawing: look.scatter, transform })),
        ]}
      />
      {best && (
        <Reveal
          isShown={staging.hasArrived}
          duration={buildUpMs / 4}
          offset={0}
          style={StyleSheet.absoluteFill}
        >
          <Layer
            pieces={[1.6, 1.3].map((size) => ({
              drawing: [[halo, discs(`${best.x},${best.y},${best.radius * size}`)]],
            }))}
          />
        </Reveal>
      )}
      <FallingStones stones={stones} look={look} duration={buildUpMs * 1.5} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {stones.map(
          (stone, index) =>
            (stone === best || index === 0 || index === stones.length - 1) && (
              <ArtLabel key={index} {...LABEL} x={stone.x} y={stone.y + stone.radius + 10}>
                <AppText variant="caption" allowFontScaling={false} style={styles.date}>
                  {formatNumber(stone.dayOfMonth)}
                </AppText>
              </ArtLabel>
            ),
        )}
      </View>
      {best && staging.hasArrived && (
        <BurstAt {...best} kind={recap.standing === 'best' ? 'band' : 'level'} size={unit * 14} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { fontWeight: '700' },
});

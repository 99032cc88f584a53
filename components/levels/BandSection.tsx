import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Section } from '@/components/common/Section';
import { BANDS, LEVELS_PER_BAND, RANKS, type Band } from '@/config/ranks';
import { landName } from '@/hooks/scene/sceneWords';

import { RankRow } from './RankRow';
import { StoneColumn } from './StoneColumn';

interface BandSectionProps {
  band: Band;
  onRowLayout: (level: number, event: LayoutChangeEvent) => void;
}

/** A band's five ranks. They are not wrapped, so that each row's place is its place in the whole list. */
export function BandSection({ band, onRowLayout }: BandSectionProps) {
  const first = BANDS.indexOf(band) * LEVELS_PER_BAND + 1;
  const last = first + LEVELS_PER_BAND - 1;
  const ranks = RANKS.slice(first - 1, last);
  const [heights, setHeights] = useState(() => ranks.map(() => 0));
  const noteRow = useCallback(
    (level: number, event: LayoutChangeEvent) => {
      const { height } = event.nativeEvent.layout;
      setHeights((held) => held.map((old, row) => (first + row === level ? height : old)));
      onRowLayout(level, event);
    },
    [first, onRowLayout],
  );
  return (
    <>
      <Section title={landName(band)} note={t`Levels ${first}–${last}`} />
      {ranks.map((rank) => (
        <RankRow key={rank.level} rank={rank} onLayout={noteRow} />
      ))}
      <View style={styles.foot}>
        {heights.every(Boolean) && <StoneColumn firstLevel={first} rowHeights={heights} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { pointerEvents: 'none' },
});

import { StyleSheet, View } from 'react-native';

import { Shapes } from '@/components/scene/Layer';
import { STONE_BOX, stoneShapes } from '@/components/stones/stoneLayers';
import { useAppState } from '@/hooks/common/useEngine';
import { sum } from '@/utils/numbers';

export const ROW_STONE = { size: 48, inset: 8 };

interface StoneColumnProps {
  firstLevel: number;
  rowHeights: number[];
}

/** The stones of the rows above it. In one drawing they take a quarter of the native views. */
export function StoneColumn({ firstLevel, rowHeights }: StoneColumnProps) {
  const reached = useAppState(({ game }) => game.level);
  const stones = rowHeights.map((height, row) => ({
    level: firstLevel + row,
    isLocked: firstLevel + row > reached,
    x: STONE_BOX / 2,
    y: ((sum(rowHeights.slice(0, row)) + height / 2) * STONE_BOX) / ROW_STONE.size,
  }));
  const height = sum(rowHeights);
  return (
    <View style={[styles.column, { marginTop: -height }]}>
      <Shapes
        width={ROW_STONE.size}
        height={height}
        viewBox={`0 0 ${STONE_BOX} ${(height * STONE_BOX) / ROW_STONE.size}`}
        shapes={stoneShapes(stones)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', start: ROW_STONE.inset, pointerEvents: 'none' },
});

import { useDeferredValue } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Stone } from '@/components/stones/Stone';
import type { Rank } from '@/config/ranks';
import { useEngine } from '@/hooks/common/useEngine';
import { useTheme } from '@/hooks/common/useTheme';
import { useRankRow } from '@/hooks/levels/useRankRow';
import { RADIUS } from '@/styles/theme';
import { formatXp } from '@/utils/format';

const STONE_SIZE = 48;

interface RankRowProps {
  rank: Rank;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function RankRow({ rank, onLayout }: RankRowProps) {
  const { celebrations } = useEngine();
  const { isCurrent, isReached, detail } = useRankRow(rank);
  const theme = useTheme();
  // The other stones follow the first frame, while the screen is still sliding in.
  const hasStone = useDeferredValue(true, isCurrent);

  const row = {
    testID: `rank-${rank.level}`,
    onLayout,
    style: isCurrent
      ? [styles.row, styles.current, { backgroundColor: theme.mintWash, borderColor: theme.green }]
      : [styles.row, { borderColor: theme.hairline }],
    children: (
      <>
        <View style={styles.stone}>
          {hasStone && <Stone level={rank.level} size={STONE_SIZE} isLocked={!isReached} />}
        </View>
        <View style={styles.words}>
          <View style={styles.line}>
            <AppText variant="strong" style={styles.name}>
              {rank.level} · {rank.rankName}
            </AppText>
            <AppText variant="label" tone="quiet">
              {formatXp(rank.xpRequired)}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="label" tone="quiet" style={styles.name}>
              {detail}
            </AppText>
            {isReached && (
              <View style={styles.replay}>
                <Icon name="play-circle" size={16} tone="success" />
                <AppText variant="label" tone="success">
                  Replay
                </AppText>
              </View>
            )}
          </View>
        </View>
      </>
    ),
  };
  if (!isReached) return <View {...row} accessible />;
  return (
    <Touchable
      {...row}
      accessibilityHint="Replays the celebration"
      onPress={() => celebrations.replay(rank.level)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8, borderBottomWidth: 1 },
  current: { padding: 6, borderWidth: 2, borderBottomWidth: 2, borderRadius: RADIUS.button },
  stone: { width: STONE_SIZE, height: STONE_SIZE },
  words: { flex: 1, gap: 2, paddingRight: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  name: { flexShrink: 1 },
  replay: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { Rank } from '@/config/ranks';
import { useEngine } from '@/hooks/common/useEngine';
import { useTheme } from '@/hooks/common/useTheme';
import { useRankRow } from '@/hooks/levels/useRankRow';
import { RADIUS } from '@/styles/theme';
import { formatXp } from '@/utils/format';

import { ROW_STONE } from './StoneColumn';

interface RankRowProps {
  rank: Rank;
  onLayout: (level: number, event: LayoutChangeEvent) => void;
}

/** It leaves room for its stone, which the band draws. */
export const RankRow = memo(function RankRow({ rank, onLayout }: RankRowProps) {
  const { celebrations } = useEngine();
  const { isCurrent, isReached, detail } = useRankRow(rank);
  const theme = useTheme();

  const row = {
    testID: `rank-${rank.level}`,
    onLayout: (event: LayoutChangeEvent) => onLayout(rank.level, event),
    style: isCurrent
      ? [styles.row, styles.current, { backgroundColor: theme.mintWash, borderColor: theme.green }]
      : [styles.row, { borderColor: theme.hairline }],
    children: (
      <>
        <View style={styles.stone} />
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
                  {t({
                    message: 'Replay',
                    comment: 'A verb: shows a rank’s celebration again. Short.',
                  })}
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
      accessibilityHint={t`Replays the celebration`}
      onPress={() => celebrations.showAgain({ kind: 'level', level: rank.level })}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8, borderBottomWidth: 1 },
  current: { padding: 6, borderWidth: 2, borderBottomWidth: 2, borderRadius: RADIUS.button },
  stone: { width: ROW_STONE.size, height: ROW_STONE.size },
  words: { flex: 1, gap: 2, paddingRight: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
  replay: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

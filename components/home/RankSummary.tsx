import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useNextPrize, useRank } from '@/hooks/home/useHome';
import { GUTTER } from '@/styles/theme';
import { formatCount, formatXp } from '@/utils/format';

import { Counting } from './Counting';
import { XpBar } from './XpBar';

export function RankSummary() {
  const { rank, stars } = useRank();
  const prize = useNextPrize();
  const fit = useSizeForHeight();
  const small = [styles.text, { fontSize: fit(12, 14) }];
  return (
    <View style={{ gap: fit(3, 6), paddingHorizontal: fit(14, GUTTER) }}>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={[styles.text, { fontSize: fit(17, 22) }]}>
          {rank.rankName}
        </AppText>
        <AppText variant="strong" style={small}>
          <Text testID="level">Level {rank.level}</Text>
          {stars > 0 && ` · ${formatCount(stars, 'star')}`}
        </AppText>
      </View>
      <XpBar rank={rank} prize={prize.name} />
      <View style={styles.row}>
        <AppText tone="quiet" style={small} testID="today-xp">
          <Counting figure={({ day }) => day.xpEarned} format={(xp) => `+${formatXp(xp)} today`} />
        </AppText>
        <AppText tone="quiet" style={small} testID="xp-to-go">
          <Counting
            figure={({ totalXp }) => totalXp}
            format={(xp) => `${formatXp(prize.xp - xp)} to ${prize.name}`}
          />
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  text: { flexShrink: 1 },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useRank } from '@/hooks/home/useHome';
import { describeWayOn, formatStars } from '@/hooks/scene/stopWords';
import { useNextStop } from '@/hooks/scene/useScene';
import { GUTTER } from '@/styles/theme';
import { formatXp } from '@/utils/format';

import { Counting } from './Counting';
import { XpBar } from './XpBar';

function describeToday(xpEarned: number) {
  const xp = formatXp(xpEarned);
  return t({ message: `+${xp} today`, comment: 'Under the XP bar on Home. Short.' });
}

export function RankSummary() {
  const { rank, stars } = useRank();
  const { level } = rank;
  const nextStop = useNextStop();
  const fit = useSizeForHeight();
  const small = { fontSize: fit(12, 14) };
  // Room for five digits, or the row could wrap as the figure grows.
  const roomToCount = { minWidth: small.fontSize * 8.2 };
  return (
    <View style={{ gap: fit(3, 6), paddingHorizontal: fit(14, GUTTER) }}>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={[styles.text, { fontSize: fit(17, 22) }]}>
          {rank.rankName}
        </AppText>
        <AppText variant="strong" style={[styles.text, small]}>
          <Text testID="level">{t`Level ${level}`}</Text>
          {stars > 0 && ` · ${formatStars(stars)}`}
        </AppText>
      </View>
      <XpBar rank={rank} />
      <View style={styles.row}>
        <AppText tone="quiet" style={[styles.text, small, roomToCount]} testID="today-xp">
          <Counting figure={({ day }) => day.xpEarned} format={describeToday} />
        </AppText>
        <AppText tone="quiet" style={[styles.text, small]} testID="xp-to-go">
          <Counting
            figure={({ totalXp }) => totalXp}
            format={(xp) => describeWayOn(nextStop, nextStop - xp)}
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
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
});

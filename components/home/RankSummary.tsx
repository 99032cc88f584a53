import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StarCount } from '@/components/stones/StarCount';
import { Stone } from '@/components/stones/Stone';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useRank } from '@/hooks/home/useHome';

import { StreakPill } from './StreakPill';
import { XpProgress } from './XpProgress';

export function RankSummary() {
  const { rank, stars } = useRank();
  const fit = useSizeForHeight();
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <View style={styles.group}>
          <Stone level={rank.level} size={fit(30, 38)} />
          <AppText variant="title" role="heading" style={[styles.name, { fontSize: fit(19, 24) }]}>
            {rank.rankName}
          </AppText>
        </View>
        <StreakPill />
      </View>
      <XpProgress band={rank.band}>
        <View style={styles.group}>
          <AppText variant="label" testID="level">
            Level {rank.level}
          </AppText>
          {stars > 0 && <StarCount stars={stars} />}
        </View>
      </XpProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
});

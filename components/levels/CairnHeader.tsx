import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BandPill } from '@/components/stones/BandPill';
import { BandScene } from '@/components/stones/BandScene';
import { Cairn } from '@/components/stones/Cairn';
import { StarCount } from '@/components/stones/StarCount';
import { TOP_LEVEL } from '@/config/ranks';
import { useAppState } from '@/hooks/useEngine';
import { useRank } from '@/hooks/useHome';
import { useRoominess } from '@/hooks/useRoominess';
import { GUTTER, RADIUS } from '@/styles/theme';
import { formatCount, formatXp } from '@/utils/format';

export function CairnHeader() {
  const { rank, stars } = useRank();
  const totalXp = useAppState(({ standing }) => standing.lifetime.totalXp);
  const fit = useRoominess();
  return (
    <BandScene band={rank.band} style={styles.scene}>
      <View
        accessible
        role="img"
        aria-label={`Your cairn of ${formatCount(rank.level, 'stone')}`}
        style={styles.cairn}
      >
        <Cairn level={rank.level} height={fit(76, 118)} />
      </View>
      <View style={[styles.figures, { paddingBottom: fit(16, 40), minHeight: fit(96, 160) }]}>
        <AppText
          variant="bigFigure"
          maxFontSizeMultiplier={1.3}
          style={[styles.xp, { fontSize: fit(20, 26) }]}
          testID="total-xp"
        >
          {formatXp(totalXp)}
        </AppText>
        <BandPill rank={rank} names="rankName" />
        {rank.level === TOP_LEVEL && <StarCount stars={stars} testID="stars" />}
      </View>
    </BandScene>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginBottom: 4,
    borderRadius: RADIUS.card,
  },
  cairn: { alignSelf: 'flex-end', marginLeft: 6, marginBottom: 6 },
  figures: { flex: 1, alignItems: 'flex-end', gap: 6, paddingTop: 14, paddingRight: 14 },
  xp: { textAlign: 'right', maxWidth: '100%' },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { BandPill } from '@/components/stones/BandPill';
import { BandScene } from '@/components/stones/BandScene';
import { Cairn } from '@/components/stones/Cairn';
import { StarCount } from '@/components/stones/StarCount';
import { cairnWidth } from '@/components/stones/cairnLayout';
import { TOP_LEVEL } from '@/config/ranks';
import { useAppState } from '@/hooks/common/useEngine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useRank } from '@/hooks/home/useHome';
import { describeCairn } from '@/hooks/scene/sceneWords';
import { usePlace, useSeason } from '@/hooks/scene/useScene';
import { GUTTER, RADIUS } from '@/styles/theme';
import { formatXp } from '@/utils/format';

const PADDING = 8;

export function CairnHeader() {
  const { rank, stars } = useRank();
  const totalXp = useAppState(({ game }) => game.lifetime.totalXp);
  const fit = useSizeForHeight();
  const cairnHeight = fit(80, 122);
  const roomBeside = useSafeAreaFrame().width - 2 * (GUTTER + PADDING) - cairnWidth(cairnHeight);
  return (
    <BandScene
      band={rank.band}
      land={usePlace().land}
      season={useSeason()}
      style={[styles.scene, { height: fit(96, 160) }]}
    >
      <View accessible role="img" aria-label={describeCairn(rank.level)} style={styles.cairn}>
        <Cairn level={rank.level} height={cairnHeight} />
      </View>
      <ShrinkToFit width={roomBeside} height={fit(94, 112)}>
        <View style={styles.figures}>
          <AppText variant="bigFigure" style={{ fontSize: fit(21, 26) }} testID="total-xp">
            {formatXp(totalXp)}
          </AppText>
          <BandPill rank={rank} names="rankName" />
          {rank.level === TOP_LEVEL && <StarCount stars={stars} testID="stars" />}
        </View>
      </ShrinkToFit>
    </BandScene>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginBottom: 6,
    paddingHorizontal: PADDING,
    borderRadius: RADIUS.card,
  },
  cairn: { alignSelf: 'flex-end', marginBottom: 4 },
  figures: { alignItems: 'center', gap: 5, padding: 6 },
});

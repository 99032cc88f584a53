import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BandPill } from '@/components/stones/BandPill';
import { rankOf } from '@/game/climb/levels';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { formatCount } from '@/utils/format';

import { CairnScene } from './CairnScene';
import { Points } from './Points';

const POINTS = [
  {
    icon: 'walk',
    fill: 'mint',
    title: 'Counting needs motion access',
    text: 'It lets Cairnstep read the phone’s step sensor. Your phone asks next.',
  },
  {
    icon: 'eye-off',
    fill: 'lemon',
    title: 'Steps, and nothing else',
    text: 'It never sees where you walk, or any step from before now.',
  },
] as const;

export function MotionReason() {
  const fit = useSizeForHeight();
  return (
    <>
      <CairnScene
        band="Meadow"
        level={1}
        cairnHeight={fit(130, 260)}
        style={[styles.scene, { paddingTop: fit(14, 48) }]}
      >
        <View style={styles.words}>
          <BandPill rank={rankOf(1)} names="rankName" />
          <AppText variant="section" centred>
            Here is your first stone.{'\n'}The next is {formatCount(rankOf(2).xpRequired, 'step')}{' '}
            away.
          </AppText>
        </View>
      </CairnScene>
      <Points points={POINTS} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { maxHeight: 460 },
  words: { alignItems: 'center', alignSelf: 'stretch', gap: 12, paddingHorizontal: 12 },
});

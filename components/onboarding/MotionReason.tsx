import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BandPill } from '@/components/stones/BandPill';
import { BandScene } from '@/components/stones/BandScene';
import { Cairn } from '@/components/stones/Cairn';
import { rankOf } from '@/game/levels';
import { useRoominess } from '@/hooks/useRoominess';
import { RADIUS } from '@/styles/theme';
import { formatCount } from '@/utils/format';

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
  const fit = useRoominess();
  return (
    <>
      <BandScene band="Meadow" style={[styles.scene, { paddingTop: fit(14, 48) }]}>
        <View style={styles.words}>
          <BandPill rank={rankOf(1)} names="rankName" />
          <AppText variant="section" centred>
            Here is your first stone.{'\n'}The next is {formatCount(rankOf(2).xpRequired, 'step')}{' '}
            away.
          </AppText>
        </View>
        <View>
          <Cairn level={1} height={fit(130, 260)} />
        </View>
      </BandScene>
      <Points points={POINTS} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    maxHeight: 460,
    paddingBottom: 4,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.card,
  },
  words: { alignItems: 'center', alignSelf: 'stretch', gap: 12, paddingHorizontal: 12 },
});

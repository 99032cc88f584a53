import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BandPill } from '@/components/stones/BandPill';
import { rankOf } from '@/game/climb/levels';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { formatNumber } from '@/utils/format';

import { CairnScene } from './CairnScene';
import { Points } from './Points';

const points = () =>
  [
    {
      icon: 'walk',
      fill: 'mint',
      title: t`Counting needs motion access`,
      text: t`It lets Cairnstep read the phone’s step sensor. Your phone asks next.`,
    },
    {
      icon: 'eye-off',
      fill: 'lemon',
      title: t`Steps, and nothing else`,
      text: t`It never sees where you walk, and keeps no step from before now unless you add it.`,
    },
  ] as const;

export function MotionReason() {
  const fit = useSizeForHeight();
  const steps = rankOf(2).xpRequired;
  const count = formatNumber(steps);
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
            {t`Here is your first stone.`}
            {'\n'}
            {plural(steps, {
              one: `The next is ${count} step away.`,
              other: `The next is ${count} steps away.`,
            })}
          </AppText>
        </View>
      </CairnScene>
      <Points points={points()} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { maxHeight: 460 },
  words: { alignItems: 'center', alignSelf: 'stretch', gap: 12, paddingHorizontal: 12 },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { TOP_LEVEL } from '@/config/ranks';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { CairnScene } from './CairnScene';
import { Points, type Point } from './Points';

const points = (): Point[] => [
  {
    icon: 'footsteps',
    fill: 'mint',
    title: t`Every step, counted once`,
    text: t`Just keep your phone with you.`,
  },
  {
    icon: 'diamond',
    fill: 'lemon',
    title: t`Thirty ranks to climb`,
    text: t`Each adds a stone to your cairn.`,
  },
  { icon: 'lock-closed', fill: 'pink', title: t`Yours alone`, text: t`No account and no network.` },
];

export function Welcome() {
  const fit = useSizeForHeight();
  return (
    <>
      <CairnScene
        band="River"
        level={TOP_LEVEL}
        cairnHeight={fit(140, 250)}
        style={[styles.scene, { paddingTop: fit(10, 32) }]}
      >
        <View style={styles.words}>
          <ShrinkToFit width={250} height={fit(56, 84)}>
            <AppText variant="display" role="heading" style={{ fontSize: fit(54, 80) }}>
              Cairnstep
            </AppText>
          </ShrinkToFit>
          <AppText variant="strong" centred>{t`A step counter with a summit`}</AppText>
        </View>
      </CairnScene>
      <Points points={points()} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { gap: 8, marginTop: 8 },
  words: { alignItems: 'center', alignSelf: 'stretch', paddingHorizontal: 12 },
});

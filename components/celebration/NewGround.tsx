import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Deferred } from '@/components/common/Deferred';
import { Reveal } from '@/components/common/Reveal';
import { SceneBox } from '@/components/scene/SceneBox';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { KIT_NAMES } from '@/config/ranks';
import type { Show } from '@/hooks/celebration/useCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { LANDS } from '@/styles/scene/lands';

import { Journey } from './Journey';

/** The rank's scene, over the name of what is new in it. */
export function NewGround({ celebration, staging, buildUpMs }: Show) {
  const { rank, scale } = celebration;
  const fit = useSizeForHeight();
  const layout = sceneLayout(useSafeAreaFrame().width, fit(124, 228));
  const backgroundColor = LANDS[rank.band].ground[useTheme().scheme];
  const kit = scale === 'band' ? ` and ${KIT_NAMES[rank.band]}` : '';
  return (
    <>
      <SceneBox layout={layout}>
        <Deferred>
          <Journey
            celebration={celebration}
            staging={staging}
            buildUpMs={buildUpMs}
            layout={layout}
          />
        </Deferred>
      </SceneBox>
      <View style={[styles.ground, { backgroundColor }]}>
        <Reveal
          isShown={staging.hasArrived}
          duration={staging.isInstant ? 0 : 1500}
          wait={0.8}
          offset={0}
        >
          <AppText centred style={{ fontSize: fit(13, 15) }} testID="celebration-landmark">
            New: {rank.landmark}
            {kit}
          </AppText>
        </Reveal>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ground: { marginTop: -1, paddingHorizontal: 12, paddingTop: 2, paddingBottom: 1 },
});

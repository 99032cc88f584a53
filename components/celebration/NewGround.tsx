import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Deferred } from '@/components/common/Deferred';
import { Reveal } from '@/components/common/Reveal';
import { SceneBox } from '@/components/scene/SceneBox';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { useGroundAt } from '@/hooks/celebration/useGroundAt';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';

import { Journey, type JourneyProps } from './Journey';

interface NewGroundProps extends Omit<JourneyProps, 'layout'> {
  whatIsNew: string;
  /** Of the scene, on the smallest phones and on tall ones. */
  heights?: [number, number];
}

/** The walk to a new place, over the name of what is new there. */
export function NewGround({ whatIsNew, heights = [124, 228], ...journey }: NewGroundProps) {
  const { to, staging } = journey;
  const fit = useSizeForHeight();
  const layout = sceneLayout(useSafeAreaFrame().width, fit(...heights));
  const backgroundColor = useGroundAt(to)[useTheme().scheme];
  return (
    <>
      <SceneBox layout={layout}>
        <Deferred>
          <Journey {...journey} layout={layout} />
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
            {whatIsNew}
          </AppText>
        </Reveal>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ground: { marginTop: -1, paddingHorizontal: 12, paddingTop: 2, paddingBottom: 1 },
});

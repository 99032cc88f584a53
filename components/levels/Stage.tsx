import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { LANDMARK_NUMBERS } from '@/config/lands';
import { landOfStage, nextWaymarkAt } from '@/game/trail/places';
import { useAppState } from '@/hooks/common/useEngine';
import { describeWayTo } from '@/hooks/levels/estimates';
import { landName, landmarkName } from '@/hooks/scene/sceneWords';
import {
  useGroundColour,
  useNextStop,
  useTrailPosition,
  useWaymarksReached,
} from '@/hooks/scene/useScene';

import { StagePicture } from './StagePicture';

function WayToNextStop() {
  const stop = useNextStop();
  return useAppState((state) => describeWayTo(stop, state));
}

/** Past the top level: the land that leads to the next star, and its five waymarks. */
export function Stage() {
  const { place, stars } = useTrailPosition();
  const next = nextWaymarkAt(useNextStop() - 1);
  const [reached, total] = [useWaymarksReached(), LANDMARK_NUMBERS.length];
  const newest = landmarkName(place);
  const name = next ? landmarkName(next.place) : landName(landOfStage(stars + 1));
  return (
    <Section title={landName(place.land)} note={t`Waymark ${reached} of ${total}: ${newest}`}>
      <Card style={[styles.card, { backgroundColor: useGroundColour() }]} testID="stage">
        <StagePicture stars={stars} reached={reached} />
        <View style={styles.words}>
          <AppText variant="strong" style={styles.text}>
            {next ? t`Next: ${name}` : t`Next land: ${name}`}
          </AppText>
          <AppText variant="label" tone="quiet" style={styles.text}>
            <WayToNextStop />
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 4, padding: 0, gap: 0, overflow: 'hidden' },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 10,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});

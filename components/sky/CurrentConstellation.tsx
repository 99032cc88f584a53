import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Headline } from '@/components/celebration/Headline';
import { AppText } from '@/components/common/AppText';
import type { Constellation } from '@/game/sky/constellations';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { describeStars } from '@/hooks/sky/skyWords';
import { useStarDates } from '@/hooks/sky/useAtlas';
import { STARLIGHT } from '@/styles/nightSky';
import { GUTTER } from '@/styles/theme';

import { StarChart } from './StarChart';
import { StarLabels } from './StarLabels';
import { placeChart } from './chartLayout';
import { LABEL_MARGIN } from './labelLayout';

interface CurrentConstellationProps {
  constellation: Constellation;
  lit: number;
}

export function CurrentConstellation({ constellation, lit }: CurrentConstellationProps) {
  const { name, depicts, size } = constellation;
  const dates = useStarDates(constellation, lit);
  const box = {
    width: useSafeAreaFrame().width - 2 * GUTTER,
    height: useSizeForHeight()(190, 240),
  };
  const chart = placeChart(constellation, box, LABEL_MARGIN);
  return (
    <>
      <View style={styles.heading}>
        <Headline size={36} width={box.width - 32} centred={false} style={styles.name}>
          {name}
        </Headline>
        <AppText variant="label" tone="quiet">
          {t({ message: `${depicts} · ${lit} of ${size} lit`, comment: 'Lyre · 2 of 6 stars.' })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={describeStars(constellation, dates)}>
        <StarChart chart={chart} lit={lit} on="dark" />
        <StarLabels chart={chart} dates={dates} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16 },
  name: { color: STARLIGHT },
});

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Constellation } from '@/game/sky/constellations';
import { useWayToFinish } from '@/hooks/sky/useAtlas';
import { RADIUS } from '@/styles/theme';

import { ConstellationFigure } from './ConstellationFigure';
import { NightCard } from './NightCard';

interface NextConstellationProps {
  constellation: Constellation;
}

export function NextConstellation({ constellation }: NextConstellationProps) {
  const { name } = constellation;
  const way = useWayToFinish(constellation);
  return (
    <View accessible style={styles.row} testID="next-constellation">
      <NightCard style={styles.sketch}>
        <ConstellationFigure
          constellation={constellation}
          lit={0}
          width={52}
          height={52}
          on="dark"
        />
      </NightCard>
      <View style={styles.words}>
        <AppText variant="strong">{t`Up next: ${name}`}</AppText>
        <AppText variant="label" tone="quiet">
          {way}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sketch: { padding: 4, borderRadius: RADIUS.button },
  words: { flex: 1, gap: 2 },
});

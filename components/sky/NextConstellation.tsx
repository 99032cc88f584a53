import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Constellation } from '@/game/sky/constellations';
import { useWaitToFinish } from '@/hooks/sky/useAtlas';
import { RADIUS } from '@/styles/theme';

import { ConstellationFigure } from './ConstellationFigure';
import { NightCard } from './NightCard';

interface NextConstellationProps {
  constellation: Constellation;
}

export function NextConstellation({ constellation }: NextConstellationProps) {
  const { name, size } = constellation;
  const wait = useWaitToFinish(constellation);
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
        <AppText variant="strong">Up next: {name}</AppText>
        <AppText variant="label" tone="quiet">
          {size} to light{wait && ` · yours in ${wait}`}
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

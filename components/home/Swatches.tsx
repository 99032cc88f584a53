import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import type { Swatch } from '@/styles/scene/figure';
import { RADIUS } from '@/styles/theme';

interface SwatchesProps {
  label: string;
  swatches: Swatch[];
  chosen: number;
  onChoose: (place: number) => void;
}

export function Swatches({ label, swatches, chosen, onChoose }: SwatchesProps) {
  const { ink, page } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {swatches.map(({ name, colour }, place) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(name)}
            aria-checked={place === chosen}
            onPress={() => onChoose(place)}
            style={[styles.swatch, { borderColor: place === chosen ? ink : page }]}
          >
            <View style={[styles.colour, { backgroundColor: colour }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: { width: 52, height: 52, padding: 3, borderWidth: 3, borderRadius: RADIUS.round },
  colour: { flex: 1, borderRadius: RADIUS.round },
});

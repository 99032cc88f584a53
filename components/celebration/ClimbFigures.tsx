import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import type { WholeClimb } from '@/game/climb/celebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { NIGHT } from '@/styles/skies';
import type { Units } from '@/types/walker';
import { formatDistance, formatNumber } from '@/utils/format';

interface ClimbFiguresProps {
  climb: WholeClimb;
  units: Units;
  /** How far the figures have counted up, from 0 to 1. */
  part: number;
}

export function ClimbFigures({ climb, units, part }: ClimbFiguresProps) {
  const { days } = climb;
  const fit = useSizeForHeight();
  const sizes = { value: fit(17, 21), label: fit(12, 14) };
  const counted = (value: number) => formatNumber(Math.ceil(value * part));
  return (
    <View style={styles.ground}>
      <FigureRow minWidth="16%">
        <Figure
          label={plural(days, { one: 'Day', other: 'Days' })}
          value={counted(days)}
          sizes={sizes}
          testID="climb-days"
        />
        <Figure label={t`Steps`} value={counted(climb.steps)} sizes={sizes} testID="climb-steps" />
        <Figure
          label={t`Distance`}
          value={formatDistance(climb.distanceCm * part, units)}
          sizes={sizes}
          testID="climb-distance"
        />
        <Figure
          label={t`Best day`}
          value={counted(climb.bestDaySteps)}
          sizes={sizes}
          testID="climb-best-day"
        />
      </FigureRow>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    marginTop: -1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: NIGHT.ground,
  },
});

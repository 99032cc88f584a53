import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import { formatNumber, formatSteps, labelled } from '@/utils/format';
import { formatMonth, formatShortMonth } from '@/utils/formatCalendar';

interface MonthTileProps {
  first: DateKey;
  /** Null for a month before the walker's first, or still to come. */
  steps: number | null;
  isShown: boolean;
  onPress: () => void;
}

export function MonthTile({ first, steps, isShown, onPress }: MonthTileProps) {
  const backgroundColor = useTheme()[isShown ? 'lemon' : 'card'];
  const tone = steps === null ? 'quiet' : 'ink';
  return (
    <Touchable
      aria-label={labelled(formatMonth(first), formatSteps(steps ?? 0))}
      disabled={steps === null}
      onPress={onPress}
      style={[styles.tile, steps !== null && { backgroundColor }]}
    >
      <AppText variant="strong" tone={isShown ? 'onFill' : tone}>
        {formatShortMonth(first)}
      </AppText>
      <AppText variant="label" tone={isShown ? 'onFill' : 'quiet'}>
        {steps === null ? '–' : formatNumber(steps)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
  },
});

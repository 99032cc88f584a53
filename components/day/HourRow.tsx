import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { ShownHour } from '@/game/stats/shownHours';
import { useTheme } from '@/hooks/common/useTheme';
import { formatList, formatNumber, formatSteps, labelled } from '@/utils/format';
import { formatHour } from '@/utils/formatTime';

interface HourRowProps extends ShownHour {
  onOpen: (hour: number) => void;
}

export const HourRow = memo(function HourRow({
  hour,
  steps,
  counted,
  takenOff,
  isWaiting,
  onOpen,
}: HourRowProps) {
  const { hairline } = useTheme();
  const time = formatHour(hour);
  const count = formatNumber(isWaiting ? takenOff : counted);
  const note =
    takenOff > 0 &&
    (isWaiting
      ? t({ message: `−${count} waiting`, comment: 'Steps that will come off at midnight. Short.' })
      : t({
          message: `was ${count}`,
          comment: 'An hour’s steps before the walker corrected them. Short.',
        }));
  return (
    <Touchable
      aria-label={labelled(time, formatList([formatSteps(steps), note]))}
      accessibilityHint={t`Corrects this hour`}
      onPress={() => onOpen(hour)}
      style={[styles.row, { borderColor: hairline }]}
      testID={`hour-${hour}`}
    >
      <View style={styles.words}>
        <AppText style={styles.time}>{time}</AppText>
        <AppText variant="strong">{formatNumber(steps)}</AppText>
        {note && (
          <AppText variant="label" tone="quiet" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  time: { flexGrow: 1 },
  note: { width: '100%', textAlign: 'right' },
});

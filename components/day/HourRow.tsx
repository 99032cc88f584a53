import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { ShownHour } from '@/game/stats/shownHours';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import { formatList, formatNumber, formatSteps, labelled } from '@/utils/format';
import { formatHour } from '@/utils/formatTime';

interface HourRowProps extends ShownHour {
  /** The steps that fill the bar. */
  most: number;
  onOpen: (hour: number) => void;
}

export const HourRow = memo(function HourRow({
  hour,
  steps,
  counted,
  takenOff,
  isWaiting,
  most,
  onOpen,
}: HourRowProps) {
  const theme = useTheme();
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
      style={styles.row}
      testID={`hour-${hour}`}
    >
      <View style={styles.words}>
        <AppText variant="label" tone="quiet">
          {time}
        </AppText>
        <AppText variant={steps > 0 ? 'strong' : 'body'} tone={steps > 0 ? 'ink' : 'quiet'}>
          {formatNumber(steps)}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: theme.track }]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * steps) / most}%`, backgroundColor: theme[note ? 'gold' : 'green'] },
          ]}
        />
      </View>
      {note && (
        <AppText variant="caption" tone="quiet" style={styles.note}>
          {note}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, minHeight: 50 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  bar: { height: 6, borderRadius: RADIUS.round },
  note: { alignSelf: 'flex-end' },
});

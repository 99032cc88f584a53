import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { PeriodTotal } from '@/game/stats/shownDays';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import { formatList, formatNumber, joinSentences, labelled } from '@/utils/format';
import { formatMonth, formatShortMonth } from '@/utils/formatCalendar';

import { describeEarlierSteps, describeTotal, describeUnreadDays } from './totalWords';

const describeMonth = (total: PeriodTotal) =>
  formatList([
    describeTotal(total),
    joinSentences([describeUnreadDays(total.unreadDays), describeEarlierSteps(total)]),
  ]);

interface MonthTileProps {
  first: DateKey;
  /** Null for a month before the walker's first, or still to come. */
  total: PeriodTotal | null;
  isShown: boolean;
  onPress: () => void;
}

export function MonthTile({ first, total, isShown, onPress }: MonthTileProps) {
  const backgroundColor = useTheme()[isShown ? 'lemon' : 'card'];
  const tone = isShown ? 'onFill' : 'ink';
  return (
    <Touchable
      aria-label={labelled(formatMonth(first), total ? describeMonth(total) : t`nothing recorded`)}
      disabled={!total}
      onPress={onPress}
      style={[styles.tile, total && { backgroundColor }]}
    >
      <View style={styles.name}>
        <AppText variant="strong" tone={total ? tone : 'quiet'}>
          {formatShortMonth(first)}
        </AppText>
        {!!total?.earlierSteps && <Icon name="book" size={12} tone={tone} />}
        {!!total?.unreadDays && <Icon name="help-circle" size={12} tone={tone} />}
      </View>
      <AppText variant="label" tone={isShown ? 'onFill' : 'quiet'}>
        {total ? describeTotal(total, formatNumber) : '–'}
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
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

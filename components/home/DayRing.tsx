import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { RingOutcome } from '@/game/days/ringOutcome';
import { useTheme } from '@/hooks/common/useTheme';
import { useDayOutcome } from '@/hooks/home/useLastSevenDays';
import { RADIUS } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import {
  formatDay,
  formatList,
  formatPercent,
  formatSteps,
  formatWeekdayInitial,
  labelled,
} from '@/utils/format';

import { DAY_RING, DayArc } from './DayArc';

interface Look {
  words: MessageDescriptor;
  fill?: 'mint' | 'lemon' | 'pink';
  icon?: IconName;
}

const LOOKS: Record<RingOutcome, Look> = {
  met: { words: msg`goal met`, fill: 'mint' },
  saved: { words: msg`streak saved`, fill: 'lemon', icon: 'flame' },
  excused: { words: msg`excused`, fill: 'lemon', icon: 'shield-checkmark' },
  earlier: { words: msg`earlier history`, fill: 'pink', icon: 'book' },
  unread: { words: msg`not read`, icon: 'help-circle' },
  open: { words: msg`under way` },
  short: { words: msg`short of the goal` },
  blank: { words: msg`nothing counted` },
};

function describeOutcome(outcome: string, finalPercent: number | null) {
  if (finalPercent === null) return outcome;
  const percent = formatPercent(finalPercent);
  return t({
    message: `${outcome}, at ${percent}`,
    comment: 'Spoken: "short of the goal, at 65%".',
  });
}

interface DayRingProps {
  date: DateKey;
}

export const DayRing = memo(function DayRing({ date }: DayRingProps) {
  const { navigate } = useNavigation();
  const { outcome, finalPercent, earlierSteps, isToday } = useDayOutcome(date);
  const theme = useTheme();
  const { words, fill, icon } = LOOKS[outcome];
  const disc = fill
    ? { backgroundColor: theme[fill] }
    : { borderWidth: DAY_RING.strokeWidth, borderColor: theme.track };
  const hasArc = isToday ? outcome !== 'met' : finalPercent !== null;
  const spoken = formatList([
    outcome === 'earlier' && formatSteps(earlierSteps),
    describeOutcome(t(words), finalPercent),
  ]);
  return (
    <Touchable
      aria-label={labelled(formatDay(date), spoken)}
      accessibilityHint={t`Opens the day`}
      onPress={() => navigate('Day', { date })}
      style={styles.day}
      testID={`ring-${date}`}
    >
      <View style={[styles.round, styles.disc, disc]} />
      {hasArc && <DayArc finalPercent={finalPercent} />}
      <AppText
        variant="caption"
        tone={fill ? 'onFill' : 'ink'}
        maxFontSizeMultiplier={1.6}
        style={styles.initial}
      >
        {formatWeekdayInitial(date)}
      </AppText>
      {isToday && <View style={[styles.round, styles.dot, { backgroundColor: theme.ink }]} />}
      {icon && (
        <View style={[styles.round, styles.mark, { backgroundColor: theme.raised }]}>
          <Icon name={icon} size={12} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center' },
  round: { position: 'absolute', borderRadius: RADIUS.round },
  disc: { width: DAY_RING.size, height: DAY_RING.size },
  dot: { bottom: 2, width: 3, height: 3 },
  mark: { top: 2, end: 0, padding: 1.5 },
  initial: { fontSize: 13, fontWeight: '700' },
});

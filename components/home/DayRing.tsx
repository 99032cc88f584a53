import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { RingOutcome } from '@/game/days/ringOutcome';
import { useTheme } from '@/hooks/common/useTheme';
import { useDayOutcome, useDayPercent } from '@/hooks/home/useLastSevenDays';
import { RADIUS, TOUCH } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import { formatDay, formatPercent, formatWeekdayInitial } from '@/utils/format';

import { arcOf, arcShapeOf } from './ringShape';

const RING = { r: 13.5, strokeWidth: 3 };
const ARC = arcShapeOf(RING);

const LOOKS: Record<RingOutcome, { words: string; fill?: 'mint' | 'lemon'; icon?: IconName }> = {
  met: { words: 'goal met', fill: 'mint' },
  saved: { words: 'streak saved', fill: 'lemon', icon: 'flame' },
  excused: { words: 'excused', fill: 'lemon', icon: 'shield-checkmark' },
  unread: { words: 'not read', icon: 'help-circle' },
  open: { words: 'under way' },
  short: { words: 'short of the goal' },
  blank: { words: 'nothing counted' },
};

interface DayRingProps {
  date: DateKey;
}

function DayArc({ date }: DayRingProps) {
  return <Circle {...ARC} {...arcOf(useDayPercent(date) / 100, RING)} stroke={useTheme().green} />;
}

export const DayRing = memo(function DayRing({ date }: DayRingProps) {
  const { navigate } = useNavigation();
  const { outcome, finalPercent, isToday } = useDayOutcome(date);
  const theme = useTheme();
  const { words, fill, icon } = LOOKS[outcome];
  const reached = finalPercent === null ? '' : `, at ${formatPercent(finalPercent)}`;
  return (
    <Touchable
      aria-label={`${formatDay(date)}: ${words}${reached}`}
      accessibilityHint="Opens the day"
      onPress={() => navigate('Day', { date })}
      style={styles.day}
      testID={`ring-${date}`}
    >
      <Svg width={TOUCH} height={TOUCH} viewBox="-22 -22 44 44" style={styles.ring} aria-hidden>
        {fill ? (
          <Circle r={15} fill={theme[fill]} />
        ) : (
          <Circle {...RING} fill="none" stroke={theme.track} />
        )}
        {outcome !== 'met' && <DayArc date={date} />}
        {isToday && <Circle cy={18.4} r={1.5} fill={theme.ink} />}
      </Svg>
      <AppText
        variant="caption"
        tone={fill ? 'onFill' : 'ink'}
        maxFontSizeMultiplier={1.6}
        style={styles.initial}
      >
        {formatWeekdayInitial(date)}
      </AppText>
      {icon && (
        <View style={[styles.mark, { backgroundColor: theme.raised }]}>
          <Icon name={icon} size={12} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  mark: { position: 'absolute', top: 2, end: 0, padding: 1.5, borderRadius: RADIUS.round },
  initial: { fontSize: 13, fontWeight: '700' },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import { useDayOutcome, useDayPercent } from '@/hooks/home/useHome';
import { TOUCH } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import { formatDay, formatPercent, formatWeekdayInitial } from '@/utils/format';

import { arcOf, arcShapeOf } from './ringShape';

const RING = { r: 13.5, strokeWidth: 3 };
const ARC = arcShapeOf(RING);

interface DayRingProps {
  date: DateKey;
}

function DayArc({ date }: DayRingProps) {
  return <Circle {...ARC} {...arcOf(useDayPercent(date) / 100, RING)} stroke={useTheme().green} />;
}

export const DayRing = memo(function DayRing({ date }: DayRingProps) {
  const { navigate } = useNavigation();
  const { goalMet, finalPercent, wasSaved } = useDayOutcome(date);
  const theme = useTheme();
  const isToday = finalPercent === null;
  const shortOfGoal = isToday ? 'under way' : `${formatPercent(finalPercent)} of the goal`;
  const outcome = goalMet ? 'goal met' : shortOfGoal;
  const isFilled = goalMet || wasSaved;
  return (
    <Touchable
      aria-label={`${formatDay(date)}: ${outcome}${wasSaved ? ', streak saved' : ''}`}
      accessibilityHint="Opens the day"
      onPress={() => navigate('Day', { date })}
      style={styles.day}
      testID={`ring-${date}`}
    >
      <Svg width={TOUCH} height={TOUCH} viewBox="-22 -22 44 44" style={styles.ring} aria-hidden>
        {isFilled ? (
          <Circle r={15} fill={goalMet ? theme.mint : theme.lemon} />
        ) : (
          <Circle {...RING} fill="none" stroke={theme.track} />
        )}
        {!goalMet && <DayArc date={date} />}
        {isToday && <Circle cy={18.4} r={1.5} fill={theme.ink} />}
      </Svg>
      <AppText
        variant="caption"
        tone={isFilled ? 'onFill' : 'ink'}
        maxFontSizeMultiplier={1.6}
        style={styles.initial}
      >
        {formatWeekdayInitial(date)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  initial: { fontSize: 13, fontWeight: '700' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Touchable } from '@/components/common/Touchable';
import type { ShownDay } from '@/game/stats/shownDays';
import { useTheme } from '@/hooks/common/useTheme';
import { formatDay, formatNumber, formatWeekday, labelled } from '@/utils/format';

import { OUTCOMES, describeDay, figureOf } from './outcomes';

const HEIGHT = 140;

interface WeekBarProps {
  day: ShownDay;
  /** The steps that fill the chart's height. */
  most: number;
  textWidth: number;
}

export function WeekBar({ day, most, textWidth }: WeekBarProps) {
  const { navigate } = useNavigation();
  const theme = useTheme();
  const { date, steps, goal, outcome } = day;
  const heightOf = (count: number) => Math.max(3, (count / most) * (HEIGHT - 2));
  const goalY = HEIGHT - heightOf(goal ?? 0);

  return (
    <Touchable
      aria-label={labelled(formatDay(date), describeDay(day))}
      disabled={outcome === 'blank'}
      onPress={() => navigate('Day', { date })}
      style={styles.column}
    >
      <Svg width="100%" height={HEIGHT} aria-hidden>
        {outcome !== 'blank' && (
          <Rect
            x="18%"
            width="64%"
            y={HEIGHT - heightOf(steps)}
            height={heightOf(steps)}
            rx={Math.min(6, heightOf(steps) / 2)}
            fill={theme[OUTCOMES[outcome].bar]}
            opacity={steps > 0 ? 1 : 0.3}
          />
        )}
        {goal !== null && (
          <Line
            x1={0}
            x2="100%"
            y1={goalY}
            y2={goalY}
            stroke={theme.ink}
            strokeWidth={1.5}
            strokeDasharray={[5, 5]}
          />
        )}
      </Svg>
      <ShrinkToFit width={textWidth} height={40}>
        <AppText variant="caption" style={styles.figure}>
          {figureOf(day, formatNumber)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {formatWeekday(date)}
        </AppText>
      </ShrinkToFit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  figure: { fontWeight: '700' },
});

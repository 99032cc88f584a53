import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import type { ChartDay } from '@/game/stats/stats';
import { useTheme } from '@/hooks/common/useTheme';
import { formatCount, formatDay, formatNumber, formatWeekday } from '@/utils/format';

const HEIGHT = 140;

interface WeekChartProps {
  days: readonly ChartDay[];
}

export function WeekChart({ days }: WeekChartProps) {
  const theme = useTheme();
  const [width, setWidth] = useState(280);
  const most = Math.max(1, ...days.map((day) => Math.max(day.steps, day.goal ?? 0)));
  const heightOf = (steps: number) => Math.max(3, (steps / most) * (HEIGHT - 2));

  return (
    <View
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {days.map(({ date, steps, goal, result }) => {
        const goalY = HEIGHT - heightOf(goal ?? 0);
        const label = `${formatDay(date)}: ${formatCount(steps, 'step')}${goal ? `, goal ${formatNumber(goal)}` : ''}`;
        return (
          <View key={date} accessible role="img" aria-label={label} style={styles.column}>
            <Svg width="100%" height={HEIGHT} aria-hidden>
              <Rect
                x="18%"
                width="64%"
                y={HEIGHT - heightOf(steps)}
                height={heightOf(steps)}
                rx={Math.min(6, heightOf(steps) / 2)}
                fill={result === 'met' ? theme.green : theme.outline}
                opacity={steps > 0 ? 1 : 0.3}
              />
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
            <ShrinkToFit width={width / days.length - 3} height={40}>
              <AppText variant="caption" style={styles.figure}>
                {formatNumber(steps)}
              </AppText>
              <AppText variant="caption" tone="quiet">
                {formatWeekday(date)}
              </AppText>
            </ShrinkToFit>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  figure: { fontWeight: '700' },
});

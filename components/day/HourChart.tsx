import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import type { ShownHour } from '@/game/stats/shownHours';
import { useTheme } from '@/hooks/common/useTheme';
import { formatHour } from '@/utils/formatTime';

const HEIGHT = 100;
const NAMED_HOURS = [0, 6, 12, 18];
/** A few steps to the kitchen should not draw a full bar. */
const LEAST_FULL_BAR = 1000;

const widthOf = (hours: number) => `${(100 * hours) / 24}%`;

function fillOf({ steps, takenOff }: ShownHour) {
  if (takenOff > 0) return 'gold';
  return steps > 0 ? 'green' : 'track';
}

interface HourChartProps {
  hours: readonly ShownHour[];
}

export function HourChart({ hours }: HourChartProps) {
  const theme = useTheme();
  const most = Math.max(LEAST_FULL_BAR, ...hours.map(({ steps }) => steps));
  return (
    <View
      accessible
      role="img"
      aria-label={t`Chart of the steps in each hour`}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT} aria-hidden>
        {hours.map((shown) => {
          const height = Math.max(3, (HEIGHT * shown.steps) / most);
          return (
            <Rect
              key={shown.hour}
              x={widthOf(shown.hour + 0.1)}
              width={widthOf(0.8)}
              y={HEIGHT - height}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={theme[fillOf(shown)]}
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {NAMED_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="caption"
            tone="quiet"
            maxFontSizeMultiplier={1.2}
            style={styles.time}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4, paddingVertical: 10 },
  axis: { flexDirection: 'row' },
  time: { flex: 1 },
});

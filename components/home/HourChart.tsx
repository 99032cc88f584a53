import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useStepsByHour } from '@/hooks/home/useHome';

import { HourBar } from './HourBar';

/** A few steps to the kitchen should not draw a full bar. */
const LEAST_FULL_BAR = 1000;

export function HourChart() {
  const hours = useStepsByHour();
  const height = useSizeForHeight()(30, 52);
  const most = Math.max(LEAST_FULL_BAR, ...hours);
  return (
    <View role="group" aria-label="Today by hour" style={styles.chart}>
      <View style={[styles.bars, { height }]}>
        {hours.map((steps, hour) => (
          <HourBar
            key={hour}
            hour={hour}
            steps={steps}
            height={Math.round((steps / most) * height)}
          />
        ))}
      </View>
      {AXIS}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});

const AXIS = (
  <View style={styles.axis} aria-hidden>
    {['00', '06', '12', '18', '24'].map((hour) => (
      <AppText key={hour} variant="caption" tone="quiet">
        {hour}
      </AppText>
    ))}
  </View>
);

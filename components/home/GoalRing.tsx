import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Burst } from '@/components/lottie/Burst';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useGoalProgress } from '@/hooks/home/useHome';
import { formatCount, formatNumber, formatPercent } from '@/utils/format';

import { CountingText } from './CountingText';
import { RingArc } from './RingArc';

export function GoalRing() {
  const { steps, goal, percent, laps, goalMet, isCheering } = useGoalProgress();
  const fit = useSizeForHeight();
  const size = fit(176, 256);
  const goalText = formatCount(goal, 'step');

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Today’s steps"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, percent)}
      aria-valuetext={`${formatNumber(steps)} of ${goalText}, ${formatPercent(percent)}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <RingArc laps={laps} size={size} />
      <ShrinkToFit width={size * 0.7} height={size * 0.58}>
        <CountingText
          value={steps}
          format={formatNumber}
          variant="hero"
          maxFontSizeMultiplier={1}
          style={{ fontSize: fit(44, 64) }}
          testID="today-steps"
        />
        <AppText tone="quiet">
          /{' '}
          <AppText tone="quiet" testID="today-goal">
            {goalText}
          </AppText>
        </AppText>
        <AppText variant="strong" style={styles.percent}>
          <CountingText
            value={percent}
            format={formatPercent}
            variant="strong"
            testID="today-percent"
          />
          {goalMet && ' · Goal met'}
        </AppText>
      </ShrinkToFit>
      {isCheering && <Burst kind="level" size={size * 1.4} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  percent: { marginVertical: 4 },
});

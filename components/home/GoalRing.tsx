import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Burst } from '@/components/lottie/Burst';
import { BoostTimer } from '@/components/rewards/BoostTimer';
import { useSpill } from '@/hooks/common/useMeasure';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { describeToGo } from '@/hooks/home/todayWords';
import { useGoal, useGoalMetWords, useIsCheering } from '@/hooks/home/useHome';
import { percentOfGoal, type LiveFigure } from '@/hooks/home/useLiveFigure';
import { formatNumber, formatPercent, formatSteps } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { Counting } from './Counting';
import { RingArc } from './RingArc';
import { Sky } from './Sky';
import { TodayButton } from './TodayButton';

const steps: LiveFigure = ({ day }) => day.steps;

/** Two lines of text take this many times their font size, with a little to spare. */
const CAPTION_LINES = 3.2;

function ToGo() {
  const goal = useGoal();
  return (
    useGoalMetWords() ?? <Counting figure={steps} format={(count) => describeToGo(goal - count)} />
  );
}

export function GoalRing() {
  const goal = useGoal();
  const isCheering = useIsCheering();
  const fit = useSizeForHeight();
  const { width } = useSafeAreaFrame();
  const [size, fontSize] = [fit(clamp(width * 0.47, 164, 180), 240), fit(13, 16)];
  const room = { width: size * 0.67, height: fontSize * CAPTION_LINES };
  const [caption, onCaptionLayout, captionRef] = useSpill(room);
  // Large text would have to shrink to stay in the ring, so it stands below instead.
  const isBelow = caption !== null && caption.height > room.height;
  const scale = Math.min(1, room.width / (caption?.width ?? 1));
  const inRing = [styles.inRing, { top: size * 0.56, transform: [{ scale }] }];
  const besideRing = [styles.besideRing, { start: fit(6, 12), maxWidth: (width - size) / 2 + 6 }];

  return (
    <View>
      <TodayButton>
        <Sky ringSize={size} />
        <View style={[styles.ring, { width: size, height: size }]}>
          <RingArc size={size} />
          <View style={!isBelow && { marginBottom: size * 0.17 }}>
            <ShrinkToFit width={size * 0.68} height={size * 0.32}>
              <AppText variant="hero" style={{ fontSize: fit(40, 60) }} testID="today-steps">
                <Counting figure={steps} format={formatNumber} />
              </AppText>
            </ShrinkToFit>
          </View>
          {isCheering && <Burst kind="level" size={size * 1.3} />}
        </View>
        <View ref={captionRef} onLayout={onCaptionLayout} style={!isBelow && inRing}>
          <AppText tone={isBelow ? 'ink' : 'quiet'} centred style={{ fontSize }}>
            / <Text testID="today-goal">{formatSteps(goal)}</Text> ·{' '}
            <Text testID="today-percent">
              <Counting figure={percentOfGoal} format={formatPercent} />
            </Text>
          </AppText>
          <AppText variant="strong" centred style={{ fontSize }} testID="today-to-go">
            <ToGo />
          </AppText>
        </View>
      </TodayButton>
      <BoostTimer style={isBelow ? styles.belowRing : besideRing} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  inRing: { position: 'absolute', gap: 2 },
  besideRing: { position: 'absolute', bottom: 0 },
  belowRing: { alignSelf: 'center', marginTop: 4 },
});

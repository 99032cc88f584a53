import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Deferred } from '@/components/common/Deferred';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { Touchable } from '@/components/common/Touchable';
import { Burst } from '@/components/lottie/Burst';
import { percentOf } from '@/game/days/day';
import { useMeasure } from '@/hooks/common/useMeasure';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useGoal, useTodayInWords } from '@/hooks/home/useHome';
import type { LiveFigure } from '@/hooks/home/useLiveFigure';
import { formatCount, formatNumber, formatPercent } from '@/utils/format';

import { Counting } from './Counting';
import { RingArc } from './RingArc';
import { Sky } from './Sky';

const steps: LiveFigure = ({ day }) => day.steps;
const percent: LiveFigure = ({ day }) => percentOf(day);

/** Two lines of text take this many times their font size, with a little to spare. */
const CAPTION_LINES = 3.2;

interface TodayButtonProps {
  children: ReactNode;
}

function TodayButton({ children }: TodayButtonProps) {
  const { navigate } = useNavigation();
  const { date, words } = useTodayInWords();
  return (
    <Touchable
      aria-label={words}
      accessibilityHint="Opens the day"
      onPress={() => navigate('Day', { date })}
      style={styles.button}
      testID="today-ring"
    >
      {children}
    </Touchable>
  );
}

export function GoalRing() {
  const { goal, goalMet, isCheering } = useGoal();
  const fit = useSizeForHeight();
  const [size, fontSize] = [fit(164, 240), fit(13, 16)];
  const [caption, onCaptionLayout] = useMeasure();
  // Large text would have to shrink to stay in the ring, so it stands below instead.
  const isBelow = caption !== null && caption.height > fontSize * CAPTION_LINES;
  const scale = Math.min(1, (size * 0.67) / (caption?.width ?? 1));
  const inRing = [styles.inRing, { top: size * 0.56, transform: [{ scale }] }];

  return (
    <TodayButton>
      <Deferred>{() => <Sky ringSize={size} />}</Deferred>
      <View style={[styles.ring, { width: size, height: size }]}>
        <Deferred>{() => <RingArc size={size} isWon={goalMet} />}</Deferred>
        <View style={!isBelow && { marginBottom: size * 0.17 }}>
          <ShrinkToFit width={size * 0.68} height={size * 0.32}>
            <AppText variant="hero" style={{ fontSize: fit(40, 60) }} testID="today-steps">
              <Counting figure={steps} format={formatNumber} />
            </AppText>
          </ShrinkToFit>
        </View>
        {isCheering && <Burst kind="level" size={size * 1.3} />}
      </View>
      <View onLayout={onCaptionLayout} style={!isBelow && inRing}>
        <AppText tone={isBelow ? 'ink' : 'quiet'} centred style={{ fontSize }}>
          / <Text testID="today-goal">{formatCount(goal, 'step')}</Text> ·{' '}
          <Text testID="today-percent">
            <Counting figure={percent} format={formatPercent} />
          </Text>
        </AppText>
        <AppText variant="strong" centred style={{ fontSize }} testID="today-to-go">
          {goalMet ? (
            'Goal met'
          ) : (
            <Counting figure={steps} format={(count) => `${formatNumber(goal - count)} to go`} />
          )}
        </AppText>
      </View>
    </TodayButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  inRing: { position: 'absolute', gap: 2 },
});

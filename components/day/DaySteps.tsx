import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { OUTCOMES } from '@/components/stats/outcomes';
import { percentOf } from '@/game/days/day';
import type { OpenedDay } from '@/hooks/day/useDay';
import { describeGoalMet } from '@/hooks/goal/describeGoalMet';
import { formatCount, formatNumber, formatPercent } from '@/utils/format';

interface DayStepsProps {
  day: OpenedDay;
}

export function DaySteps({ day }: DayStepsProps) {
  const { record, outcome } = day;
  return (
    <View style={styles.steps}>
      <View accessible style={styles.figure}>
        <ShrinkToFit width={280} height={76}>
          <AppText variant="hero" testID="day-steps">
            {formatNumber(day.steps)}
          </AppText>
        </ShrinkToFit>
        <AppText tone="quiet" centred testID="day-goal">
          {record
            ? `of ${formatCount(record.dailyGoal, 'step')} · ${formatPercent(percentOf(record))}`
            : 'steps'}
        </AppText>
      </View>
      {record && <ProgressBar label="Daily goal" fraction={record.steps / record.dailyGoal} />}
      {(outcome === 'met' || outcome === 'saved') && (
        <AppText variant="strong" tone="success" centred>
          {record && outcome === 'met' ? describeGoalMet(record) : OUTCOMES[outcome].name}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 8 },
  figure: { alignItems: 'center' },
});

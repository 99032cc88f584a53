import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ShrinkToFit } from '@/components/common/ShrinkToFit';
import { OUTCOME_NAMES } from '@/components/stats/outcomes';
import { percentOf } from '@/game/days/day';
import type { OpenedDay } from '@/hooks/day/useDay';
import { describeGoalMet } from '@/hooks/goal/describeGoalMet';
import type { DayRecord } from '@/types/day';
import { formatNumber, formatPercent } from '@/utils/format';

function describeShare(record: DayRecord) {
  const goal = record.dailyGoal;
  const [count, percent] = [formatNumber(goal), formatPercent(percentOf(record))];
  return plural(goal, {
    one: `of ${count} step · ${percent}`,
    other: `of ${count} steps · ${percent}`,
  });
}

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
            ? describeShare(record)
            : t({ message: 'steps', comment: 'The unit, in a field or under a figure. Short.' })}
        </AppText>
      </View>
      {record && <ProgressBar label={t`Daily goal`} fraction={record.steps / record.dailyGoal} />}
      {(outcome === 'met' || outcome === 'saved') && (
        <AppText variant="strong" tone="success" centred>
          {record && outcome === 'met' ? describeGoalMet(record) : OUTCOME_NAMES[outcome]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 8 },
  figure: { alignItems: 'center' },
});

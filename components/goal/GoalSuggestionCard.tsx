import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useGoalSuggestion } from '@/hooks/goal/useGoalSuggestion';
import { formatNumber } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

function describeUsualDay(steps: number) {
  const count = formatNumber(steps);
  return plural(steps, {
    one: `You walk about ${count} step a day.`,
    other: `You walk about ${count} steps a day.`,
  });
}

export function GoalSuggestionCard() {
  const suggestion = useGoalSuggestion();
  if (!suggestion) return null;

  const { goal, usualSteps, current, accept, decline, isRefused } = suggestion;
  const [newGoal, oldGoal] = [formatNumber(goal), formatNumber(current)];
  return (
    <Banner
      tint="mintWash"
      title={goal > current ? t`Ready for a bigger goal?` : t`A goal that fits your days?`}
      text={describeUsualDay(roundTo(usualSteps, -2))}
      action={
        <Button
          label={t({ message: `Try ${newGoal}`, comment: 'Takes a new daily goal. Short.' })}
          compact
          onPress={() => accept(goal)}
        />
      }
      onClose={decline}
      closeLabel={t({ message: `Keep ${oldGoal}`, comment: 'Stays with the present daily goal.' })}
      testID="goal-suggestion"
    >
      {isRefused && <StorageRefusal />}
    </Banner>
  );
}

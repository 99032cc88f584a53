import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useGoalSuggestion } from '@/hooks/goal/useGoalSuggestion';
import { formatNumber } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

export function GoalSuggestionCard() {
  const suggestion = useGoalSuggestion();
  if (!suggestion) return null;

  const { goal, usualSteps, current, accept, decline } = suggestion;
  return (
    <Banner
      icon="locate"
      tint="mintWash"
      title={goal > current ? 'Ready for a bigger goal?' : 'A goal that fits your days?'}
      text={`You walk about ${formatNumber(roundTo(usualSteps, -2))} steps a day.`}
      testID="goal-suggestion"
    >
      <ButtonRow>
        <Button label={`Try ${formatNumber(goal)}`} compact grows onPress={() => accept(goal)} />
        <Button
          label={`Keep ${formatNumber(current)}`}
          kind="second"
          compact
          grows
          onPress={decline}
        />
      </ButtonRow>
    </Banner>
  );
}

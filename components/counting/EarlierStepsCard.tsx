import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { stepsOf } from '@/game/counting/points';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { AppState } from '@/stores/state';
import { formatCount, formatDate } from '@/utils/format';

function describeOffer({ walker: { earlier, today }, game: { firstDate } }: AppState) {
  if (earlier.answer !== null || earlier.days.length === 0) return null;
  const before = earlier.days.filter((day) => day.date < firstDate);
  const morning = stepsOf(earlier.days) - stepsOf(before);
  const when = firstDate === today.date ? 'today' : `on ${formatDate(firstDate, today.date)}`;
  const parts = [
    morning > 0 && `${formatCount(morning, 'step')} from earlier ${when}`,
    before.length > 0 && `${formatCount(before.length, 'earlier day')} for your calendar`,
  ];
  return `It holds ${parts.filter(Boolean).join(', and ')}.`;
}

export function EarlierStepsCard() {
  const { motion } = useEngine();
  const offer = useAppState(describeOffer);
  if (!offer) return null;
  return (
    <Banner
      tint="mintWash"
      icon="footsteps"
      title="Your phone was already counting"
      text={offer}
      testID="earlier-steps-card"
    >
      <ButtonRow>
        <Button
          label="Add them"
          compact
          onPress={motion.acceptEarlierSteps}
          testID="earlier-steps-accept"
        />
        <Button label="No thanks" kind="plain" compact onPress={motion.declineEarlierSteps} />
      </ButtonRow>
    </Banner>
  );
}

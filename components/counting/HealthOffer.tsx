import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Feedback } from '@/components/common/Feedback';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { canAskHealth } from '@/stores/motion';

// iOS does not tell an app that it was refused.
const NOTHING_FOUND =
  'Health gave no steps for those days. To allow it, open Settings → Privacy & Security → Health → Cairnstep and switch on Steps.';

interface HealthOfferProps {
  testID?: string;
}

export function HealthOffer({ testID }: HealthOfferProps) {
  const { run, isBusy, outcome } = useAction(useEngine().motion.fillFromHealth);
  if (!useAppState(canAskHealth)) return null;
  return (
    <>
      <ButtonRow>
        <Button
          label="Fill from Apple Health"
          compact
          disabled={isBusy}
          onPress={run}
          testID={testID}
        />
      </ButtonRow>
      <Feedback text={outcome === false && NOTHING_FOUND} />
    </>
  );
}

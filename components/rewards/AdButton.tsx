import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import type { IconName } from '@/components/common/Icon';
import { useAction } from '@/hooks/common/useAction';
import { useAppState } from '@/hooks/common/useEngine';
import type { AdResult } from '@/services/adGate';

const UNEARNED = {
  completed: null,
  skipped: 'The ad was skipped, so nothing changed.',
  failed: 'The ad failed to load, so nothing changed. Try again in a moment.',
};

interface AdButtonProps {
  label: string;
  icon: IconName;
  note?: string;
  /** Why the reward is not on offer, if it is not. */
  obstacle?: string;
  earn: () => Promise<AdResult | null>;
  testID: string;
}

export function AdButton({ note, obstacle, earn, ...button }: AdButtonProps) {
  const isOnline = useAppState((state) => state.adsOnline);
  const { run, isBusy, outcome } = useAction(earn);
  const reason = obstacle ?? (isOnline ? undefined : 'Needs a connection');
  const caption = reason ?? note;
  return (
    <>
      <Button {...button} disabled={isBusy || reason !== undefined} onPress={run} />
      <Feedback centred text={outcome && UNEARNED[outcome]} />
      {caption && (
        <AppText variant="caption" tone="quiet" centred>
          {caption}
        </AppText>
      )}
    </>
  );
}

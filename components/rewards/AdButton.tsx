import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { useAction } from '@/hooks/common/useAction';
import { useAdsOnline } from '@/hooks/rewards/useRewards';
import type { RewardOutcome } from '@/stores/rewards';

import { AdOutcome } from './AdOutcome';
import { OfflineAdButton } from './OfflineAdButton';

interface AdButtonProps {
  label: string;
  icon: IconName;
  note?: string;
  /** Why the reward is not on offer, if it is not. */
  obstacle?: string;
  earn: () => Promise<RewardOutcome | null>;
  testID: string;
}

export function AdButton({ note, obstacle, earn, ...button }: AdButtonProps) {
  const isOnline = useAdsOnline();
  const { run, isBusy, outcome } = useAction(earn);
  if (!isOnline) return <OfflineAdButton {...button} onPress={run} />;

  const caption = obstacle ?? note;
  return (
    <>
      <Button {...button} disabled={isBusy || obstacle !== undefined} onPress={run} />
      <AdOutcome outcome={outcome} />
      {caption && (
        <AppText variant="caption" tone="quiet" centred>
          {caption}
        </AppText>
      )}
    </>
  );
}

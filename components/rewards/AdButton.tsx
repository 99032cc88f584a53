import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { useAdOutcome, useAdsOnline } from '@/hooks/rewards/useRewards';
import type { AdRequest } from '@/stores/state';

import { AdOutcome } from './AdOutcome';
import { OfflineAdButton } from './OfflineAdButton';

interface AdButtonProps {
  label: string;
  icon: IconName;
  note?: string;
  /** Why the reward is not on offer, if it is not. */
  obstacle?: string;
  reward: AdRequest['reward'];
  onPress: () => unknown;
  testID: string;
}

export function AdButton({ note, obstacle, reward, ...button }: AdButtonProps) {
  const isOnline = useAdsOnline();
  const outcome = useAdOutcome(reward);
  if (!isOnline) return <OfflineAdButton {...button} />;

  const isWaiting = outcome === 'waiting';
  const caption = !isWaiting && (obstacle ?? note);
  return (
    <>
      <Button {...button} disabled={isWaiting || obstacle !== undefined} />
      <AdOutcome outcome={outcome} />
      {caption && (
        <AppText variant="caption" tone="quiet" centred>
          {caption}
        </AppText>
      )}
    </>
  );
}

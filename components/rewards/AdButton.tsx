import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import type { IconName } from '@/components/common/Icon';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useAction } from '@/hooks/common/useAction';
import { useAdsOnline } from '@/hooks/rewards/useRewards';
import type { RewardOutcome } from '@/stores/rewards';

import { OfflineAdButton } from './OfflineAdButton';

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
  earn: () => Promise<RewardOutcome | null>;
  compact?: boolean;
  testID: string;
}

export function AdButton({ note, obstacle, earn, compact, ...button }: AdButtonProps) {
  const isOnline = useAdsOnline();
  const { run, isBusy, outcome } = useAction(earn);
  if (!isOnline) return <OfflineAdButton {...button} onPress={run} />;

  const caption = obstacle ?? note;
  return (
    <>
      <Button
        {...button}
        compact={compact}
        disabled={isBusy || obstacle !== undefined}
        onPress={run}
      />
      {outcome === 'unsaved' ? (
        <StorageRefusal />
      ) : (
        <Feedback centred text={outcome && UNEARNED[outcome]} />
      )}
      {caption && (
        <AppText variant="caption" tone="quiet" centred>
          {caption}
        </AppText>
      )}
    </>
  );
}

import { msg, t } from '@lingui/core/macro';

import { Feedback } from '@/components/common/Feedback';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import type { RewardOutcome } from '@/stores/rewards';

const UNEARNED = {
  skipped: msg`The ad was skipped, so nothing changed.`,
  failed: msg`The ad failed to load, so nothing changed. Try again in a moment.`,
};

interface AdOutcomeProps {
  outcome: RewardOutcome | null | undefined;
}

/** Says why an ad earned nothing. */
export function AdOutcome({ outcome }: AdOutcomeProps) {
  if (!outcome || outcome === 'completed') return null;
  return outcome === 'unsaved' ? (
    <StorageRefusal />
  ) : (
    <Feedback centred text={t(UNEARNED[outcome])} />
  );
}

import { msg, t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Feedback } from '@/components/common/Feedback';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import type { AdRequest } from '@/stores/state';

const UNEARNED = {
  skipped: msg`The ad was skipped, so nothing changed.`,
  failed: msg`The ad failed to load, so nothing changed. Try again in a moment.`,
};

interface AdOutcomeProps {
  outcome: AdRequest['outcome'] | null;
}

/** Says that an ad is awaited, or why it earned nothing. */
export function AdOutcome({ outcome }: AdOutcomeProps) {
  if (!outcome || outcome === 'completed') return null;
  if (outcome === 'waiting')
    return (
      <AppText variant="caption" tone="quiet" role="status" centred>
        {t`Waiting for the ad…`}
      </AppText>
    );
  return outcome === 'unsaved' ? (
    <StorageRefusal />
  ) : (
    <Feedback centred text={t(UNEARNED[outcome])} />
  );
}

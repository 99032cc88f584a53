import { t } from '@lingui/core/macro';

import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { storageProblemOf, type StorageProblem } from '@/stores/state';

import { CountingStatusLink } from './CountingStatusLink';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

const MESSAGES: Record<StorageProblem, () => { title: string; text: string }> = {
  unreadable: () => ({
    title: t`Your history couldn’t be read`,
    text: t`It is untouched, and nothing is being saved for now. If trying again doesn’t help, close Cairnstep and reopen it.`,
  }),
  newer: () => ({
    title: t`Your history is from a newer Cairnstep`,
    text: t`It is untouched, and nothing is being saved for now. Update the app to open it.`,
  }),
  unsaved: () => ({
    title: t`Your latest changes aren’t saved`,
    text: t`Free some space on the phone. Cairnstep keeps counting and keeps trying.`,
  }),
  repaired: () => ({
    title: t`Part of your history was damaged`,
    text: t`All that could be read is here. Restoring a backup brings back the rest.`,
  }),
};

interface StorageBannerProps {
  place?: 'home' | 'status';
}

export function StorageBanner({ place }: StorageBannerProps) {
  const { retryStorage, acknowledgeRepair } = useEngine();
  const problem = useAppState(storageProblemOf);
  if (!problem) return null;
  return (
    <Banner
      icon="warning"
      {...MESSAGES[problem]()}
      testID={place === 'home' ? 'storage-banner' : undefined}
    >
      <ButtonRow>
        {problem === 'repaired' ? (
          <Button label={t`Got it`} compact onPress={acknowledgeRepair} />
        ) : (
          <Button label={t`Retry`} compact onPress={retryStorage} />
        )}
        {place !== 'status' && <CountingStatusLink />}
      </ButtonRow>
    </Banner>
  );
}

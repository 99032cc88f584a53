import { t } from '@lingui/core/macro';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface NotFoundProps {
  title: string;
}

/** For a link to something that is not on this phone. */
export function NotFound({ title }: NotFoundProps) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="trail-sign"
        title={t`Nothing here`}
        text={t`Go back, and pick one from the list.`}
      />
    </Screen>
  );
}

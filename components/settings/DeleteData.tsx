import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useAction } from '@/hooks/common/useAction';
import { useEngine } from '@/hooks/common/useEngine';

export function DeleteData() {
  const deletion = useAction(useEngine().deleteEverything);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  function ask() {
    deletion.reset();
    setIsAsking(true);
  }

  return (
    <>
      <ListRow
        title={t`Delete all my data`}
        icon="trash-outline"
        tone="danger"
        onPress={ask}
        testID="delete-data"
      />
      {isAsking && (
        <Sheet title={t`Delete everything?`} onClose={close}>
          <AppText>{t`Your steps, levels, awards and settings are kept only on this phone. Without a backup, they can’t be brought back.`}</AppText>
          <Feedback
            text={
              deletion.outcome === false &&
              t`The phone’s storage refused, so nothing was deleted. Try again.`
            }
          />
          <Button
            label={t`Delete everything`}
            kind="danger"
            onPress={deletion.run}
            testID="delete-confirm"
          />
          <Button label={t`Keep my data`} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { isImported } from '@/game/days/diary';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';

interface RemoveImportedProps {
  onRemoved: () => void;
}

export function RemoveImported({ onRemoved }: RemoveImportedProps) {
  const { imports } = useEngine();
  const hasImported = useAppState(({ walker }) => walker.diary.batches.some(isImported));
  const [isAsking, setIsAsking] = useState(false);
  const { run, outcome, reset } = useAction(async () => {
    const isRemoved = await imports.remove();
    setIsAsking(!isRemoved);
    if (isRemoved) onRemoved();
    return isRemoved;
  });

  function close() {
    reset();
    setIsAsking(false);
  }

  return (
    <>
      {hasImported && (
        <ListRow
          title={t`Remove imported days`}
          icon="remove-circle-outline"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Sheet title={t`Remove imported days?`} onClose={close}>
          <AppText>
            {t`Every day that you imported leaves your calendar. The days that Cairnstep counted stay, and you can import again.`}
          </AppText>
          {outcome === false && <StorageRefusal />}
          <Button label={t`Remove`} kind="danger" onPress={run} testID="import-remove" />
          <Button
            label={t({ message: 'Keep them', comment: 'Button. The imported days.' })}
            kind="second"
            onPress={close}
          />
        </Sheet>
      )}
    </>
  );
}

import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';

interface RemoveImportedProps {
  onRemoved: () => void;
}

export function RemoveImported({ onRemoved }: RemoveImportedProps) {
  const { imports } = useEngine();
  const hasImported = useAppState(({ walker }) =>
    walker.diary.batches.some(({ source }) => source !== 'phone'),
  );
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
          title="Remove imported days"
          icon="remove-circle-outline"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Sheet title="Remove imported days?" onClose={close}>
          <AppText>
            Every day that you imported leaves your calendar. The days that Cairnstep counted stay,
            and you can import again.
          </AppText>
          {outcome === false && <StorageRefusal />}
          <Button label="Remove" kind="danger" onPress={run} testID="import-remove" />
          <Button label="Keep them" kind="second" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

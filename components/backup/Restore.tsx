import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Sheet } from '@/components/common/Sheet';
import { useBackupProblem } from '@/hooks/backup/useBackupProblem';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAction } from '@/hooks/common/useAction';
import { useEngine } from '@/hooks/common/useEngine';

import { BackupSummary } from './BackupSummary';
import { RestoreAdvice } from './RestoreAdvice';

interface RestoreProps {
  /** Draws whatever the walker taps to pick a file. */
  children: (pick: () => void) => ReactNode;
}

export function Restore({ children }: RestoreProps) {
  const { backups } = useEngine();
  const picking = useAction(backups.pick);
  const restoring = useAction(backups.restore);
  const backup = picking.outcome?.ok && picking.outcome.value;
  const problem = useBackupProblem(restoring.outcome ?? picking.outcome);
  useCelebrationHold(picking.isBusy || restoring.isBusy);

  function pick() {
    restoring.reset();
    void picking.run();
  }

  return (
    <>
      {children(pick)}
      <Feedback text={problem} />
      <Feedback tone="success" text={restoring.outcome?.ok && t`Your backup is restored.`} />
      {backup && (
        <Sheet title={t`Restore this backup?`} onClose={picking.reset}>
          <BackupSummary backup={backup} />
          <RestoreAdvice backup={backup} />
          <Button
            label={t`Restore`}
            disabled={restoring.isBusy}
            onPress={() => restoring.run(backup).then(picking.reset)}
          />
          <Button label={t`Cancel`} kind="second" onPress={picking.reset} />
        </Sheet>
      )}
    </>
  );
}

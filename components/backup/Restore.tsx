import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Sheet } from '@/components/common/Sheet';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';

import { BackupSummary } from './BackupSummary';
import { describeProblem } from './backupProblems';

interface RestoreProps {
  /** Draws whatever the walker taps to pick a file. */
  children: (pick: () => void) => ReactNode;
}

export function Restore({ children }: RestoreProps) {
  const { backups } = useEngine();
  const isOnboarding = useAppState(({ phase }) => phase === 'onboarding');
  const picking = useAction(backups.pick);
  const restoring = useAction(backups.restore);
  const backup = picking.outcome?.ok && picking.outcome.value;
  useCelebrationHold(picking.isBusy || restoring.isBusy);

  function pick() {
    restoring.reset();
    void picking.run();
  }

  return (
    <>
      {children(pick)}
      <Feedback text={describeProblem(picking.outcome) || describeProblem(restoring.outcome)} />
      <Feedback tone="success" text={restoring.outcome?.ok && 'Your backup is restored.'} />
      {backup && (
        <Sheet title="Restore this backup?" onClose={picking.reset}>
          <BackupSummary backup={backup} />
          <AppText>
            {isOnboarding
              ? 'Your phone will then ask for motion access, which Cairnstep needs to count your steps.'
              : 'It joins what is on this phone. Nothing here is lost, and no step counts twice.'}
          </AppText>
          <Button
            label="Restore"
            disabled={restoring.isBusy}
            onPress={() => restoring.run(backup).then(picking.reset)}
          />
          <Button label="Cancel" kind="second" onPress={picking.reset} />
        </Sheet>
      )}
    </>
  );
}

import { t } from '@lingui/core/macro';

import { Feedback } from '@/components/common/Feedback';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { ImportRows } from '@/components/importing/ImportRows';
import { dateAt } from '@/game/time/calendar';
import { useBackupProblem } from '@/hooks/backup/useBackupProblem';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { describeDates } from '@/hooks/counting/describeGaps';
import type { AppState } from '@/stores/state';
import { formatDate } from '@/utils/format';

import { Restore } from './Restore';

function describeLastBackup({ walker: { progress, ledger } }: AppState) {
  if (progress.lastBackupAt === null) return t`No backup yet`;
  const date = formatDate(dateAt(progress.lastBackupAt, ledger.zone));
  return t`Last backup: ${date}`;
}

export function BackupSettings() {
  const { share, canSaveToFolder } = useEngine().backups;
  const { run, isBusy, outcome } = useAction(share);
  const problem = useBackupProblem(outcome);
  const lackedDates = describeDates((outcome?.ok && outcome.value?.lacks) || []);
  useCelebrationHold(isBusy);
  return (
    <Section title={t`Your history`} note={useAppState(describeLastBackup)}>
      <ListRow title={t`Save a backup`} icon="save-outline" onPress={() => run('backup')} />
      {canSaveToFolder && (
        <ListRow
          title={t`Back up to a folder`}
          icon="folder-outline"
          onPress={() => run('backup', 'folder')}
        />
      )}
      <ListRow title={t`Export days as CSV`} icon="grid-outline" onPress={() => run('days')} />
      <Feedback
        text={
          problem ??
          (lackedDates &&
            t`That file lacks the steps of ${lackedDates}, which could not be read yet. Save another once they are.`)
        }
      />
      <Restore>
        {(pick) => (
          <ListRow title={t`Restore a backup`} icon="folder-open-outline" onPress={pick} />
        )}
      </Restore>
      <ImportRows />
    </Section>
  );
}

import { Feedback } from '@/components/common/Feedback';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { ImportRows } from '@/components/importing/ImportRows';
import { dateAt } from '@/game/time/calendar';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { describeDates } from '@/hooks/counting/describeGaps';
import type { AppState } from '@/stores/state';
import { formatDate } from '@/utils/format';

import { Restore } from './Restore';
import { describeProblem } from './backupProblems';

const describeLastBackup = ({ walker: { progress, ledger } }: AppState) =>
  progress.lastBackupAt === null
    ? 'No backup yet'
    : `Last backup: ${formatDate(dateAt(progress.lastBackupAt, ledger.zone))}`;

export function BackupSettings() {
  const { share, canSaveToFolder } = useEngine().backups;
  const { run, isBusy, outcome } = useAction(share);
  const lacks = describeDates((outcome?.ok && outcome.value?.lacks) || []);
  useCelebrationHold(isBusy);
  return (
    <Section title="Your history" note={useAppState(describeLastBackup)}>
      <ListRow title="Save a backup" icon="save-outline" onPress={() => run('backup')} />
      {canSaveToFolder && (
        <ListRow
          title="Back up to a folder"
          icon="folder-outline"
          onPress={() => run('backup', 'folder')}
        />
      )}
      <ListRow title="Export days as CSV" icon="grid-outline" onPress={() => run('days')} />
      <Feedback
        text={
          describeProblem(outcome) ||
          (lacks &&
            `That file lacks the steps of ${lacks}, which could not be read yet. Save another once they are.`)
        }
      />
      <Restore>
        {(pick) => <ListRow title="Restore a backup" icon="folder-open-outline" onPress={pick} />}
      </Restore>
      <ImportRows />
    </Section>
  );
}

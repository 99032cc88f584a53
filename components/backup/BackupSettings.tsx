import { Feedback } from '@/components/common/Feedback';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAction } from '@/hooks/common/useAction';
import { useEngine } from '@/hooks/common/useEngine';

import { Restore } from './Restore';
import { describeProblem } from './backupProblems';

export function BackupSettings() {
  const { run, isBusy, outcome } = useAction(useEngine().backups.share);
  useCelebrationHold(isBusy);
  return (
    <Section title="Your history" note="This phone holds the only copy">
      <ListRow title="Save a backup" icon="save-outline" onPress={() => run('backup')} />
      <ListRow title="Export days as CSV" icon="grid-outline" onPress={() => run('days')} />
      <Feedback text={describeProblem(outcome)} />
      <Restore>
        {(pick) => <ListRow title="Restore a backup" icon="folder-open-outline" onPress={pick} />}
      </Restore>
    </Section>
  );
}

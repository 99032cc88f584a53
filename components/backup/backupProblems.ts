import { t } from '@lingui/core/macro';

import { LARGEST_BACKUP_MB, type BackupProblem } from '@/stores/backups';
import type { Result } from '@/utils/result';

const messages = (): Record<BackupProblem, string> => ({
  foreign: t`That file is not a Cairnstep backup. Look for one named cairnstep-backup, ending in .json.`,
  damaged: t`That backup is damaged or cut short. Nothing was changed.`,
  newer: t`That backup is from a newer Cairnstep. Update the app to restore it.`,
  tooLarge: t`That file is too large: a backup is at most ${LARGEST_BACKUP_MB} MB.`,
  tooMuch: t`That backup holds more than this phone can store. Nothing was changed.`,
  fromTheFuture: t`That backup has days that are still to come. Check this phone’s date.`,
  fileFailed: t`The phone couldn’t open or save the file. Check its free space and try again.`,
  storageUnread: t`Your history on this phone has to be read first. Home says what is wrong.`,
  unsaved: t`The phone couldn’t save it, so nothing was changed. Check its free space.`,
});

export const describeProblem = (outcome: Result<unknown, BackupProblem> | undefined) =>
  outcome?.ok === false && messages()[outcome.problem];

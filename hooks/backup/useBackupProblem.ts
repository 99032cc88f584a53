import { t } from '@lingui/core/macro';

import { LARGEST_BACKUP_MB, type BackupProblem } from '@/stores/backups';
import { isStorageFailing } from '@/stores/state';
import type { Result } from '@/utils/result';

import { useAppState } from '../common/useEngine';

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

/** What went wrong, if anything did. A fault of storage is told only while it lasts. */
export function useBackupProblem(outcome: Result<unknown, BackupProblem> | undefined) {
  const isFailing = useAppState(isStorageFailing);
  if (outcome?.ok !== false) return null;
  const isOver = !isFailing && ['unsaved', 'storageUnread'].includes(outcome.problem);
  return isOver ? null : messages()[outcome.problem];
}

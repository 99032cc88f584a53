import { LARGEST_BACKUP_MB, type BackupProblem } from '@/stores/backups';
import type { Result } from '@/utils/result';

const MESSAGES: Record<BackupProblem, string> = {
  foreign:
    'That file is not a Cairnstep backup. Look for one named cairnstep-backup, ending in .json.',
  damaged: 'That backup is damaged or cut short. Nothing was changed.',
  newer: 'That backup is from a newer Cairnstep. Update the app to restore it.',
  tooLarge: `That file is too large: a backup is at most ${LARGEST_BACKUP_MB} MB.`,
  tooMuch: 'That backup holds more than this phone can store. Nothing was changed.',
  fromTheFuture: 'That backup has days that are still to come. Check this phone’s date.',
  fileFailed: 'The phone couldn’t open or save the file. Check its free space and try again.',
  storageUnread: 'Your history on this phone has to be read first. Home says what is wrong.',
  unsaved: 'The phone couldn’t save it, so nothing was changed. Check its free space.',
};

export const describeProblem = (outcome: Result<unknown, BackupProblem> | undefined) =>
  outcome?.ok === false && MESSAGES[outcome.problem];

import { daysOf, makeBackup } from '@/game/backup/makeBackup';
import { mergeBackup } from '@/game/backup/mergeBackup';
import { timeAfterBackup } from '@/game/backup/mergeDays';
import { MOST_DATES_APART, dateAt, daysBetween } from '@/game/time/calendar';
import { readBackupFile, writeBackupFile, type FileProblem } from '@/repositories/backupFile';
import { fitsInStorage } from '@/repositories/collections';
import { writeDaysCsv } from '@/repositories/daysCsv';
import type { Phone } from '@/services/phone';
import { countBetween } from '@/services/steps/countBetween';
import type { Backup } from '@/types/backup';
import { fail, succeed, succeeds, type Result } from '@/utils/result';

import { answerOf } from './catchUp';
import type { Counting } from './counting';
import type { Records } from './records';

export const LARGEST_BACKUP_MB = 10;

export type BackupProblem =
  | FileProblem
  | 'tooLarge'
  | 'tooMuch'
  | 'fromTheFuture'
  | 'fileFailed'
  | 'historyUnread'
  | 'unsaved';

const EXPORTS = {
  backup: { extension: 'json', mimeType: 'application/json', write: writeBackupFile },
  days: {
    extension: 'csv',
    mimeType: 'text/csv',
    write: (backup: Backup) => writeDaysCsv(daysOf(backup)),
  },
};

export function createBackups({ files, steps }: Phone, records: Records, counting: Counting) {
  const { store } = records;

  async function readPicked(): Promise<Result<Backup | null, BackupProblem>> {
    const file = await files.pick();
    if (!file) return succeed(null);
    if (file.size > LARGEST_BACKUP_MB * 1_000_000) return fail('tooLarge');
    const backup = readBackupFile(await file.text());
    const { now, zone } = records.time();
    const isAhead =
      backup.ok && daysBetween(dateAt(now, zone), backup.value.lastDay.date) > MOST_DATES_APART;
    return isAhead ? fail('fromTheFuture') : backup;
  }

  async function recordedAfter(backup: Backup) {
    const range = timeAfterBackup(records.walker(), backup);
    if (!range) return null;
    return (
      (await answerOf(countBetween(steps, range.from, range.to), new AbortController().signal)) ??
      null
    );
  }

  return {
    async share(what: keyof typeof EXPORTS): Promise<Result<null, BackupProblem>> {
      if (store.getState().readProblem) return fail('historyUnread');
      await counting.refresh();
      const { extension, mimeType, write } = EXPORTS[what];
      const backup = makeBackup(records.walker(), records.time().zone);
      const name = `cairnstep-${what}-${backup.lastDay.date}.${extension}`;
      const isShared = await succeeds(
        files.share({ name, mimeType, content: write(backup), encoding: 'utf8' }),
      );
      return isShared ? succeed(null) : fail('fileFailed');
    },

    /** Reads a file that the walker picks, and changes nothing. Null if they back out. */
    async pick(): Promise<Result<Backup | null, BackupProblem>> {
      if (store.getState().readProblem) return fail('historyUnread');
      return readPicked().catch(() => fail('fileFailed'));
    },

    /** During Onboarding, this also ends it. */
    async restore(backup: Backup): Promise<Result<null, BackupProblem>> {
      await (records.isWalking() ? counting.refresh() : succeeds(steps.requestAccess()));
      const recorded = await recordedAfter(backup);
      const held = records.isWalking() ? records.walker() : records.blankWalker();
      const walker = mergeBackup(held, backup, recorded);
      if (!fitsInStorage(walker)) return fail('tooMuch');
      const saving = records.commit(walker, { walker, phase: 'walking', wasRepaired: false });
      void counting.refresh();
      return (await saving) ? succeed(null) : fail('unsaved');
    },
  };
}

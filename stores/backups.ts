import { makeBackup } from '@/game/backup/makeBackup';
import { mergeBackup, seemsAnotherWalkers } from '@/game/backup/mergeBackup';
import { followClock } from '@/game/clock/followClock';
import { datesOfGaps, stillUnread } from '@/game/counting/gaps';
import { stepsOf } from '@/game/counting/points';
import { allDays } from '@/game/days/pastDays';
import { withoutNews } from '@/game/news/notices';
import { DAY } from '@/game/time/calendar';
import { withProgress } from '@/game/walker/walker';
import { readBackupFile, writeBackupFile, type FileProblem } from '@/repositories/backupFile';
import { fitsInStorage } from '@/repositories/collections';
import { writeDaysCsv } from '@/repositories/daysCsv';
import type { Phone } from '@/services/phone';
import type { Backup } from '@/types/backup';
import type { DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';
import { fail, succeed, succeeds, type Result } from '@/utils/result';

import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { Reminders } from './reminders';

export const LARGEST_BACKUP_MB = 10;

/** A backup from a clock that is less ahead than this only waits for its dates. */
const MOST_AHEAD = 2 * DAY;

export type BackupProblem =
  | FileProblem
  | 'tooLarge'
  | 'tooMuch'
  | 'fromTheFuture'
  | 'fileFailed'
  | 'storageUnread'
  | 'unsaved';

const EXPORTS = {
  backup: {
    extension: 'json',
    mimeType: 'application/json',
    write: (walker: Walker) => writeBackupFile(makeBackup(walker)),
  },
  days: { extension: 'csv', mimeType: 'text/csv', write: writeDaysCsv },
};

/** The dates that the file lacks, as the phone has yet to answer for them. Null if none was made. */
type Export = Result<{ lacks: DateRange[] } | null, BackupProblem>;

export function createBackups(
  { files, steps }: Phone,
  records: Records,
  counting: Counting,
  reminders: Reminders,
) {
  const { store } = records;

  /** During Onboarding, the walker that it would make with nothing typed. */
  const heldNow = (walker: Walker) =>
    records.isWalking() ? followClock(walker, records.time()) : records.blankWalker();

  const merge = (held: Walker, backup: Backup) => mergeBackup(held, backup, records.defaults());

  async function readPicked(): Promise<Result<Backup | null, BackupProblem>> {
    const file = await files.pick();
    if (!file) return succeed(null);
    if (file.size > LARGEST_BACKUP_MB * 1_000_000) return fail('tooLarge');
    const { now, zone } = records.time();
    const backup = readBackupFile(await file.text(), zone);
    const isAhead = backup.ok && backup.value.savedAt - now > MOST_AHEAD;
    return isAhead ? fail('fromTheFuture') : backup;
  }

  return {
    canSaveToFolder: files.canSaveToFolder,

    async share(what: keyof typeof EXPORTS, where: 'sheet' | 'folder' = 'sheet'): Promise<Export> {
      if (store.getState().readProblem) return fail('storageUnread');
      await counting.sync();
      const walker = records.walker();
      const { extension, mimeType, write } = EXPORTS[what];
      const name = `cairnstep-${what}-${walker.today.date}.${extension}`;
      const file = { name, mimeType, content: write(walker), encoding: 'utf8' } as const;
      try {
        if (where === 'sheet') await files.share(file);
        else if (!(await files.saveToFolder(file))) return succeed(null);
      } catch {
        return fail('fileFailed');
      }
      const saved = { lastBackupAt: walker.ledger.seenAt, wasBackupMentioned: false };
      if (what === 'backup') void records.updateAndSave((later) => withProgress(later, saved));
      return succeed({ lacks: datesOfGaps(stillUnread(walker)) });
    },

    noteMention: () =>
      records.updateAndSave((walker) => withProgress(walker, { wasBackupMentioned: true })),

    /** Reads a file that the walker picks, and changes nothing. Null if they back out. */
    async pick(): Promise<Result<Backup | null, BackupProblem>> {
      if (store.getState().readProblem) return fail('storageUnread');
      return readPicked().catch(() => fail('fileFailed'));
    },

    /** The lifetime steps before and after, if the backup looks like someone else's. */
    doubtAbout(backup: Backup) {
      if (!records.isWalking()) return null;
      const held = heldNow(records.walker());
      const merged = merge(held, backup);
      return seemsAnotherWalkers(backup, held, merged)
        ? { before: stepsOf(allDays(held)), after: stepsOf(allDays(merged)) }
        : null;
    },

    /** During Onboarding, this also ends it. */
    async restore(backup: Backup): Promise<Result<null, BackupProblem>> {
      await (records.isWalking() ? counting.sync() : succeeds(steps.requestAccess()));
      const mergedInto = memoizeLast((held: Walker) => withoutNews(merge(heldNow(held), backup)));
      const restored = () => mergedInto(records.walker());
      if (!fitsInStorage(restored())) return fail('tooMuch');
      if (!(await records.updateIfSaved(restored, { isRestore: true }))) return fail('unsaved');
      store.setState({ wasRepaired: false });
      await Promise.all([counting.sync(), reminders.askIfWanted()]);
      return succeed(null);
    },
  };
}

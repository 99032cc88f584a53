import type { KeyValueStorage } from '@/services/storage';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { succeeds } from '@/utils/result';

import { SET_ASIDE } from './collection';
import { storedValuesOf } from './collections';
import { carryOut, noteInJournal, type JournalEntry } from './journal';
import type { Stored } from './reader';

/** The one queue that all writes go through. Each call resolves to whether it reached storage. */
export interface Writer {
  /** Takes the walker that the next `flush` is to save. */
  setLatest(walker: Walker | undefined): void;
  /** Saves a walker now, and writes even if nothing has changed. */
  saveOrFail(walker: Walker): Promise<boolean>;
  /** True once the order is stored. If removal then fails, `flush` or a launch finishes it. */
  erase(): Promise<boolean>;
  /** Finishes whatever is still unwritten. */
  flush(): Promise<boolean>;
}

export function createWriter(
  storage: KeyValueStorage,
  stored: Stored | null,
  now: Instant,
): Writer {
  const damaged = new Map(stored?.damaged);
  let unfinished = stored?.unfinished;
  let written = stored?.isCurrent ? stored.parts : {};
  let latest: Walker | undefined;
  let queue = Promise.resolve(true);
  let waitingFlush: Promise<boolean> | undefined;

  function enqueue(work: () => Promise<void>) {
    queue = succeeds(queue.then(work));
    return queue;
  }

  function markUnsaved() {
    written = { ...written, ledger: undefined };
  }

  async function finishJournal() {
    if (unfinished) await carryOut(storage, unfinished);
    unfinished = undefined;
  }

  async function begin(entry: JournalEntry) {
    await noteInJournal(storage, entry);
    unfinished = entry;
  }

  async function setDamageAside() {
    for (const [name, text] of damaged) {
      await storage.set(`${SET_ASIDE}${now}/${name}`, text);
      damaged.delete(name);
    }
  }

  async function writeLatest() {
    waitingFlush = undefined;
    if (damaged.size > 0) await setDamageAside();
    if (unfinished) await finishJournal();
    const walker = latest;
    if (!walker) return;

    const changes = storedValuesOf(walker, written);
    // Should this fail, only a real write may say that storage works again.
    if (changes.length > 0) markUnsaved();
    if (changes.length > 1) await begin(changes);
    else if (changes[0]) await storage.set(...changes[0]);
    written = walker;
    if (unfinished) await finishJournal();
  }

  // Saves that arrive while one is waiting share it, so a slow disk builds no backlog.
  const flush = () => (waitingFlush ??= enqueue(writeLatest));

  return {
    flush,
    setLatest: (walker) => void (latest = walker),
    saveOrFail(walker) {
      markUnsaved();
      latest = walker;
      return flush();
    },
    erase: () =>
      enqueue(async () => {
        await begin('erase');
        latest = undefined;
        written = {};
        damaged.clear();
      }),
  };
}

import type { KeyValueStorage } from '@/services/storage';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { succeeds } from '@/utils/result';

import { KEY_PREFIX, seal } from './collection';
import { COLLECTIONS, keyOf } from './collections';
import { carryOut, noteInJournal, type JournalEntry } from './journal';
import type { Stored } from './reader';

/** The one queue that all writes go through. Each call resolves to whether it reached storage. */
export interface Writer {
  save(walker: Walker): Promise<boolean>;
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
  const texts = new Map(stored?.texts);
  const damaged = new Map(stored?.damaged);
  let unfinished = stored?.unfinished;
  let written = stored?.parts ?? {};
  let latest: Walker | undefined;
  let queue = Promise.resolve(true);
  let waitingFlush: Promise<boolean> | undefined;

  function enqueue(work: () => Promise<void>) {
    queue = succeeds(queue.then(work));
    return queue;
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
    for (const [key, text] of damaged) {
      await storage.set(`${KEY_PREFIX}set-aside/${now}/${key.slice(KEY_PREFIX.length)}`, text);
      damaged.delete(key);
    }
  }

  function changedValues(walker: Walker) {
    return COLLECTIONS.flatMap((collection): [string, string][] => {
      const key = keyOf(collection);
      const isUntouched = collection.holds.every((part) => walker[part] === written[part]);
      if (isUntouched && texts.has(key)) return [];
      const text = seal(collection.encode(walker));
      return text === texts.get(key) ? [] : [[key, text]];
    });
  }

  async function writeLatest() {
    waitingFlush = undefined;
    if (damaged.size > 0) await setDamageAside();
    if (unfinished) await finishJournal();
    const walker = latest;
    if (!walker) return;

    const changes = changedValues(walker);
    if (changes.length > 1) await begin(Object.fromEntries(changes));
    else if (changes[0]) await storage.set(...changes[0]);
    changes.forEach(([key, text]) => texts.set(key, text));
    written = walker;
    if (unfinished) await finishJournal();
  }

  // Saves that arrive while one is waiting share it, so a slow disk builds no backlog.
  const flush = () => (waitingFlush ??= enqueue(writeLatest));

  return {
    flush,
    save(walker) {
      latest = walker;
      return flush();
    },
    erase: () =>
      enqueue(async () => {
        await begin('erase');
        latest = undefined;
        texts.clear();
        damaged.clear();
      }),
  };
}

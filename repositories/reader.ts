import type { KeyValueStorage } from '@/services/storage';
import type { Walker } from '@/types/walker';
import { fail, succeed, type Result } from '@/utils/result';

import { unseal } from './collection';
import { COLLECTIONS, keyOf } from './collections';
import { JOURNAL_KEY, readJournal, type JournalEntry } from './journal';

export interface Stored {
  parts: Partial<Walker>;
  /** Each sound value as it is stored, by key. */
  texts: Map<string, string>;
  /** Each damaged value, by key. */
  damaged: Map<string, string>;
  /** A change that a kill interrupted. The other fields already reflect it. */
  unfinished: JournalEntry | undefined;
}

export type ReadProblem = 'unreadable' | 'newer';

function decode(values: Map<string, string>): Result<Stored, ReadProblem> {
  const stored: Stored = { parts: {}, texts: new Map(), damaged: new Map(), unfinished: undefined };

  const journal = values.get(JOURNAL_KEY);
  if (journal !== undefined) {
    const { isNewer, data } = unseal(journal);
    if (isNewer) return fail('newer');
    const entry = readJournal(data);
    if (!entry) stored.damaged.set(JOURNAL_KEY, journal);
    stored.unfinished = entry ?? {};
  }
  if (stored.unfinished === 'erase') return succeed(stored);

  for (const collection of COLLECTIONS) {
    const key = keyOf(collection);
    const text = stored.unfinished?.[key] ?? values.get(key);
    if (text === undefined) continue;
    const { isNewer, data } = unseal(text);
    if (isNewer) return fail('newer');
    const { parts, damaged } = collection.decode(data, text);
    Object.assign(stored.parts, parts);
    (damaged ? stored.damaged : stored.texts).set(key, text);
  }
  return succeed(stored);
}

/** Reads every collection, and rejects if any cannot be read. It writes nothing. */
export function createReader(storage: KeyValueStorage) {
  // After a failed read iOS can answer null for a value that exists.
  const doubted = new Set<string>();

  return async function read(): Promise<Result<Stored, ReadProblem>> {
    const values = new Map<string, string>();
    let failed = false;
    await Promise.all(
      [JOURNAL_KEY, ...COLLECTIONS.map(keyOf)].map(async (key) => {
        try {
          const text = await storage.get(key);
          if (text !== null) values.set(key, text);
          else if (doubted.has(key)) failed = true;
        } catch {
          failed = true;
          // Having no journal is the normal state.
          if (key !== JOURNAL_KEY) doubted.add(key);
        }
      }),
    );
    if (failed) throw new Error('Storage could not be read');
    return decode(values);
  };
}

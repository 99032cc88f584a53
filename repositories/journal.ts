import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage';

import { KEY_PREFIX, seal } from './collection';

/**
 * A change to several values is first noted whole under this one key. The next launch finishes
 * whatever it finds here, so a kill leaves all of a change or none of it.
 */
export const JOURNAL_KEY = `${KEY_PREFIX}journal`;

const entrySchema = v.union([v.literal('erase'), v.record(v.string(), v.string())]);

/** The order to erase everything, or values by key. */
export type JournalEntry = v.InferOutput<typeof entrySchema>;

/** Undefined if the entry is damaged. */
export function readJournal(data: unknown): JournalEntry | undefined {
  const entry = v.safeParse(entrySchema, data);
  return entry.success ? entry.output : undefined;
}

export const noteInJournal = (storage: KeyValueStorage, entry: JournalEntry) =>
  storage.set(JOURNAL_KEY, seal(entry));

export async function carryOut(storage: KeyValueStorage, entry: JournalEntry) {
  if (entry === 'erase') {
    const keys = await storage.keys();
    const ours = keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== JOURNAL_KEY);
    if (ours.length > 0) await storage.remove(ours);
  } else {
    for (const [key, text] of Object.entries(entry)) await storage.set(key, text);
  }
  await storage.remove([JOURNAL_KEY]);
}

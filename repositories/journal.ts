import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage';

import { KEY_PREFIX } from './collection';
import { seal, type Envelope } from './envelope';

/**
 * A change to several values is first noted whole under this one name. The next launch finishes
 * whatever it finds here, so a kill leaves all of a change or none of it.
 */
export const JOURNAL = 'journal';
const JOURNAL_KEY = KEY_PREFIX + JOURNAL;

/** A longer value waits under a key of its own, so that the journal stays small enough to read. */
const LONGEST_NOTED = 16_000;
const STAGED = 'staged/';
const stagedName = (key: string) => STAGED + key.slice(KEY_PREFIX.length);

const notedSchema = v.union([v.literal('erase'), v.record(v.string(), v.nullable(v.string()))]);

/** The order to erase everything, or values by key. */
export type JournalEntry = 'erase' | [key: string, text: string][];

/** Undefined if the entry is damaged. */
export function readJournal(values: ReadonlyMap<string, Envelope>): JournalEntry | undefined {
  const noted = v.safeParse(notedSchema, values.get(JOURNAL)?.data);
  if (!noted.success) return undefined;
  if (noted.output === 'erase') return 'erase';
  return Object.entries(noted.output).map(([key, text]) => {
    const whole = text ?? values.get(stagedName(key))?.text;
    if (whole === undefined) throw new Error('Part of the journal could not be read');
    return [key, whole];
  });
}

const isLong = (text: string) => text.length > LONGEST_NOTED;

export async function noteInJournal(storage: KeyValueStorage, entry: JournalEntry) {
  if (entry === 'erase') return storage.set(JOURNAL_KEY, seal(entry));
  for (const [key, text] of entry) {
    if (isLong(text)) await storage.set(KEY_PREFIX + stagedName(key), text);
  }
  const noted = entry.map(([key, text]) => [key, isLong(text) ? null : text]);
  await storage.set(JOURNAL_KEY, seal(Object.fromEntries(noted)));
}

async function removeUnder(storage: KeyValueStorage, prefix: string) {
  const keys = await storage.keys();
  const found = keys.filter((key) => key.startsWith(prefix) && key !== JOURNAL_KEY);
  if (found.length > 0) await storage.remove(found);
}

export async function carryOut(storage: KeyValueStorage, entry: JournalEntry) {
  if (entry === 'erase') {
    await removeUnder(storage, KEY_PREFIX);
    return storage.remove([JOURNAL_KEY]);
  }
  for (const [key, text] of entry) await storage.set(key, text);
  await storage.remove([JOURNAL_KEY]);
  // This also clears whatever a kill left staged.
  if (entry.some(([, text]) => isLong(text))) await removeUnder(storage, KEY_PREFIX + STAGED);
}

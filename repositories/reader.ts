import { DEFAULT_SETTINGS } from '@/config/settings';
import { splitAround } from '@/game/days/pastDays';
import type { KeyValueStorage } from '@/services/storage';
import type { Walker } from '@/types/walker';
import { fail, succeed, type Result } from '@/utils/result';

import { KEY_PREFIX, SET_ASIDE } from './collection';
import { COLLECTIONS } from './collections';
import { DAYS, HOURS, decodePastDays, salvagePastDays } from './days';
import { FORMAT, unseal, type Envelope } from './envelope';
import { decodeFormat1 } from './format1/storage';
import { decodeFormat2 } from './format2/storage';
import { JOURNAL, readJournal, type JournalEntry } from './journal';

export interface Stored {
  parts: Partial<Walker>;
  /** The text of each damaged value, by name. */
  damaged: Map<string, string>;
  /** A change that a kill interrupted. The other fields already reflect it. */
  unfinished: JournalEntry | undefined;
  /** Storage holds `parts` just as they would be written now. */
  isCurrent: boolean;
}

export type ReadProblem = 'unreadable' | 'newer';

type Values = Map<string, Envelope>;

function decodeCurrent(values: Values) {
  const parts: Partial<Walker> = {};
  const damaged: string[] = [];
  for (const { name, decode } of COLLECTIONS) {
    const value = values.get(name);
    if (!value) continue;
    const decoded = decode(value.data, value.text, value.isIntact);
    Object.assign(parts, decoded.parts);
    if (decoded.damaged || !value.isIntact) damaged.push(name);
  }
  const damagedDays = [...values.keys()].filter(
    (name) => (name === DAYS || name.startsWith(HOURS)) && !values.get(name)?.isIntact,
  );
  const months =
    damagedDays.length > 0
      ? salvagePastDays(values, parts.profile ?? DEFAULT_SETTINGS)
      : decodePastDays(values);
  const days = parts.today ? splitAround(months, parts.today.date) : { pastDays: months };
  return { parts: { ...parts, ...days }, damaged: [...damaged, ...damagedDays] };
}

function decode(values: Values, zone: string): Result<Stored, ReadProblem> {
  const stored: Stored = { parts: {}, damaged: new Map(), unfinished: undefined, isCurrent: false };
  const setAside = (name: string) => stored.damaged.set(name, values.get(name)?.text ?? '');
  if ([...values.values()].some(({ format = 0 }) => format > FORMAT)) return fail('newer');

  if (values.has(JOURNAL)) {
    const entry = readJournal(values);
    if (!entry) setAside(JOURNAL);
    stored.unfinished = entry ?? [];
    if (stored.unfinished === 'erase') return succeed(stored);
    for (const [key, text] of stored.unfinished)
      values.set(key.slice(KEY_PREFIX.length), unseal(text));
  }

  const formats = [{ name: DAYS }, ...COLLECTIONS].flatMap(({ name }) =>
    values.has(name) ? [values.get(name)?.format] : [],
  );
  if (formats.length === 0) return succeed(stored);
  // Every walker has this value, and to go on without it would be to write over it.
  if (!values.has(DAYS)) return fail('unreadable');

  const isOlder = !formats.includes(FORMAT);
  const decodeOlder = formats.includes(2) ? decodeFormat2 : decodeFormat1;
  const { parts, damaged } = isOlder ? decodeOlder(values, zone) : decodeCurrent(values);
  damaged.forEach(setAside);
  return succeed({ ...stored, parts, isCurrent: !isOlder && damaged.length === 0 });
}

/** Reads every value, and rejects if any cannot be read. It writes nothing. */
export function createReader(storage: KeyValueStorage) {
  // After a failed read iOS can answer null for a value that exists, and leave it off the list.
  const expected = new Set<string>();

  async function readValue(key: string) {
    const wasExpected = expected.has(key) || key === KEY_PREFIX + DAYS;
    expected.add(key);
    const text = await storage.get(key);
    if (text === null && wasExpected) throw new Error('Storage could not be read');
    expected.delete(key);
    // Without a failure first, null is a value that a kill lost. Its key stays on iOS's list.
    return text === null ? [] : [[key.slice(KEY_PREFIX.length), unseal(text)] as const];
  }

  return async function read(zone: string): Promise<Result<Stored, ReadProblem>> {
    const isOurs = (key: string) => key.startsWith(KEY_PREFIX) && !key.startsWith(SET_ASIDE);
    const keys = new Set([...(await storage.keys()).filter(isOurs), ...expected]);
    const values = await Promise.all([...keys].map(readValue));
    return decode(new Map(values.flat()), zone);
  };
}

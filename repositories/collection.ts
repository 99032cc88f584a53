import * as v from 'valibot';

import type { Walker } from '@/types/walker';

export const KEY_PREFIX = 'cairnstep/';
export const SET_ASIDE = `${KEY_PREFIX}set-aside/`;

export interface Decoded {
  /** Whatever was sound. */
  parts: Partial<Walker>;
  damaged: boolean;
}

/** One stored value, and the parts of the walker that it holds. */
export interface Collection {
  name: string;
  holds: (keyof Walker)[];
  encode(walker: Walker): unknown;
  /** `data` is undefined when `text` is not JSON. An intact value has passed its checksum. */
  decode(data: unknown, text: string, isIntact: boolean): Decoded;
}

/** The fields of `data` that pass their own schemas. */
export function soundFields<Entries extends v.ObjectEntries>(entries: Entries, data: unknown) {
  const fields = v.is(v.record(v.string(), v.unknown()), data) ? data : {};
  const sound = Object.entries(entries).flatMap(([name, schema]) => {
    const field = v.safeParse(schema, fields[name]);
    return field.success ? [[name, field.output]] : [];
  });
  return {
    fields: Object.fromEntries(sound) as { [Name in keyof Entries]?: v.InferOutput<Entries[Name]> },
    damaged: sound.length < Object.keys(entries).length,
  };
}

import * as v from 'valibot';

import type { Walker } from '@/types/walker';

export const FORMAT = 1;
export const KEY_PREFIX = 'cairnstep/';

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
  /** `data` is undefined when `text` is not JSON in the expected envelope. */
  decode(data: unknown, text: string): Decoded;
}

const envelopeSchema = v.object({ format: v.number(), data: v.optional(v.unknown()) });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const seal = (data: unknown) => JSON.stringify({ format: FORMAT, data });

export function unseal(text: string): { isNewer: boolean; data: unknown } {
  const envelope = v.safeParse(envelopeSchema, parseJson(text));
  if (!envelope.success) return { isNewer: false, data: undefined };
  const { format, data } = envelope.output;
  return { isNewer: format > FORMAT, data: format === FORMAT ? data : undefined };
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

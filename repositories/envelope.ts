import * as v from 'valibot';

import { checksumOf } from './checksum';

export const FORMAT = 3;

const envelopeSchema = v.object({ format: v.number(), data: v.optional(v.unknown()) });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const headOf = (json: string, format = FORMAT) =>
  `{"format":${format},"check":"${checksumOf(json)}","data":`;
const HEAD_LENGTH = headOf('').length;

export function seal(data: unknown) {
  const json = JSON.stringify(data);
  return `${headOf(json)}${json}}`;
}

/** A stored value, opened. */
export interface Envelope {
  text: string;
  /** Both undefined when the text is not JSON of the expected shape. */
  format: number | undefined;
  data: unknown;
  /** It is exactly as it was written. Format 1 has no checksum, so it never is. */
  isIntact: boolean;
}

export function unseal(text: string): Envelope {
  const envelope = v.safeParse(envelopeSchema, parseJson(text));
  const { format, data } = envelope.success ? envelope.output : {};
  const isIntact = text.startsWith(headOf(text.slice(HEAD_LENGTH, -1), format ?? 0));
  return { text, format, data, isIntact };
}

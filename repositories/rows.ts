import * as v from 'valibot';

import { parseJson } from './envelope';

const FLAT_OBJECT = /\{(?:[^{}"]|"(?:\\.|[^"\\])*")*\}/g;

/** The sound rows of a stored list, even when the text around them is no longer JSON. */
export function soundRows<Row extends v.GenericSchema>(schema: Row, data: unknown, text: string) {
  const candidates: unknown[] = Array.isArray(data)
    ? data
    : (text.match(FLAT_OBJECT) ?? []).map(parseJson);
  const rows = candidates.flatMap((candidate) => {
    const row = v.safeParse(schema, candidate);
    return row.success ? [row.output] : [];
  });
  return { rows, damaged: !Array.isArray(data) || rows.length < candidates.length };
}

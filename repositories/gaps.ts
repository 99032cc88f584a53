import * as v from 'valibot';

import { GAP_CAUSES, type Gap } from '@/types/ledger';

import type { Collection } from './collection';
import { soundRows } from './rows';
import { dateKey, timeRange, zone } from './schemas';

// A zone that only another phone knows must not cost the gap, or the backup that holds it.
const someZone = v.fallback(zone, 'UTC');

export const stretchEntries = {
  ...timeRange,
  first: dateKey,
  last: dateKey,
  zones: v.tuple([someZone, someZone]),
};

export const gapSchema = v.object({
  ...stretchEntries,
  cause: v.picklist(GAP_CAUSES),
  isTold: v.boolean(),
});

export const gapsCollection: Collection = {
  name: 'gaps',
  holds: ['gaps'],
  encode: (walker) => walker.gaps,
  decode(data, text, isIntact) {
    if (isIntact) return { parts: { gaps: data as Gap[] }, damaged: false };
    const { rows, damaged } = soundRows(gapSchema, data, text);
    return { parts: { gaps: rows }, damaged };
  },
};

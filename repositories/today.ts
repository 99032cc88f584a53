import * as v from 'valibot';

import { soundFields, type Collection } from './collection';
import { ledgerSchema, packLedger } from './ledger';
import { looseDay, packLooseDay } from './looseDay';
import { count, dateKey, instant } from './schemas';

const entries = {
  today: looseDay,
  laterDays: v.array(looseDay),
  ledger: ledgerSchema,
  lastVisit: v.object({ at: instant, date: dateKey, steps: count, totalXp: count }),
};

/** The only value that a live step rewrites. */
export const todayCollection: Collection = {
  name: 'today',
  holds: ['today', 'laterDays', 'ledger', 'lastVisit'],

  encode: ({ today, laterDays, ledger, lastVisit }) => ({
    today: packLooseDay(today),
    laterDays: laterDays.map(packLooseDay),
    ledger: packLedger(ledger),
    lastVisit,
  }),

  decode(data, _text, isIntact) {
    const { fields, damaged } = soundFields(entries, data);
    const { ledger, ...days } = fields;
    // One wrong figure in the ledger would lose or double steps, and a new one does neither.
    return { parts: isIntact && !damaged ? fields : days, damaged };
  },
};

import * as v from 'valibot';

import { soundFields, type Collection } from './collection';
import { ledgerSchema } from './ledger';
import { looseDay, packLooseDay } from './looseDay';
import { count, dateKey, instant } from './schemas';

export const visitSchema = v.object({ at: instant, date: dateKey, steps: count, totalXp: count });

const entries = { today: looseDay, ledger: ledgerSchema, lastVisit: visitSchema };

/** All that an ordinary live step changes. */
export const todayCollection: Collection = {
  name: 'today',
  holds: ['today', 'ledger', 'lastVisit'],
  encode: ({ today, ledger, lastVisit }) => ({ today: packLooseDay(today), ledger, lastVisit }),

  decode(data, _text, isIntact) {
    const { fields, damaged } = soundFields(entries, data);
    const { ledger, ...day } = fields;
    // One wrong figure in the ledger would lose or double steps, and a new one does neither.
    return { parts: isIntact && !damaged ? fields : day, damaged };
  },
};

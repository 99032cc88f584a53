import * as v from 'valibot';

import { KEY_COUNT } from '@/game/duels/codes';
import { DUEL_LENGTHS, DUEL_ROLES, type Duel } from '@/types/duel';

import type { Collection } from './collection';
import { soundRows } from './rows';
import { count, dateKey, id, instant, nickname } from './schemas';

export const duelSchema = v.object({
  id,
  key: v.pipe(count, v.ltValue(KEY_COUNT)),
  role: v.picklist(DUEL_ROLES),
  myNick: v.nullable(nickname),
  opponentNick: v.nullable(nickname),
  startDate: dateKey,
  days: v.picklist(DUEL_LENGTHS),
  endDate: dateKey,
  mySteps: v.nullable(count),
  opponentSteps: v.nullable(count),
  countsEarlierSteps: v.optional(v.boolean(), false),
  isRemoved: v.optional(v.boolean(), false),
  listChangedAt: v.optional(instant, 0),
});

export const duelsCollection: Collection = {
  name: 'duels',
  holds: ['duels'],
  encode: (walker) => walker.duels,
  decode(data, text, isIntact) {
    // Checking each row of what this app itself wrote would slow every launch.
    if (isIntact) return { parts: { duels: data as Duel[] }, damaged: false };
    const { rows, damaged } = soundRows(duelSchema, data, text);
    return { parts: { duels: rows }, damaged };
  },
};

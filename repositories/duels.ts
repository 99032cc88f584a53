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
  earlierSteps: v.optional(count, 0),
  isRemoved: v.optional(v.boolean(), false),
  listChangedAt: v.optional(instant, 0),
});

// A launch pays for every stored character, and the names of the fields would be most of them. The
// braces stay, as they are how a row is found in damaged text.
const pack = (duel: Duel) => ({
  row: [
    duel.id,
    duel.key,
    DUEL_ROLES.indexOf(duel.role),
    duel.myNick,
    duel.opponentNick,
    duel.startDate,
    duel.days,
    duel.endDate,
    duel.mySteps,
    duel.opponentSteps,
    duel.earlierSteps,
    Number(duel.isRemoved),
    duel.listChangedAt,
  ],
});

const packedSchema = v.object({ row: v.array(v.unknown()) });
type Packed = v.InferOutput<typeof packedSchema>;

const unpack = ({ row }: Packed) =>
  ({
    id: row[0],
    key: row[1],
    role: DUEL_ROLES[Number(row[2])],
    myNick: row[3],
    opponentNick: row[4],
    startDate: row[5],
    days: row[6],
    endDate: row[7],
    mySteps: row[8],
    opponentSteps: row[9],
    earlierSteps: row[10],
    isRemoved: row[11] === 1,
    listChangedAt: row[12],
  }) as Duel;

/** Format 1 names every field. */
const storedSchema = v.union([
  v.pipe(packedSchema, v.transform<Packed, unknown>(unpack), duelSchema),
  duelSchema,
]);

export const duelsCollection: Collection = {
  name: 'duels',
  holds: ['duels'],
  encode: (walker) => walker.duels.map(pack),
  decode(data, text, isIntact) {
    if (isIntact) return { parts: { duels: (data as Packed[]).map(unpack) }, damaged: false };
    const { rows, damaged } = soundRows(storedSchema, data, text);
    return { parts: { duels: rows }, damaged };
  },
};

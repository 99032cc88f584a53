import * as v from 'valibot';

import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import type { Awards } from '@/types/walker';

import type { Collection } from './collection';
import { soundRows } from './rows';
import { dateKey } from './schemas';

const awardOf = (table: readonly { id: string }[]) =>
  v.object({ id: v.picklist(table.map(({ id }) => id)), date: dateKey });

export const AWARD_SCHEMAS = { completions: awardOf(CHALLENGES), badges: awardOf(BADGES) };

export const awardRows = (awards: Awards) =>
  Object.entries(awards).map(([id, date]) => ({ id, date }));

export const awardsFrom = (rows: ReturnType<typeof awardRows>): Awards =>
  Object.fromEntries(rows.map(({ id, date }) => [id, date]));

const awardCollection = (name: string, part: keyof typeof AWARD_SCHEMAS): Collection => ({
  name,
  holds: [part],
  encode: (walker) => awardRows(walker[part]),
  decode(data, text) {
    const { rows, damaged } = soundRows(AWARD_SCHEMAS[part], data, text);
    return { parts: { [part]: awardsFrom(rows) }, damaged };
  },
});

export const challengesCollection = awardCollection('challenges', 'completions');
export const badgesCollection = awardCollection('badges', 'badges');

import * as v from 'valibot';

import { TOP_LEVEL } from '@/config/ranks';
import { historyOf } from '@/game/history';
import { packDays, unpackDays } from '@/game/packedDays';

import type { Collection } from './collection';
import { count, dateKey } from './schemas';

const tallySchema = v.object({
  lastDate: v.nullable(dateKey),
  steps: count,
  totalXp: count,
  distanceCm: count,
  currentStreak: count,
  longestStreak: count,
  bestDay: v.nullable(v.object({ date: dateKey, steps: count })),
  milestones: v.pipe(
    v.array(v.object({ date: dateKey, steps: count, distanceCm: count })),
    v.maxLength(TOP_LEVEL),
  ),
});

const daysSchema = v.object({
  archive: v.string(),
  recent: v.string(),
  archiveLength: count,
  archiveTally: tallySchema,
});

export const daysCollection: Collection = {
  name: 'days',
  holds: ['history'],

  encode: ({ history }): v.InferInput<typeof daysSchema> => ({
    archive: history.archive,
    recent: packDays(history.recent),
    archiveLength: history.archive.length,
    archiveTally: history.archiveTally,
  }),

  decode(data, text) {
    const stored = v.safeParse(daysSchema, data);
    if (stored.success) {
      const { archive, archiveLength, archiveTally } = stored.output;
      const recent = unpackDays(stored.output.recent);
      if (archive.length === archiveLength && packDays(recent) === stored.output.recent) {
        return { parts: { history: { archive, archiveTally, recent } }, damaged: false };
      }
    }
    return { parts: { history: historyOf(unpackDays(text)) }, damaged: true };
  },
};

import * as v from 'valibot';

import { TOP_LEVEL } from '@/config/ranks';
import { packDays, unpackDays } from '@/game/days/packedDays';
import { pastDaysOf } from '@/game/days/pastDays';

import type { Collection } from './collection';
import { count, dateKey } from './schemas';

const totalsSchema = v.object({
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
  archiveTally: totalsSchema,
});

export const daysCollection: Collection = {
  name: 'days',
  holds: ['pastDays'],

  encode: ({ pastDays }): v.InferInput<typeof daysSchema> => ({
    archive: pastDays.archive,
    recent: packDays(pastDays.recent),
    archiveLength: pastDays.archive.length,
    archiveTally: pastDays.archiveTotals,
  }),

  decode(data, text) {
    const stored = v.safeParse(daysSchema, data);
    if (stored.success) {
      const { archive, archiveLength, archiveTally: archiveTotals } = stored.output;
      const recent = unpackDays(stored.output.recent);
      if (archive.length === archiveLength && packDays(recent) === stored.output.recent) {
        return { parts: { pastDays: { archive, archiveTotals, recent } }, damaged: false };
      }
    }
    return { parts: { pastDays: pastDaysOf(unpackDays(text)) }, damaged: true };
  },
};

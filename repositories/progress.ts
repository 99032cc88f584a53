import * as v from 'valibot';

import { NEW_PROGRESS } from '@/game/walker/walker';

import { soundFields, type Collection } from './collection';
import { newsEntries } from './news';
import { dateKey, instant, shortList } from './schemas';

export const progressSchema = v.object({
  ...newsEntries,
  saverDismissedOn: v.optional(v.nullable(dateKey), null),
  lastSaverUsedDate: v.nullable(dateKey),
  boosts: shortList(v.object({ date: dateKey, from: instant, to: instant })),
  lastReminderAt: v.nullable(instant),
  plannedReminders: shortList(instant),
  lastBackupAt: v.optional(v.nullable(instant), null),
  wasBackupMentioned: v.optional(v.boolean(), false),
});

export const progressCollection: Collection = {
  name: 'progress',
  holds: ['progress'],
  encode: (walker) => walker.progress,
  decode(data) {
    const { fields, damaged } = soundFields(progressSchema.entries, data);
    const parts = fields.celebratedLevel ? { progress: { ...NEW_PROGRESS, ...fields } } : {};
    return { parts, damaged };
  },
};

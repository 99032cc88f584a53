import * as v from 'valibot';

import { daysBetween } from '@/game/time/calendar';
import { NEW_PROGRESS } from '@/game/walker/walker';
import { CHOICES } from '@/types/walker';

import { AWARD_SCHEMAS } from './awards';
import { soundFields, type Collection } from './collection';
import { newsEntries } from './news';
import { dateKey, instant, shortList } from './schemas';

const MOST_WINNING_DAYS = 366;

const winningDays = v.pipe(
  v.object({ first: dateKey, last: dateKey }),
  v.check(({ first, last }) => first <= last && daysBetween(first, last) < MOST_WINNING_DAYS),
);

export const progressSchema = v.object({
  ...newsEntries,
  saverDismissedOn: v.optional(v.nullable(dateKey), null),
  lastSaverUsedDate: v.nullable(dateKey),
  boosts: shortList(v.object({ date: dateKey, from: instant, to: instant })),
  winningDays: v.optional(v.record(AWARD_SCHEMAS.completions.entries.id, winningDays), {}),
  lastReminderAt: v.nullable(instant),
  plannedReminders: shortList(instant),
  ownChoices: v.optional(shortList(v.picklist(CHOICES)), []),
  choicesSavedAt: v.optional(v.nullable(instant), null),
  lastBackupAt: v.optional(v.nullable(instant), null),
  hasUnseenRepair: v.optional(v.boolean(), false),
  wasBackupMentioned: v.optional(v.boolean(), false),
  earlierStepsAnswer: v.optional(v.nullable(v.picklist(['accepted', 'declined'])), 'declined'),
  isHealthNewsDue: v.optional(v.boolean(), true),
  wereRestartsExplained: v.optional(v.boolean(), false),
  honouredRunEnd: v.optional(v.nullable(dateKey), null),
  wereRemindersOffered: v.optional(v.boolean(), false),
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

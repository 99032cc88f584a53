import * as v from 'valibot';

import type { Backup } from '@/types/backup';

import { gapsFrom, minutesSchema, withExcuseFor, withHoursFrom } from './shared';
import { instant } from '../schemas';
import { unzonedTimeline } from '../unzonedTimeline';

const droppedSchema = v.object({
  progress: v.unknown(),
  days: v.array(v.object({ start: instant, end: v.optional(instant) })),
  lastDayMinutes: minutesSchema,
});

/** Completes a backup from the fields that only format 1 has. Undefined if those are damaged. */
export function completeFormat1(backup: Omit<Backup, 'timeline'>, file: unknown, zone: string) {
  const dropped = v.safeParse(droppedSchema, file, { abortEarly: true });
  if (!dropped.success) return undefined;
  const { progress, days, lastDayMinutes } = dropped.output;
  const time = { from: Date.parse(backup.profile.createdAt), to: backup.savedAt };
  return {
    ...backup,
    timeline: unzonedTimeline({ time, gaps: gapsFrom(progress, zone), loggedFrom: time.to, zone }),
    days: backup.days.map((day, index) => {
      const { start = 0, end = Infinity } = days[index] ?? {};
      return index === days.length - 1
        ? withHoursFrom(day, start, lastDayMinutes, zone)
        : withExcuseFor(day, end - start);
    }),
  };
}

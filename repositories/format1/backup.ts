import * as v from 'valibot';

import type { Backup } from '@/types/backup';

import { gapsFrom, minutesSchema, withHoursFrom } from './shared';
import { instant } from '../schemas';

const droppedSchema = v.object({
  progress: v.unknown(),
  days: v.array(v.object({ start: instant })),
  lastDayMinutes: minutesSchema,
});

/** Completes a backup from the fields that only format 1 has. Undefined if those are damaged. */
export function completeFormat1(backup: Backup, file: unknown, zone: string): Backup | undefined {
  const dropped = v.safeParse(droppedSchema, file, { abortEarly: true });
  if (!dropped.success) return undefined;
  const { progress, days, lastDayMinutes } = dropped.output;
  const last = backup.days.at(-1);
  return {
    ...backup,
    gaps: gapsFrom(progress, zone),
    days: backup.days.map((day) =>
      day === last ? withHoursFrom(day, days.at(-1)?.start ?? 0, lastDayMinutes, zone) : day,
    ),
  };
}

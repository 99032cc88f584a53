import * as v from 'valibot';

import type { Backup } from '@/types/backup';
import type { Day } from '@/types/day';

import { gapSchema } from './shared';
import { flag } from '../dayFigures';
import { unzonedTimeline } from '../unzonedTimeline';

const droppedSchema = v.object({
  gaps: v.optional(v.array(gapSchema), []),
  days: v.array(v.object({ isDisrupted: flag, hasInferredHours: flag })),
});

/** Completes a backup from the fields that only format 2 has. Undefined if those are damaged. */
export function completeFormat2(backup: Omit<Backup, 'timeline'>, file: unknown, zone: string) {
  const dropped = v.safeParse(droppedSchema, file, { abortEarly: true });
  if (!dropped.success) return undefined;
  const { gaps, days } = dropped.output;
  const time = { from: Date.parse(backup.profile.createdAt), to: backup.savedAt };
  return {
    ...backup,
    timeline: unzonedTimeline({ time, gaps, loggedFrom: time.to, zone }),
    days: backup.days.map((day, index): Day => ({
      ...day,
      excuse: day.isEstimated || days[index]?.isDisrupted ? 'earlierRelease' : null,
      hasForeignHours: !!days[index]?.hasInferredHours,
    })),
  };
}

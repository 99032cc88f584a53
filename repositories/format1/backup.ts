import * as v from 'valibot';

import type { Backup } from '@/types/backup';

import { gapsFrom, minutesSchema, withExcuseFor, withHoursFrom } from './shared';
import { dateKey, instant } from '../schemas';
import { unzonedTimeline } from '../unzonedTimeline';

const droppedSchema = v.object({
  progress: v.unknown(),
  days: v.array(v.object({ date: dateKey, start: instant, end: v.optional(instant) })),
  lastDayMinutes: minutesSchema,
});

/** Completes a backup from the fields that only format 1 has. Undefined if those are damaged. */
export function completeFormat1(backup: Omit<Backup, 'timeline'>, file: unknown, zone: string) {
  const dropped = v.safeParse(droppedSchema, file, { abortEarly: true });
  if (!dropped.success) return undefined;
  const { progress, days, lastDayMinutes } = dropped.output;
  const time = { from: Date.parse(backup.profile.createdAt), to: backup.savedAt };
  const times = new Map(
    days.map(({ date, start, end = time.to }) => [date, { from: start, to: end }]),
  );
  const gaps = gapsFrom(progress, times, zone);
  // It does not say how far its phone had answered, so the empty days at its end are not believed.
  // Steps on the very last may be only the live sensor's.
  const walked = days.filter((_, index) => backup.days[index]?.steps);
  const [last] = walked.at(-1) === days.at(-1) ? walked.splice(-1) : [];
  const [from, to] = [walked.at(-1)?.end ?? time.from, last?.start ?? time.to];
  if (from < to) gaps.push({ from, to, cause: 'betweenPhones', isTold: false });
  return {
    ...backup,
    timeline: unzonedTimeline({ time, gaps, loggedFrom: time.to, zone }),
    days: backup.days.map((day, index) => {
      const { start = 0, end = Infinity } = days[index] ?? {};
      return index === days.length - 1
        ? withHoursFrom(day, start, lastDayMinutes, zone)
        : withExcuseFor(day, end - start);
    }),
  };
}

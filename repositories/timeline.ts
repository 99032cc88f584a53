import * as v from 'valibot';

import type { TimeRange } from '@/types/time';
import { LAPSE_CAUSES, type SavedTimeline } from '@/types/timeline';

import type { Collection } from './collection';
import { packedHours } from './looseDay';
import { packHours } from './packedDays';
import { count, dateKey, instant, shortList, timeRange, zone } from './schemas';

export const MOST_ZONES = 10_000;

const rise = (instants: number[]) =>
  instants.every((at, index) => at > (instants[index - 1] ?? -1));

/** Ranges in order are the list of their ends. */
const packRanges = (ranges: readonly TimeRange[]) => ranges.flatMap(({ from, to }) => [from, to]);

const ranges = v.pipe(
  v.array(instant),
  v.check((ends) => ends.length % 2 === 0 && rise(ends)),
  v.transform((ends) =>
    ends.flatMap((to, index): TimeRange[] =>
      index % 2 ? [{ from: ends[index - 1] ?? 0, to }] : [],
    ),
  ),
);

export const savedTimelineSchema = v.object({
  zones: v.pipe(
    // A zone that only another phone knows must not cost the backup that holds it.
    v.array(v.object({ from: instant, zone: v.fallback(zone, 'UTC') })),
    v.nonEmpty(),
    v.maxLength(MOST_ZONES),
    v.check((entries) => rise(entries.map(({ from }) => from))),
  ),
  read: ranges,
  unzoned: ranges,
  installs: ranges,
  lapses: v.array(v.object({ until: instant, cause: v.picklist(LAPSE_CAUSES) })),
  toldUntil: instant,
  falls: shortList(
    v.object({
      ...timeRange,
      backAt: v.nullable(instant),
      isUndone: v.boolean(),
      excused: shortList(dateKey),
    }),
  ),
});

export const packTimeline = <Parts extends SavedTimeline>(timeline: Parts) => ({
  ...timeline,
  read: packRanges(timeline.read),
  unzoned: packRanges(timeline.unzoned),
  installs: packRanges(timeline.installs),
});

const cut = v.object({
  at: instant,
  date: dateKey,
  counted: v.object({ steps: count, bonusXp: count, activeMinutes: count }),
  hours: packedHours,
  isEstimated: v.boolean(),
  hasForeignHours: v.boolean(),
});

const timelineSchema = v.object({
  ...savedTimelineSchema.entries,
  move: v.nullable(v.object(timeRange)),
  cuts: v.array(cut),
  barred: ranges,
  revision: count,
  answers: v.array(v.tuple([v.number(), v.number()])),
});

export const timelineCollection: Collection = {
  name: 'timeline',
  holds: ['timeline'],
  encode: ({ timeline }) => ({
    ...packTimeline(timeline),
    barred: packRanges(timeline.barred),
    cuts: timeline.cuts.map((each) => ({ ...each, hours: packHours(each.hours) })),
  }),
  decode(data, _text, isIntact) {
    // One wrong instant would file steps twice, and a timeline made anew does not.
    const parsed = isIntact ? v.safeParse(timelineSchema, data) : undefined;
    return { parts: parsed?.success ? { timeline: parsed.output } : {}, damaged: !parsed?.success };
  },
};

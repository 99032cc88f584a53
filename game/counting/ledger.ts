import type { Ledger } from '@/types/ledger';
import type { Instant, LocalTime, TimeRange } from '@/types/time';
import type { Timeline } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { loggedDateAt } from '../clock/zoneLog';
import { DAY, earlierDate } from '../time/calendar';
import { within, without } from '../time/ranges';

export const newLedger = ({ now, zone }: LocalTime): Ledger => ({
  countingSince: now,
  installId: null,
  seenAt: now,
  zone,
  readAt: now,
  filedUntil: now,
  lostAccess: false,
  history: null,
  recorder: null,
  counter: null,
  health: null,
});

export const newTimeline = ({ now, zone }: LocalTime): Timeline => ({
  zones: [{ from: now, zone }],
  read: [],
  unzoned: [],
  installs: [],
  lapses: [],
  toldUntil: 0,
  falls: [],
  move: null,
  cuts: [],
  barred: [],
  revision: 0,
  answers: [],
});

export const withLedger = (walker: Walker, changes: Partial<Ledger>): Walker => ({
  ...walker,
  ledger: { ...walker.ledger, ...changes },
});

export const withTimeline = (walker: Walker, changes: Partial<Timeline>): Walker => ({
  ...walker,
  timeline: { ...walker.timeline, ...changes },
});

export const noteFiled = (walker: Walker, until = walker.ledger.seenAt) =>
  withLedger(walker, { filedUntil: Math.max(walker.ledger.filedUntil, until) });

/** Has every source asked again for all that it holds. */
export const askAfresh = (walker: Walker) =>
  withTimeline(walker, { revision: walker.timeline.revision + 1 });

/** How far back the phone remembers. Opened on 9 June at 12:00, an iPhone still holds 2 June from 12:00. */
export const memoryOf = ({ ledger }: Walker) => (ledger.history?.days ?? 0) * DAY;

/** Whether a reading will bring in whatever the live sensor misses. */
export const hasSecondSource = ({ history, counter }: Ledger) => !!(history ?? counter);

/** The earliest time that the clock has fallen to. A fall that was undone counts until it is read. */
function earliestFallTo({ timeline: { falls }, ledger }: Walker) {
  const standing = falls.filter((fall) => !fall.isUndone || (fall.backAt ?? 0) > ledger.readAt);
  return Math.min(...standing.map(({ to }) => to));
}

/** No step from before this counts. */
export const startOf = (walker: Walker): Instant =>
  Math.min(Date.parse(walker.profile.createdAt), earliestFallTo(walker));

/** The time that earlier releases counted, unless the clock is passing through it again. */
export const unzonedTime = (walker: Walker) =>
  within(walker.timeline.unzoned, { from: -Infinity, to: earliestFallTo(walker) });

/** The time for which a source may give steps. */
export function countableTime(walker: Walker): TimeRange[] {
  const closed = [...unzonedTime(walker), ...walker.timeline.barred];
  return without([{ from: startOf(walker), to: Infinity }], closed);
}

/** The first date that still waits to be read: the open one, unless a closed one does. */
export const firstWaitingDate = ({ ledger, timeline, today }: Walker) =>
  earlierDate(today.date, loggedDateAt(timeline.zones, ledger.readAt));

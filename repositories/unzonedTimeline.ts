import { newTimeline } from '@/game/counting/ledger';
import { inOrder, joined, without } from '@/game/time/ranges';
import type { Instant, TimeRange } from '@/types/time';
import type { LapseCause, Timeline } from '@/types/timeline';

export interface KnownGap extends TimeRange {
  cause: LapseCause;
  isTold: boolean;
}

interface Counted {
  /** From the walker's start to the last reading. */
  time: TimeRange;
  gaps: readonly KnownGap[];
  /** The steps from this instant on were filed in `zone`. */
  loggedFrom: Instant;
  zone: string;
}

/** The timeline of days that come without one: from an earlier format, or from damaged storage. */
export const unzonedTimeline = ({ time, gaps, loggedFrom, zone }: Counted): Timeline => ({
  ...newTimeline({ now: loggedFrom, zone }),
  read: without([time], gaps),
  unzoned: joined([{ from: time.from, to: loggedFrom }]),
  installs: joined([time]),
  lapses: inOrder(gaps).map(({ to, cause }) => ({ until: to, cause })),
  toldUntil: inOrder(gaps).findLast(({ isTold }) => isTold)?.to ?? 0,
});

import { newTimeline } from '@/game/counting/ledger';
import { clockHourAt } from '@/game/time/calendar';
import { inOrder, joined, without } from '@/game/time/ranges';
import type { Instant, TimeRange } from '@/types/time';
import type { LapseCause, Timeline, ZoneEntry } from '@/types/timeline';

export interface KnownGap extends TimeRange {
  /** The zones that were seen before and after it, if those were kept. */
  zones?: [string, string];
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

/** Where the zone is known, the hours at a gap's ends are asked for whole, so they can be compared. */
function inWholeHours(gap: Required<KnownGap>) {
  const [before, after] = gap.zones;
  if (before !== after) return gap;
  return {
    ...gap,
    from: clockHourAt(gap.from, before).from,
    to: clockHourAt(gap.to - 1, after).to,
  };
}

function zoneLogOf(gaps: readonly Required<KnownGap>[], last: ZoneEntry) {
  const seen = gaps.flatMap(({ from, to, zones }) => [
    { from, zone: zones[0] },
    { from: to, zone: zones[1] },
  ]);
  const log: ZoneEntry[] = [];
  for (const { from, zone } of [...seen.filter((entry) => entry.from < last.from), last]) {
    const before = log.at(-1);
    if (zone !== before?.zone)
      log.push({ from: before ? Math.max(from, before.from + 1) : 0, zone });
  }
  return log;
}

/** The timeline of days that come without one: from an earlier format, or from damaged storage. */
export function unzonedTimeline({ time, gaps, loggedFrom, zone }: Counted): Timeline {
  const open = inOrder(gaps).map((gap) => inWholeHours({ zones: [zone, zone], ...gap }));
  return {
    ...newTimeline({ now: loggedFrom, zone }),
    zones: zoneLogOf(open, { from: loggedFrom, zone }),
    read: without([time], gaps),
    unzoned: without(joined([{ from: time.from, to: Math.min(time.to, loggedFrom) }]), open),
    installs: joined([time]),
    lapses: inOrder(gaps).map(({ to, cause }) => ({ until: to, cause })),
    toldUntil: inOrder(gaps).findLast(({ isTold }) => isTold)?.to ?? 0,
  };
}

import type { Slot } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { zoneAt } from '../clock/zoneLog';
import { HOUR, clockHourAt } from '../time/calendar';
import { holdsInstant } from '../time/ranges';

/** From an instant until the hour, the zone or the XP rate changes, or a cut comes. */
export function slotFrom({ timeline, progress }: Walker, from: Instant): Slot {
  const { zones, cuts } = timeline;
  const { date, hour, to } = clockHourAt(from, zoneAt(zones, from));
  const edges = [
    zones[zones.findLastIndex((entry) => entry.from <= from) + 1]?.from ?? to,
    ...cuts.map(({ at }) => at),
    ...progress.boosts.map((boost) => (boost.from > from ? boost.from : boost.to)),
  ];
  return {
    from,
    to: Math.min(to, ...edges.filter((edge) => edge > from)),
    date,
    hour,
    isBoosted: progress.boosts.some((boost) => holdsInstant(boost, from)),
  };
}

/** The slots that some ranges touch. Both are oldest first. */
export function slotsOver(walker: Walker, ranges: readonly TimeRange[]): Slot[] {
  const slots: Slot[] = [];
  let laidUntil = -Infinity;
  for (const { from, to } of ranges) {
    while (Math.max(from, laidUntil) < to) {
      const slot = slotFrom(walker, Math.max(from, laidUntil));
      slots.push(slot);
      laidUntil = slot.to;
    }
  }
  return slots;
}

export const startOfHour = ({ timeline }: Walker, instant: Instant) =>
  clockHourAt(instant, zoneAt(timeline.zones, instant)).to - HOUR;

import type { Day } from '@/types/day';
import type { DateKey, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { noteAdvance, noteFall } from './falls';
import { DISRUPTION, excuseTravel, logMove } from './travel';
import { asFiled, spliceZones, zoneAt } from './zoneLog';
import { memoryOf, withLedger, withTimeline } from '../counting/ledger';
import { noteUnreadTime } from '../counting/readTime';
import { withSettings } from '../days/day';
import { dayOn, daysOf, pastDaysOf, withOpenDate } from '../days/pastDays';
import { rewindBoosts } from '../rewards/boost';
import { dateAt, endOfDate } from '../time/calendar';
import { holdsInstant, joined } from '../time/ranges';

/** Makes the date that the phone shows the open one, be it later or earlier. */
function openDate(before: Walker, date: DateKey): Walker {
  const { seenAt: now, filedUntil: last, zone } = before.ledger;
  const wasShown = before.timeline.falls.some(({ from }) => now < from + memoryOf(before));
  // A day that a wrong clock passes again keeps its settings, and may hold steps of any hour.
  const isRelived = dayOn(before, date)?.steps && (wasShown || now < last);
  const filedUntil = isRelived ? Math.max(last, endOfDate(date, zone) - 1) : Math.min(last, now);
  const walker = withLedger(withOpenDate(before, date), { filedUntil });
  if (date < before.today.date) {
    const isInUse = (day: Day) => day.xpEarned > 0 || day.savedByStreakSaver || day.excuse;
    return { ...walker, laterDays: pastDaysOf(daysOf(walker.laterDays).filter(isInUse)) };
  }
  const today = isRelived ? walker.today : withSettings(walker.today, walker.profile);
  return noteUnreadTime({ ...walker, today }, { first: before.today.date, last: date });
}

/** Time that a wrong clock has shown before keeps the zone by which its steps were filed. */
function followZone(walker: Walker, { timeline: { zones, read }, ledger }: Walker): Walker {
  const { seenAt: now, zone } = walker.ledger;
  if (zoneAt(zones, now) === zone) return walker;
  const filed = joined([...read.map(asFiled), { from: ledger.readAt, to: ledger.seenAt }]);
  if (filed.some((range) => holdsInstant(range, now))) return walker;
  const from = Math.max(ledger.seenAt, filed.findLast(({ to }) => to <= now)?.to ?? 0);
  const moved = logMove(walker, { from, to: now }, zone);
  return withTimeline(moved, { zones: spliceZones(zones, filed, moved.timeline.zones) });
}

/** Brings the walker to what the clock shows, forward or back. It reads no steps, so it never waits. */
export function followClock(before: Walker, { now, zone }: LocalTime): Walker {
  const last = { now: before.ledger.seenAt, zone: before.ledger.zone };
  const date = dateAt(now, zone);
  if (now === last.now && zone === last.zone && date === before.today.date) return before;

  const readAt = Math.min(before.ledger.readAt, now);
  let walker = withLedger(before, { seenAt: now, zone, readAt });
  if (now < last.now) walker = rewindBoosts(walker, last.now - now);
  if (date !== walker.today.date) walker = openDate(walker, date);
  if (now <= last.now - DISRUPTION) walker = noteFall(walker, last.now, now);
  else if (walker.timeline.falls.length > 0) walker = noteAdvance(walker, last.now);
  if (zone !== last.zone) walker = excuseTravel(walker, last, { now, zone });
  return followZone(walker, before);
}

import type { Backup } from '@/types/backup';
import type { TimeRange } from '@/types/time';
import type { SavedTimeline } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { excuseTravel, logMove } from '../clock/travel';
import { asFiled, loggedDateAt, spliceZones, zoneAt } from '../clock/zoneLog';
import { askAfresh, noteFiled, startOf, withTimeline } from '../counting/ledger';
import { excuseDays, withCut, withReadTime } from '../counting/readTime';
import { holesIn, joined, without } from '../time/ranges';

/** The time that a backup's steps can be from. */
export const countedTimeOf = ({ read, installs }: SavedTimeline) => joined([...read, ...installs]);

/** The same for this phone. */
export const ownTimeOf = ({ timeline, ledger }: Walker, until = Infinity) =>
  joined([...countedTimeOf(timeline), { from: ledger.countingSince, to: until }]);

export const filedTimeOf = (walker: Walker) => ownTimeOf(walker, walker.ledger.seenAt).map(asFiled);

/** The backup's zones hold wherever this phone has filed no steps, up to the time when it next did. */
function mergeZones(walker: Walker, { timeline: saved, savedAt }: Backup): Walker {
  const { zones, installs } = walker.timeline;
  const nextIn = (time: TimeRange[]) => {
    const now = Math.max(savedAt, time.find(({ to }) => to >= savedAt)?.from ?? savedAt);
    return { now, zone: zoneAt(zones, now) };
  };
  const resumed = nextIn(ownTimeOf(walker));
  const look = nextIn(joined([...installs, { from: walker.ledger.countingSince, to: Infinity }]));
  const gap = holesIn(saved.read, { from: savedAt, to: resumed.now }).at(-1);
  const filed = without(filedTimeOf(walker), gap ? [asFiled(gap)] : []);
  const taken = without([{ from: 0, to: resumed.now }, ...saved.read], filed);
  const merged = withTimeline(walker, { zones: spliceZones(saved.zones, taken, zones) });
  const last = { now: savedAt, zone: zoneAt(saved.zones, savedAt) };
  const excused = look.now > savedAt ? excuseTravel(merged, last, look) : merged;
  return gap && last.zone !== resumed.zone ? logMove(excused, gap, resumed.zone) : excused;
}

/** While two installs count, a walk can be with the phone whose steps never reach the other. */
function excuseChangeOfPhones(walker: Walker, backup: Backup): Walker {
  const { countingSince } = walker.ledger;
  const first = loggedDateAt(walker.timeline.zones, Math.max(countingSince, backup.countingSince));
  const last = loggedDateAt(walker.timeline.zones, backup.savedAt);
  if (countingSince === backup.countingSince || first > last) return walker;
  return excuseDays(excuseDays(walker, [first], 'newPhone'), [last], 'newPhone');
}

/** For a walker who has a backup's days and start already. */
export function mergeTimeline(walker: Walker, backup: Backup): Walker {
  const { timeline: own, ledger } = walker;
  const { timeline: saved, savedAt } = backup;
  const ownTime = ownTimeOf(walker);
  const everything = { from: Date.parse(walker.profile.createdAt), to: ledger.seenAt };
  const ownFrom = ownTime[0]?.from ?? 0;
  const between = savedAt < ownFrom ? [{ until: ownFrom, cause: 'betweenPhones' } as const] : [];
  // A backup's falls move the start back, over time that may hold steps from before onboarding.
  const standing = saved.falls.filter(({ isUndone }) => !isUndone);
  const beforeStart = standing.map((fall) => ({ from: fall.to, to: startOf(walker) }));
  const joint = withTimeline(askAfresh(mergeZones(walker, backup)), {
    installs: joined([...own.installs, ...saved.installs]),
    unzoned: joined([...own.unzoned, ...without(saved.unzoned, ownTime)]),
    lapses: [...saved.lapses.filter(({ until }) => until < ownFrom), ...between, ...own.lapses],
    barred: joined([...without(own.barred, [everything]), ...beforeStart]),
    toldUntil: Math.max(own.toldUntil, saved.toldUntil),
    falls: [...new Map([...saved.falls, ...own.falls].map((fall) => [fall.from, fall])).values()],
  });
  const savedRead = without(saved.read, [{ from: ledger.seenAt, to: savedAt }]);
  const merged = withReadTime(joint, savedRead, [everything]);

  const lastDate = loggedDateAt(merged.timeline.zones, savedAt);
  const lastDay = backup.days.findLast(({ date }) => date === lastDate);
  const cut = lastDay ? withCut(merged, { ...lastDay, at: savedAt }, saved.read) : merged;
  return excuseChangeOfPhones(noteFiled(cut, savedAt), backup);
}

import type { Backup } from '@/types/backup';
import type { Day, Tally } from '@/types/day';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { countedTimeOf, ownTimeOf } from './mergeTimeline';
import { disputedIn, slotsOver, timeAround, timeOn, type ZoneLog } from '../clock/zoneLog';
import { atLeast, hasExactHours, tallyOf, withMore } from '../counting/tally';
import { latestCorrections } from '../days/corrections';
import { plus } from '../days/count';
import { hourOf, revise, settingsOf } from '../days/day';
import { holesIn, inBoth } from '../time/ranges';

/** One phone's count of a day, and the time in which it was counting. */
type Side = { tally: Tally; time: TimeRange[] };

/** One side's count, and on top of it those of the other's steps that it cannot have seen. */
function withUnseen(walker: Walker, side: Side, other: Side): Tally {
  const hoursOf = (time: TimeRange[]) => new Set(slotsOver(walker, time).map(({ hour }) => hour));
  const [own, others, shared] = [side.time, other.time, inBoth(side.time, other.time)].map(hoursOf);
  const all = other.tally.hours.map((count, hour) => ({ hour, count }));
  if (!own?.size || !others?.size) return side.tally;
  if (shared?.size === 0) {
    const loose = hasExactHours(side.tally) ? other.tally : side.tally;
    const counted = plus(side.tally.counted, other.tally.counted);
    return { ...tallyOf(loose), hours: withMore(side.tally, all).hours, counted };
  }
  // Steps outside a side's own time were filed by a wrong clock, and could be any.
  const isUnseen = ({ hour }: { hour: number }) =>
    others.has(hour) && !shared?.has(hour) && (own.has(hour) || !hourOf(side.tally, hour).steps);
  return hasExactHours(other.tally) ? withMore(side.tally, all.filter(isUnseen)) : side.tally;
}

/** `walker` is as before the restore, and `held` its days with the settings that they now take. */
export function mergeDays(walker: Walker, held: readonly Day[], backup: Backup): Day[] {
  const [zones, savedZones] = [walker.timeline.zones, backup.timeline.zones];
  const [ownTime, savedTime] = [ownTimeOf(walker), countedTimeOf(backup.timeline)];
  const sharedTime = inBoth(ownTime, savedTime);
  const disputed = sharedTime.flatMap((time) => disputedIn(time, zones, savedZones));

  function mergeCounts(own: Tally, saved: Tally): Tally {
    const isDisputed = (log: ZoneLog) => inBoth(timeOn(log, own.date), disputed).length > 0;
    const isForeign = disputed.length > 0 && [zones, savedZones].some(isDisputed);
    if (isForeign) return atLeast(own, { ...saved, hasForeignHours: true });
    if (holesIn(sharedTime, timeAround(own.date)).length === 0) return atLeast(own, saved);
    const a = { tally: own, time: inBoth(timeOn(zones, own.date), ownTime) };
    const b = { tally: saved, time: inBoth(timeOn(savedZones, own.date), savedTime) };
    return atLeast(withUnseen(walker, a, b), withUnseen(walker, b, a));
  }

  function mergeDay(own: Day, saved: Day): Day {
    const fuller = saved.counted.steps > own.counted.steps ? saved : own;
    return revise(own, {
      ...(own.isClosed && { ...settingsOf(fuller), startingGoal: fuller.startingGoal }),
      ...tallyOf(mergeCounts(own, saved)),
      goalMet: own.goalMet || saved.goalMet,
      savedByStreakSaver: own.savedByStreakSaver || saved.savedByStreakSaver,
      excuse: saved.excuse === 'earlierRelease' ? saved.excuse : (own.excuse ?? saved.excuse),
      stepsGuessedAway: Math.max(own.stepsGuessedAway, saved.stepsGuessedAway),
      hasHealthSteps: own.hasHealthSteps || saved.hasHealthSteps,
      corrections: latestCorrections([...own.corrections, ...saved.corrections]),
      boostHours: [...new Set([...own.boostHours, ...saved.boostHours])].sort((a, b) => a - b),
    });
  }

  const days = new Map(held.map((day) => [day.date, day]));
  for (const saved of backup.days) {
    const own = days.get(saved.date);
    days.set(saved.date, own ? mergeDay(own, saved) : saved);
  }
  return [...days.values()];
}

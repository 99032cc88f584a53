import type { Backup } from '@/types/backup';
import type { Day, Tally } from '@/types/day';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { countedTimeOf, ownTimeOf } from './mergeTimeline';
import { disputedIn, loggedDatesOf, slotsOver, timeAround, timeOn } from '../clock/zoneLog';
import { atLeast, hasExactHours, tallyOf, withMore } from '../counting/tally';
import { latestCorrections } from '../days/corrections';
import { plus } from '../days/count';
import { hourOf, revise, settingsOf } from '../days/day';
import { holdsDate } from '../time/calendar';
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

/** Marks the days that this phone would cut in another zone, as their hours cannot be compared. */
export function withForeignDays(walker: Walker, backup: Backup): Backup {
  const logs = [walker.timeline.zones, backup.timeline.zones] as const;
  const shared = inBoth(ownTimeOf(walker), countedTimeOf(backup.timeline));
  const disputed = shared.flatMap((time) => disputedIn(time, ...logs));
  const dates = disputed.flatMap((time) => logs.map((log) => loggedDatesOf(log, time)));
  const isForeign = ({ date }: Day) => dates.some((range) => holdsDate(range, date));
  const days = backup.days.map((day) => (isForeign(day) ? { ...day, hasForeignHours: true } : day));
  return { ...backup, days };
}

/** `walker` is as before the restore, and `held` its days with the settings that they now take. */
export function mergeDays(walker: Walker, held: readonly Day[], backup: Backup): Day[] {
  const [ownTime, savedTime] = [ownTimeOf(walker), countedTimeOf(backup.timeline)];
  const sharedTime = inBoth(ownTime, savedTime);

  function mergeCounts(own: Tally, saved: Tally): Tally {
    const isShared = holesIn(sharedTime, timeAround(own.date)).length === 0;
    if (isShared || saved.hasForeignHours) return atLeast(own, saved);
    const a = { tally: own, time: inBoth(timeOn(walker.timeline.zones, own.date), ownTime) };
    const b = { tally: saved, time: inBoth(timeOn(backup.timeline.zones, own.date), savedTime) };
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

import type { Backup } from '@/types/backup';
import type { Day, Tally } from '@/types/day';
import type { DayHour } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';

import { countedTimeOf, filedTimeOf, ownTimeOf } from './mergeTimeline';
import { disputedIn, slotsOver, spliceZones, timeAround, timeOn } from '../clock/zoneLog';
import { withTimeline } from '../counting/ledger';
import { atLeast, hasExactHours, tallyOf, withMore, type HourCount } from '../counting/tally';
import { latestCorrections } from '../days/corrections';
import { plus, totalOf } from '../days/count';
import { blankDay, hourOf, revise, settingsOf, withoutHour } from '../days/day';
import { firmest } from '../days/passOver';
import { dayOn } from '../days/pastDays';
import { HOUR, hourOfDay } from '../time/calendar';
import { holesIn, inBoth, lengthOf, rangeOf, without } from '../time/ranges';

/** One phone's count of a day, and the hours in which it was counting. */
type Side = { tally: Tally; hours: Set<number> };

/** One side's count, and on top of it the other's outside the hours in which both counted at once. */
function withUnseen({ tally, hours }: Side, other: Side, shared: Set<number>): Tally {
  if (hours.size === 0 || other.hours.size === 0) return tally;
  const all = other.tally.hours.map((count, hour) => ({ hour, count }));
  if (shared.size === 0) {
    const counted = plus(tally.counted, other.tally.counted);
    const loose = hasExactHours(tally) ? other.tally : tally;
    return { ...tallyOf(loose), hours: withMore(tally, all).hours, counted };
  }
  // Steps outside a side's own time were filed by a wrong clock, and could be any.
  const isUnseen = ({ hour }: HourCount) =>
    other.hours.has(hour) && !shared.has(hour) && (hours.has(hour) || !hourOf(tally, hour).steps);
  return hasExactHours(other.tally) ? withMore(tally, all.filter(isUnseen)) : tally;
}

/**
 * Two installs can put one flight at different times, and so one walk on different dates. A backup's
 * hour keeps its zone if this phone has no steps from then. If it has, only totals are compared.
 */
export function inOneCalendar(walker: Walker, { timeline: saved, ...backup }: Backup) {
  const { zones: own, unzoned } = walker.timeline;
  const logged = without(countedTimeOf(saved), [...unzoned, ...saved.unzoned]);
  const filed = filedTimeOf(walker);
  const disputed = inBoth(filed, logged).flatMap((time) => disputedIn(time, own, saved.zones));
  const isGuessed = ({ date }: DayHour) => dayOn(walker, date)?.isEstimated;
  const heldIn = (at: DayHour) => hourOf(dayOn(walker, at.date), at.hour);
  const days = new Map(backup.days.map((day) => [day.date, day]));
  const kept = inBoth(without(unzoned, saved.unzoned), countedTimeOf(saved));
  const given = inBoth(saved.unzoned, filed);
  for (const there of slotsOver(withTimeline(walker, saved), disputed)) {
    const day = days.get(there.date);
    const count = hourOf(day, there.hour);
    if (!day || count.steps === 0) continue;
    const times = inBoth(timeOn(saved.zones, day.date, hourOfDay(there.hour)), logged);
    const slots = slotsOver(walker, inBoth(times, filed));
    // If the hour came twice, or lies on two dates here, only the steps known here leave its day.
    const isSplit = lengthOf(rangeOf(times)) > HOUR || slots[0]?.date !== slots.at(-1)?.date;
    const holding = slots.filter((slot) => (isGuessed(slot) ? !isSplit : heldIn(slot).steps > 0));
    const [here] = holding;
    (here ? given : kept).push(...times);
    if (!here) continue;
    const known = totalOf([...new Set(holding.filter((at) => at.date !== day.date).map(heldIn))]);
    days.set(day.date, withoutHour(day, there.hour, isSplit ? known : count));
    const target = days.get(here.date) ?? blankDay(here.date, day);
    if (!isSplit) days.set(here.date, revise(target, { counted: plus(target.counted, count) }));
  }
  const timeline = { ...saved, zones: spliceZones(own, given, saved.zones) };
  const agreed: Backup = { ...backup, days: [...days.values()], timeline };
  return [withTimeline(walker, { zones: spliceZones(saved.zones, kept, own) }), agreed] as const;
}

/** `walker` is as before the restore, and `held` its days with the settings that they now take. */
export function mergeDays(walker: Walker, held: readonly Day[], backup: Backup): Day[] {
  const ownTime = ownTimeOf(walker);
  const savedTime = countedTimeOf(backup.timeline);
  const sharedTime = inBoth(ownTime, savedTime);
  const hoursOf = (time: TimeRange[]) => new Set(slotsOver(walker, time).map(({ hour }) => hour));

  function mergeCounts(own: Tally, saved: Tally): Tally {
    const isShared = holesIn(sharedTime, timeAround(own.date)).length === 0;
    if (isShared || saved.hasForeignHours) return atLeast(own, saved);
    const here = inBoth(timeOn(walker.timeline.zones, own.date), ownTime);
    const there = inBoth(timeOn(backup.timeline.zones, own.date), savedTime);
    const a = { tally: own, hours: hoursOf(here) };
    const b = { tally: saved, hours: hoursOf(there) };
    const shared = hoursOf(inBoth(here, there));
    return atLeast(withUnseen(a, b, shared), withUnseen(b, a, shared));
  }

  function mergeDay(own: Day | undefined, saved: Day): Day {
    if (!own) return saved;
    const fuller = saved.counted.steps > own.counted.steps ? saved : own;
    return revise(own, {
      ...(own.isClosed && { ...settingsOf(fuller), startingGoal: fuller.startingGoal }),
      ...tallyOf(mergeCounts(own, saved)),
      goalMet: own.goalMet || saved.goalMet,
      savedByStreakSaver: own.savedByStreakSaver || saved.savedByStreakSaver,
      excuse: firmest(own.excuse, saved.excuse),
      stepsGuessedAway: Math.max(own.stepsGuessedAway, saved.stepsGuessedAway),
      hasHealthSteps: own.hasHealthSteps || saved.hasHealthSteps,
      corrections: latestCorrections([...own.corrections, ...saved.corrections]),
      boostHours: [...new Set([...own.boostHours, ...saved.boostHours])].sort((a, b) => a - b),
    });
  }

  const days = new Map(held.map((day) => [day.date, day]));
  for (const saved of backup.days) days.set(saved.date, mergeDay(days.get(saved.date), saved));
  return [...days.values()];
}

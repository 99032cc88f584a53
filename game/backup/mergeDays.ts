import type { Backup } from '@/types/backup';
import type { Count, Day } from '@/types/day';
import type { Walker } from '@/types/walker';

import { readTime } from './mergeLedger';
import { spansOf } from '../counting/ledger';
import { countOfSpans, sameHour } from '../counting/spans';
import { latestCorrections } from '../days/corrections';
import { larger, plus, totalOf } from '../days/count';
import { NO_HOURS, combineCounts, hasExactHours, revise, settingsOf } from '../days/day';
import { HOUR, dateAt, endOfHourAt, hourAt } from '../time/calendar';
import { within } from '../time/ranges';

/** Of the past hours in which the backup's time begins and ends, those that this phone did not share. */
function unsharedHours({ ledger: { zone, seenAt }, profile, gaps }: Walker, backup: Backup) {
  const saved = { from: Date.parse(backup.profile.createdAt), to: backup.savedAt };
  const shared = within(readTime(profile, seenAt, gaps), saved);
  return [saved.from, saved.to].flatMap((at) => {
    const to = endOfHourAt(at, zone);
    const [part] = at <= seenAt ? within([saved], { from: to - HOUR, to }) : [];
    const isUnshared = part && within(shared, part).length === 0;
    return isUnshared ? [{ date: dateAt(at, zone), hour: hourAt(at, zone) }] : [];
  });
}

/** By hour, what a day holds that is known to lie outside the backup's time. */
function countedApart(walker: Walker, backup: Backup) {
  const [{ ledger, profile }, { savedAt }] = [walker, backup];
  const unshared = unsharedHours(walker, backup);
  const [savedOn, savedIn] = [dateAt(savedAt, ledger.zone), hourAt(savedAt, ledger.zone)];
  const later = spansOf(ledger).filter((span) => span.from >= savedAt);

  return (held: Day, saved: Day): readonly Count[] => {
    if (Date.parse(profile.createdAt) >= savedAt) return held.hours;
    if (held.date < savedOn && held.date !== unshared[0]?.date) return NO_HOURS;
    return held.hours.map((count, hour) => {
      if (unshared.some((each) => sameHour(each, { date: held.date, hour }))) return count;
      const isLater = held.date === savedOn ? hour > savedIn : held.date > savedOn;
      if (isLater && !saved.hours[hour]?.steps) return count;
      const spans = later.filter((span) => span.date === held.date && span.hour === hour);
      return countOfSpans(spans);
    });
  };
}

/** Each hour keeps its larger count. Where hours cannot be trusted, the day does. */
function mergeDay(held: Day, saved: Day, apart: readonly Count[]): Day {
  const joined = {
    ...saved,
    ...combineCounts(saved, { hours: apart, counted: totalOf(apart) }, plus),
  };
  const fuller = joined.counted.steps > held.counted.steps ? joined : held;
  const { hours, counted } =
    hasExactHours(held) && hasExactHours(saved) ? combineCounts(held, joined, larger) : fuller;
  return revise(held, {
    ...(held.isClosed && settingsOf(fuller)),
    hours,
    counted: larger(counted, totalOf(hours)),
    isEstimated: fuller.isEstimated,
    hasInferredHours: fuller.hasInferredHours,
    isDisrupted: held.isDisrupted || saved.isDisrupted,
    goalMet: held.goalMet || saved.goalMet,
    savedByStreakSaver: held.savedByStreakSaver || saved.savedByStreakSaver,
    corrections: latestCorrections([...held.corrections, ...saved.corrections]),
    boostHours: [...new Set([...held.boostHours, ...saved.boostHours])].sort((a, b) => a - b),
  });
}

export function mergeDays(walker: Walker, held: readonly Day[], backup: Backup): Day[] {
  const isOwn = walker.ledger.countingSince === backup.countingSince;
  const apart = isOwn ? () => NO_HOURS : countedApart(walker, backup);
  const days = new Map(held.map((day) => [day.date, day]));
  for (const saved of backup.days) {
    const day = days.get(saved.date);
    days.set(saved.date, day ? mergeDay(day, saved, apart(day, saved)) : saved);
  }
  return [...days.values()];
}

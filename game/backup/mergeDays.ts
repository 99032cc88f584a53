import type { Backup } from '@/types/backup';
import type { Count, Day } from '@/types/day';
import type { Walker } from '@/types/walker';

import { spansOf } from '../counting/ledger';
import { latestCorrections } from '../days/corrections';
import { countOfSteps, larger, plus, totalOf } from '../days/count';
import { NO_HOURS, combineCounts, hasExactHours, revise, settingsOf } from '../days/day';
import { dateAt, hourAt } from '../time/calendar';

/** By hour, what this phone is known to have counted on a day after the backup was made. */
function countedAfter({ ledger, profile }: Walker, { savedAt }: Backup) {
  const [savedOn, savedIn] = [dateAt(savedAt, ledger.zone), hourAt(savedAt, ledger.zone)];
  const later = spansOf(ledger).filter((span) => span.from >= savedAt);

  return (held: Day, saved: Day): readonly Count[] => {
    if (Date.parse(profile.createdAt) >= savedAt) return held.hours;
    if (held.date < savedOn) return NO_HOURS;
    return held.hours.map((count, hour) => {
      if ((held.date > savedOn || hour > savedIn) && !saved.hours[hour]?.steps) return count;
      const spans = later.filter((span) => span.date === held.date && span.hour === hour);
      return totalOf(spans.map((span) => countOfSteps(span.steps, span.isBoosted)));
    });
  };
}

/** Each hour keeps its larger count. Where hours cannot be trusted, the day does. */
function mergeDay(held: Day, saved: Day, after: readonly Count[]): Day {
  const joined = {
    ...saved,
    ...combineCounts(saved, { hours: after, counted: totalOf(after) }, plus),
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
  const after = isOwn ? () => NO_HOURS : countedAfter(walker, backup);
  const days = new Map(held.map((day) => [day.date, day]));
  for (const saved of backup.days) {
    const day = days.get(saved.date);
    days.set(saved.date, day ? mergeDay(day, saved, after(day, saved)) : saved);
  }
  return [...days.values()];
}

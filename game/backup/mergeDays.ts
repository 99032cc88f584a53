import type { Backup } from '@/types/backup';
import type { ClosedDay, DayRecord, OpenDay } from '@/types/day';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { indices, sum } from '@/utils/numbers';

import { daysOf } from './makeBackup';
import { turnDay } from '../counting/advance';
import { lastSeen } from '../counting/ledger';
import { minuteOf } from '../counting/minutes';
import { isClosed, ownSteps, settingsOf } from '../days/day';
import { allClosedDays, dayOn, pastDaysOf } from '../days/pastDays';
import { shiftDate } from '../time/calendar';

const isOwnBackup = ({ ledger }: Walker, backup: Backup) =>
  ledger.countingSince === backup.countingSince;

/**
 * When this phone was already counting as another made its backup, only history can say how many
 * of that day's steps came afterwards. This is the time to ask it about.
 */
export function timeAfterBackup(walker: Walker, backup: Backup): TimeRange | null {
  const day = dayOn(walker, backup.lastDay.date);
  if (!day || isOwnBackup(walker, backup) || walker.ledger.countingSince >= backup.savedAt)
    return null;
  const to = isClosed(day) ? day.end : lastSeen(walker.ledger);
  return backup.savedAt < to ? { from: Math.max(day.start, backup.savedAt), to } : null;
}

function stepsAfterBackup(walker: Walker, backup: Backup, recorded: number | null): number {
  const day = dayOn(walker, backup.lastDay.date);
  if (!day || isOwnBackup(walker, backup)) return 0;
  if (walker.ledger.countingSince >= backup.savedAt) return ownSteps(day);
  const nextMinute = Math.max(0, minuteOf(backup.savedAt) + 1 - minuteOf(day.start));
  return Math.min(
    ownSteps(day),
    recorded ?? (isClosed(day) ? 0 : sum(day.minutes.slice(nextMinute))),
  );
}

const bonusOf = (day: DayRecord) => day.xpEarned - day.steps;

/** `added` comes from this phone's own steps, which a merge leaves as they are. So it adds once. */
function mergeDay<Day extends DayRecord>(held: Day, saved: DayRecord, added: number): Day {
  const steps = saved.steps + added;
  if (steps <= held.steps) return held;
  const addedPart = held.carriedSteps === 0 && added > 0 ? added / held.steps : 0;
  const merge = (figure: (day: DayRecord) => number) =>
    Math.max(figure(held), figure(saved) + Math.round(figure(held) * addedPart));
  return {
    ...held,
    steps,
    carriedSteps: steps - ownSteps(held),
    xpEarned: steps + merge(bonusOf),
    activeMinutes: merge((day) => day.activeMinutes),
    goalMet: steps >= held.dailyGoal,
  };
}

function mergeClosedDay(held: ClosedDay, saved: ClosedDay, added: number): ClosedDay {
  const larger = saved.steps + added > held.steps ? saved : held;
  const merged = mergeDay({ ...held, ...settingsOf(larger) }, saved, added);
  return {
    ...merged,
    goalMet: merged.goalMet || held.goalMet,
    savedByStreakSaver: held.savedByStreakSaver || saved.savedByStreakSaver,
  };
}

/** Today's minutes from before this phone began counting come from the backup. */
function withEarlierMinutes(today: OpenDay, countingSince: number, backup: Backup): OpenDay {
  const earlier = Math.max(0, minuteOf(countingSince) - minuteOf(today.start));
  const shift = minuteOf(today.start) - minuteOf(backup.lastDay.start);
  const minutes = indices(earlier).map((index) =>
    Math.max(today.minutes[index] ?? 0, backup.lastDayMinutes[index + shift] ?? 0),
  );
  return { ...today, minutes: minutes.concat(today.minutes.slice(earlier)) };
}

/** Each day keeps its larger count. `recorded` is history's answer for `timeAfterBackup`. */
export function mergeDays(before: Walker, backup: Backup, recorded: number | null): Walker {
  const added = stepsAfterBackup(before, backup, recorded);
  // A phone in a zone further east may already have opened a later day.
  let walker = before;
  while (walker.today.date < backup.lastDay.date)
    walker = turnDay(walker, shiftDate(walker.today.date, 1));

  let { today } = walker;
  const days = new Map(allClosedDays(walker.pastDays).map((day) => [day.date, day]));
  for (const saved of daysOf(backup)) {
    const held = days.get(saved.date);
    if (saved.date === today.date) {
      today = withEarlierMinutes(
        mergeDay(today, saved, added),
        walker.ledger.countingSince,
        backup,
      );
    } else {
      days.set(
        saved.date,
        held ? mergeClosedDay(held, saved, saved === backup.lastDay ? added : 0) : saved,
      );
    }
  }
  return { ...walker, today, pastDays: pastDaysOf([...days.values()]) };
}

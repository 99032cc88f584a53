import { DEFAULT_PREFERENCES } from '@/config/settings';
import type { Backup } from '@/types/backup';
import type { Day, DaySettings } from '@/types/day';
import { CHOICES, type Profile, type WalkSettings, type Walker } from '@/types/walker';

import { blankDay, revise } from '../days/day';
import { allDays } from '../days/pastDays';
import { dateAt } from '../time/calendar';

/** Nothing notes what was typed in onboarding or in an earlier release, but it differs from its default. */
function ownChoicesOf({ profile, progress }: Walker, defaults: WalkSettings) {
  if (progress.choicesSavedAt !== null) return progress.ownChoices;
  const asInstalled = { ...defaults, ...DEFAULT_PREFERENCES };
  return CHOICES.filter(
    (name) => progress.ownChoices.includes(name) || profile[name] !== asInstalled[name],
  );
}

/** Replaces each setting of `before` that a day was counted with. `saved` is the backup's last day. */
function withReplaced(day: Day, before: DaySettings, after: DaySettings, saved?: Day): Day {
  const takes = (name: keyof DaySettings) =>
    day[name] === before[name] && day[name] !== after[name];
  const { startingGoal, startingStrideCm } =
    saved?.date === day.date ? saved : blankDay(day.date, after);
  return revise(day, {
    ...(takes('dailyGoal') && { dailyGoal: after.dailyGoal, startingGoal }),
    ...(takes('strideCm') && { strideCm: after.strideCm, startingStrideCm }),
    ...(takes('weightKg') && { weightKg: after.weightKg }),
  });
}

/**
 * Each choice that was not made on this phone comes from the newest backup of another install, for
 * the days counted without it too. `defaults` are onboarding's.
 */
export function restoredChoices(walker: Walker, backup: Backup, defaults: WalkSettings) {
  const { profile: held, progress, ledger } = walker;
  const { profile: saved, savedAt } = backup;
  const isFromHere = saved.id === held.id && backup.countingSince === ledger.countingSince;
  if (isFromHere || savedAt <= (progress.choicesSavedAt ?? -Infinity)) {
    return { profile: held, progress, days: allDays(walker) };
  }

  const ownChoices = ownChoicesOf(walker, defaults);
  const taken = CHOICES.filter((name) => !ownChoices.includes(name));
  const profile: Profile = {
    ...held,
    ...Object.fromEntries(taken.map((name) => [name, saved[name]])),
  };
  // A new phone's defaults were never the walker's. Any other value was, until this backup.
  const isNewPhone = progress.choicesSavedAt === null && saved.id !== held.id;
  const from = isNewPhone ? saved.createdAt.slice(0, 10) : dateAt(savedAt, ledger.zone);
  const days = allDays(walker).map((day) =>
    day.isClosed && day.date < from ? day : withReplaced(day, held, profile, backup.days.at(-1)),
  );
  return { profile, progress: { ...progress, ownChoices, choicesSavedAt: savedAt }, days };
}

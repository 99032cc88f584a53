import type { Backup } from '@/types/backup';
import type { Instant } from '@/types/time';
import type { Awards, Boost, Progress, WalkSettings, Walker } from '@/types/walker';

import { summariseBackup } from './makeBackup';
import { inOneCalendar, mergeDays } from './mergeDays';
import { mergeTimeline } from './mergeTimeline';
import { joinAwards } from '../awards/awards';
import { joinWinningDays } from '../awards/circuit';
import { stepsOf } from '../counting/points';
import { markUnread } from '../counting/readTime';
import { joinDiaries } from '../days/diary';
import { dayOn, withAllDays } from '../days/pastDays';
import { mergeDuels } from '../duels/mergeDuels';
import { BOOSTS_KEPT } from '../rewards/boost';
import { rebuildAwards } from '../walker/judgeDays';
import { restoredChoices } from '../walker/restoredChoices';

const FEWEST_SHARED_DAYS = 7;
const MOST_LIKELY_GROWTH = 1.25;

const later = <T extends string | number>(a: T | null, b: T | null) =>
  a === null || (b !== null && b > a) ? b : a;

function mergeProgress(held: Progress, backup: Backup, won: Awards, now: Instant): Progress {
  const saved = backup.progress;
  const isNew = ({ from }: Boost) => from <= now && held.boosts.every((own) => own.from !== from);
  return {
    ...held,
    celebratedLevel: Math.max(held.celebratedLevel, summariseBackup(backup).level),
    honouredRunEnd: later(held.honouredRunEnd, saved.honouredRunEnd),
    wereRemindersOffered: held.wereRemindersOffered || saved.wereRemindersOffered,
    goalSuggestedOn: later(held.goalSuggestedOn, saved.goalSuggestedOn),
    lastSaverUsedDate: later(held.lastSaverUsedDate, saved.lastSaverUsedDate),
    lastReminderAt: later(held.lastReminderAt, saved.lastReminderAt),
    lastBackupAt: later(held.lastBackupAt, Math.min(backup.savedAt, now)),
    winningDays: joinWinningDays(held.winningDays, saved.winningDays, won),
    boosts: [...saved.boosts.filter(isNew), ...held.boosts].slice(-BOOSTS_KEPT),
  };
}

/** Adds a backup to what the phone holds. Doing it again changes no day. `defaults` are onboarding's. */
export function mergeBackup(held: Walker, file: Backup, defaults: WalkSettings): Walker {
  const [walker, backup] = inOneCalendar(held, file);
  const { countingSince, seenAt } = walker.ledger;
  const { days, profile, progress } = restoredChoices(walker, backup, defaults);
  const elder = backup.profile.createdAt < profile.createdAt ? backup : walker;
  const { createdAt } = elder.profile;
  // The steps from before a later start are now inside the walker's own time.
  const duelsOf = ({ duels, profile: { createdAt: start } }: Walker | Backup) =>
    start === createdAt ? duels : duels.map((duel) => ({ ...duel, earlierSteps: 0 }));
  const savedAnswer = backup.progress.earlierStepsAnswer ?? 'declined';
  const earlierStepsAnswer = elder === walker ? progress.earlierStepsAnswer : savedAnswer;
  const completions = joinAwards(walker.completions, backup.completions);
  const merged: Walker = {
    ...withAllDays(walker, mergeDays(walker, days, backup)),
    profile: { ...profile, id: backup.profile.id, createdAt },
    progress: { ...mergeProgress(progress, backup, completions, seenAt), earlierStepsAnswer },
    diary: joinDiaries(walker.diary, backup.diary, countingSince),
    completions,
    badges: joinAwards(walker.badges, backup.badges),
    duels: mergeDuels(duelsOf(walker), duelsOf(backup)),
  };
  // A new phone's first morning was taken for read, but may have been walked with the old one.
  const from = Math.max(backup.savedAt, Date.parse(profile.createdAt));
  const knewOldPhone = walker.timeline.installs.some((install) => install.from < countingSince);
  const to = knewOldPhone || backup.profile.id === profile.id ? from : countingSince;
  return rebuildAwards(markUnread(mergeTimeline(merged, backup), { from, to }));
}

/** One walker's two phones agree on the days that both counted. Two walkers' add up. */
export function seemsAnotherWalkers(backup: Backup, before: Walker, merged: Walker) {
  const shared = backup.days.filter((day) => day.steps > 0 && dayOn(before, day.date)?.steps);
  const stepsIn = (walker: Walker) =>
    stepsOf(shared.flatMap(({ date }) => dayOn(walker, date) ?? []));
  const smallerSide = Math.min(stepsIn(before), stepsOf(shared));
  const canTell = before.profile.id !== backup.profile.id && shared.length >= FEWEST_SHARED_DAYS;
  return canTell && stepsIn(merged) > smallerSide * MOST_LIKELY_GROWTH;
}

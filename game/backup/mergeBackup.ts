import { DEFAULT_SETTINGS } from '@/config/settings';
import type { Backup } from '@/types/backup';
import type { Duel } from '@/types/duel';
import type { Boost, Profile, Progress, Walker } from '@/types/walker';

import { joinAwards } from '../awards';
import { BOOSTS_PER_DAY } from '../boost';
import { cutSpan } from '../counting/advance';
import { lastSeen } from '../counting/ledger';
import { sameSettings, settingsOf, withSettings } from '../day';
import { rebuildAwards } from '../reckoning';
import { summariseBackup } from './makeBackup';
import { mergeDays } from './mergeDays';

const later = <T extends string | number>(a: T | null, b: T | null) =>
  a === null || (b !== null && b > a) ? b : a;

/** A new phone takes the backup's profile, apart from whatever the walker has already set on it. */
function mergeProfile(held: Profile, saved: Profile): Profile {
  if (held.id === saved.id) return held;
  const { units, remindersOn, reminderTime } = held;
  return {
    ...saved,
    ...(!sameSettings(held, DEFAULT_SETTINGS) && { ...settingsOf(held), units }),
    ...(remindersOn && { remindersOn, reminderTime }),
    nickname: held.nickname ?? saved.nickname,
    createdAt: held.createdAt < saved.createdAt ? held.createdAt : saved.createdAt,
  };
}

function mergeProgress({ progress: held, ledger }: Walker, backup: Backup): Progress {
  const saved = backup.progress;
  const { level, stars } = summariseBackup(backup);
  const isNewBoost = ({ from }: Boost) =>
    from <= lastSeen(ledger) && !held.boosts.some((boost) => boost.from === from);
  return {
    ...held,
    celebratedLevel: Math.max(held.celebratedLevel, level),
    celebratedStars: Math.max(held.celebratedStars, stars),
    goalCheeredOn: later(held.goalCheeredOn, saved.goalCheeredOn),
    lastSaverUsedDate: later(held.lastSaverUsedDate, saved.lastSaverUsedDate),
    lastReminderAt: later(held.lastReminderAt, saved.lastReminderAt),
    boosts: [
      ...saved.boosts.filter(isNewBoost).slice(-BOOSTS_PER_DAY),
      ...held.boosts.slice(-BOOSTS_PER_DAY),
    ],
    unread: held.unread.length > 0 ? held.unread : saved.unread,
  };
}

function mergeDuels(held: readonly Duel[], saved: readonly Duel[]): Duel[] {
  const duels = new Map<string, Duel>();
  for (const duel of [...saved, ...held]) {
    const identity = `${duel.key} ${duel.startDate} ${duel.role}`;
    const other = duels.get(identity);
    duels.set(identity, {
      ...duel,
      mySteps: other?.mySteps ?? duel.mySteps,
      opponentSteps: duel.opponentSteps ?? other?.opponentSteps ?? null,
    });
  }
  return [...duels.values()];
}

/** Adds a backup to what the phone holds. Doing it again changes nothing. */
export function mergeBackup(walker: Walker, backup: Backup, recordedAfter: number | null): Walker {
  const profile = mergeProfile(walker.profile, backup.profile);
  const withDays = mergeDays(
    { ...walker, profile, today: withSettings(walker.today, profile) },
    backup,
    recordedAfter,
  );
  const merged = rebuildAwards({
    ...withDays,
    progress: mergeProgress(walker, backup),
    completions: joinAwards(walker.completions, backup.completions),
    badges: joinAwards(walker.badges, backup.badges),
    duels: mergeDuels(walker.duels, backup.duels),
  });
  // A boost that was running on the old phone runs on from here.
  return cutSpan(merged);
}

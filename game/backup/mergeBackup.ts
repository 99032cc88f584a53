import { DEFAULT_SETTINGS } from '@/config/settings';
import type { Backup } from '@/types/backup';
import type { Boost, Profile, Progress, Walker } from '@/types/walker';

import { summariseBackup } from './makeBackup';
import { mergeDays } from './mergeDays';
import { joinAwards } from '../awards/awards';
import { cutSpan } from '../counting/advance';
import { lastSeen } from '../counting/ledger';
import { sameSettings, settingsOf, withSettings } from '../days/day';
import { mergeDuels } from '../duels/mergeDuels';
import { BOOSTS_PER_DAY } from '../rewards/boost';
import { rebuildAwards } from '../walker/judgeDays';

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

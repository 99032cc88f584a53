import type { Backup } from '@/types/backup';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';

import { levelAt, starsAt } from '../climb/levels';
import { revise } from '../days/day';
import { allDays } from '../days/pastDays';
import { totalsOfDays } from '../days/totals';
import { DAY } from '../time/calendar';
import { joined } from '../time/ranges';

const MENTION_AFTER = 30 * DAY;

export function makeBackup(walker: Walker): Backup {
  const { profile, progress, completions, badges, duels, diary } = walker;
  const { countingSince, seenAt: savedAt } = walker.ledger;
  const { zones, read, unzoned, lapses, toldUntil, falls } = walker.timeline;
  const installs = joined([...walker.timeline.installs, { from: countingSince, to: savedAt }]);
  const timeline = { zones, read, unzoned, installs, lapses, toldUntil, falls };
  const counted = { savedAt, countingSince, days: allDays(walker), timeline };
  return { profile, progress, completions, badges, duels, diary, ...counted };
}

/** As the screens would show it: a correction of `today` still waits for midnight. */
export function summariseBackup(backup: Backup, today?: DateKey) {
  const days = backup.days.map((day) => revise(day, { isClosed: day.date !== today }));
  const { firstDate, lastDate, steps, totalXp } = totalsOfDays(days);
  return {
    dates: { first: firstDate ?? '', last: lastDate ?? '' },
    days: backup.days.length,
    steps,
    level: levelAt(totalXp),
    stars: starsAt(totalXp),
    challenges: Object.keys(backup.completions).length,
    badges: Object.keys(backup.badges).length,
    duels: backup.duels.filter((duel) => !duel.isRemoved).length,
  };
}

export const isBackupWorthMentioning = ({ progress, profile, ledger }: Walker) =>
  !progress.wasBackupMentioned &&
  ledger.seenAt - (progress.lastBackupAt ?? Date.parse(profile.createdAt)) >= MENTION_AFTER;

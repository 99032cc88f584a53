import type { Backup } from '@/types/backup';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { starsAt, levelAt } from '../climb/levels';
import { endOfOpenDay } from '../counting/advance';
import { lastSeen } from '../counting/ledger';
import { closeDay } from '../days/day';
import { allClosedDays } from '../days/pastDays';

export function makeBackup(walker: Walker, zone: string): Backup {
  const { pastDays, today, ledger, ...facts } = walker;
  return {
    ...facts,
    savedAt: lastSeen(ledger),
    countingSince: ledger.countingSince,
    days: allClosedDays(pastDays),
    lastDay: closeDay(today, endOfOpenDay(walker, zone)),
    lastDayMinutes: today.minutes,
  };
}

export const daysOf = (backup: Backup) => [...backup.days, backup.lastDay];

export function summariseBackup(backup: Backup) {
  const days = daysOf(backup);
  const totalXp = sum(days.map((day) => day.xpEarned));
  return {
    dates: { first: (backup.days[0] ?? backup.lastDay).date, last: backup.lastDay.date },
    days: days.length,
    steps: sum(days.map((day) => day.steps)),
    level: levelAt(totalXp),
    stars: starsAt(totalXp),
    challenges: Object.keys(backup.completions).length,
    badges: Object.keys(backup.badges).length,
    duels: backup.duels.length,
  };
}

import { useMemo } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { summariseBackup } from '@/game/backup/makeBackup';
import { rankOf } from '@/game/climb/levels';
import type { Backup } from '@/types/backup';
import { formatCount, formatDateRange } from '@/utils/format';

interface BackupSummaryProps {
  backup: Backup;
}

export function BackupSummary({ backup }: BackupSummaryProps) {
  const { dates, days, steps, level, challenges, badges, duels } = useMemo(
    () => summariseBackup(backup),
    [backup],
  );
  return (
    <Card testID="backup-summary">
      <AppText variant="figure">{formatCount(steps, 'step')}</AppText>
      <AppText variant="strong">
        Level {level} · {rankOf(level).rankName}
      </AppText>
      <AppText tone="quiet">
        {formatCount(days, 'day')}: {formatDateRange(dates)}
        {'\n'}
        {formatCount(challenges, 'challenge')}, {formatCount(badges, 'badge')} and{' '}
        {formatCount(duels, 'duel')}
      </AppText>
    </Card>
  );
}

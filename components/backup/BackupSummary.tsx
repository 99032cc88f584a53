import { plural, t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { summariseBackup } from '@/game/backup/makeBackup';
import { rankOf } from '@/game/climb/levels';
import { useAppState } from '@/hooks/common/useEngine';
import type { Backup } from '@/types/backup';
import { formatDateRange, formatDays, formatNumber, formatSteps, labelled } from '@/utils/format';

function describeAwards(challenges: number, badges: number, duels: number) {
  const [challengeCount, badgeCount, duelCount] = [challenges, badges, duels].map(formatNumber);
  return t`${plural(challenges, { one: `${challengeCount} challenge`, other: `${challengeCount} challenges` })}, ${plural(badges, { one: `${badgeCount} badge`, other: `${badgeCount} badges` })} and ${plural(duels, { one: `${duelCount} duel`, other: `${duelCount} duels` })}`;
}

interface BackupSummaryProps {
  backup: Backup;
}

export function BackupSummary({ backup }: BackupSummaryProps) {
  const today = useAppState(({ walker }) => walker.today.date);
  const { dates, days, steps, level, challenges, badges, duels } = useMemo(
    () => summariseBackup(backup, today),
    [backup, today],
  );
  const { rankName } = rankOf(level);
  return (
    <Card testID="backup-summary">
      <AppText variant="figure">{formatSteps(steps)}</AppText>
      <AppText variant="strong">{t`Level ${level} · ${rankName}`}</AppText>
      <AppText tone="quiet">
        {labelled(formatDays(days), formatDateRange(dates))}
        {'\n'}
        {describeAwards(challenges, badges, duels)}
      </AppText>
    </Card>
  );
}

import { useEffect } from 'react';

import { isBackupWorthMentioning } from '@/game/backup/makeBackup';

import { useAppState, useEngine } from '../common/useEngine';
import { useShownForVisit } from '../common/useShownForVisit';

/** An old backup is mentioned for one visit only, so the mention waits for its turn. */
export function useBackupMention(hasTurn: boolean) {
  const { backups } = useEngine();
  const isDue = useAppState(({ walker }) => isBackupWorthMentioning(walker));
  const [isShown, close] = useShownForVisit(isDue && hasTurn);
  useEffect(() => {
    if (isShown) void backups.noteMention();
  }, [isShown, backups]);
  return isShown ? { close } : null;
}

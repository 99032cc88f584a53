import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconButton } from '@/components/common/IconButton';
import { isBackupWorthMentioning } from '@/game/backup/makeBackup';
import { useAppState, useEngine } from '@/hooks/common/useEngine';

/** Shown for one visit, after a month without a backup. */
export function BackupCard() {
  const { backups } = useEngine();
  const { navigate } = useNavigation();
  const inForeground = useAppState((state) => state.inForeground);
  const isDue = useAppState(({ walker }) => isBackupWorthMentioning(walker)) && inForeground;
  const [isShown, setIsShown] = useState(false);
  if (isShown ? !inForeground : isDue) setIsShown(!isShown);
  useEffect(() => {
    if (isDue) void backups.noteMention();
  }, [isDue, backups]);
  if (!isShown) return null;

  function openSettings() {
    setIsShown(false);
    navigate('Settings');
  }

  return (
    <Banner
      tint="card"
      icon="save-outline"
      title="No backup for a month"
      testID="backup-card"
      trailing={
        <ButtonRow>
          <Button label="Back up" kind="second" compact onPress={openSettings} />
          <IconButton icon="close" label="Not now" onPress={() => setIsShown(false)} />
        </ButtonRow>
      }
    />
  );
}

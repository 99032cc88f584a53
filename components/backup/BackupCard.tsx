import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';

interface BackupCardProps {
  onClose: () => void;
}

export function BackupCard({ onClose }: BackupCardProps) {
  const { navigate } = useNavigation();

  function openSettings() {
    onClose();
    navigate('Settings');
  }

  return (
    <Banner
      tint="card"
      icon="save-outline"
      title={t`No backup for a month`}
      action={
        <Button
          label={t({ message: 'Back up', comment: 'A button that leads to backups. Short.' })}
          kind="second"
          compact
          onPress={openSettings}
        />
      }
      onClose={onClose}
      closeLabel={t`Not now`}
      testID="backup-card"
    />
  );
}

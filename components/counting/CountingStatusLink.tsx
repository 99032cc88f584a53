import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';

export function CountingStatusLink() {
  const { navigate } = useNavigation();
  return (
    <Button
      label={t`Counting status`}
      kind="plain"
      compact
      onPress={() => navigate('CountingStatus')}
    />
  );
}

import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useAction } from '@/hooks/common/useAction';
import { useEngine } from '@/hooks/common/useEngine';
import type { Duel } from '@/types/duel';

interface RemoveSheetProps {
  duel: Duel;
  onClose: () => void;
}

export function RemoveSheet({ duel, onClose }: RemoveSheetProps) {
  const { duels } = useEngine();
  const navigation = useNavigation();
  const removal = useAction(async () => {
    if (!(await duels.remove(duel.id))) return 'refused';
    onClose();
    navigation.dispatch(StackActions.popTo('Duels'));
  });
  return (
    <Sheet title={t`Remove this duel?`} onClose={onClose}>
      <AppText>{t`It leaves your list, and a win still counts. Entering its invite or a result brings it back.`}</AppText>
      {removal.outcome === 'refused' && <StorageRefusal />}
      <Button label={t`Remove`} kind="danger" onPress={removal.run} />
      <Button
        label={t({ message: 'Keep it', comment: 'Do not remove the duel.' })}
        onPress={onClose}
      />
    </Sheet>
  );
}

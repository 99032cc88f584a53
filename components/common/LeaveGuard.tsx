import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface LeaveGuardProps {
  hasChanges: boolean;
}

/** Asks before what was typed is thrown away. */
export function LeaveGuard({ hasChanges }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  useCelebrationHold(hasChanges);
  // A sheet that opens while iOS is undoing a swipe back can freeze the screen.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasChanges }), [navigation, hasChanges]);
  if (!leaving) return null;

  return (
    <Sheet title={t`Discard changes?`} onClose={() => setLeaving(null)}>
      <AppText>{t`What you changed here hasn’t been saved.`}</AppText>
      <Button label={t`Keep editing`} onPress={() => setLeaving(null)} />
      <Button label={t`Discard`} kind="danger" onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}

import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ScreenFailureProps {
  onRetry: () => void;
}

export function ScreenFailure({ onRetry }: ScreenFailureProps) {
  const navigation = useNavigation();
  const footer = (
    <>
      {navigation.canGoBack() && <Button label={t`Go back`} onPress={navigation.goBack} />}
      <Button label={t`Try again`} kind="second" onPress={onRetry} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="trail-sign"
        title={t`This screen lost its way`}
        text={t`Your steps are safe, and counting goes on.`}
      />
    </Screen>
  );
}

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Feedback } from '@/components/common/Feedback';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { describeHealthOutcome } from '@/hooks/counting/healthWords';
import { useHealth } from '@/hooks/counting/useHealth';

/** How switching Health on went. */
export function HealthFeedback() {
  const { outcome, kind, name: health, openSettings } = useHealth();
  if (outcome === null) return null;
  if (outcome === 'unsaved') return <StorageRefusal />;
  const isBlocked = outcome === 'refused' || outcome === 'needsUpdate';
  return (
    <View style={styles.outcome}>
      <Feedback
        text={describeHealthOutcome(outcome, kind)}
        tone={typeof outcome === 'number' || outcome === 'reading' ? 'success' : 'danger'}
        testID="health-outcome"
      />
      {isBlocked && (
        <ButtonRow>
          <Button label={t`Open ${health}`} kind="second" compact onPress={openSettings} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: 8, paddingVertical: 6 },
});

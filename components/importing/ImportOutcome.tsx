import { StyleSheet } from 'react-native';

import { Feedback } from '@/components/common/Feedback';
import { useAppState } from '@/hooks/common/useEngine';
import { useHealth } from '@/hooks/counting/useHealth';
import type { ImportStage } from '@/stores/imports';
import { isStorageFailing } from '@/stores/state';

import { InView } from './InView';
import { describeRefusal, describeSuccess } from './importMessages';

interface ImportOutcomeProps {
  stage: ImportStage;
}

export function ImportOutcome({ stage }: ImportOutcomeProps) {
  const { kind } = useHealth();
  const isRefused = stage.kind === 'refused';
  const text = isRefused ? describeRefusal(stage, kind) : describeSuccess(stage);
  const isStillFailing = useAppState(isStorageFailing);
  const blamesStorage = isRefused && ['unsaved', 'storageUnread'].includes(stage.cause);
  if (!text || (blamesStorage && !isStillFailing)) return null;
  return (
    <InView style={styles.outcome}>
      <Feedback text={text} tone={isRefused ? 'danger' : 'success'} testID="import-outcome" />
    </InView>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: 8 },
});

import { useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Feedback } from '@/components/common/Feedback';
import { BringIntoViewContext } from '@/components/common/FormScrollView';
import { useHealth } from '@/hooks/counting/useHealth';
import type { ImportStage } from '@/stores/imports';

import { describeRefusal, describeSuccess } from './importMessages';

interface ImportOutcomeProps {
  stage: ImportStage;
}

/** Scrolls itself into view, since the row that was tapped may be the last one on screen. */
export function ImportOutcome({ stage }: ImportOutcomeProps) {
  const view = useRef<View>(null);
  const bringIntoView = useContext(BringIntoViewContext);
  const { kind } = useHealth();
  const isRefused = stage.kind === 'refused';
  const text = isRefused ? describeRefusal(stage, kind) : describeSuccess(stage);
  if (!text) return null;
  return (
    <View
      ref={view}
      onLayout={() => view.current && bringIntoView?.(view.current)}
      style={styles.outcome}
    >
      <Feedback text={text} tone={isRefused ? 'danger' : 'success'} testID="import-outcome" />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: 8 },
});

import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { PatientModal } from '@/components/common/PatientModal';
import { RecapCelebration } from '@/components/recap/RecapCelebration';
import { ConstellationCelebration } from '@/components/sky/ConstellationCelebration';
import { StarCelebration } from '@/components/sky/StarCelebration';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { currentOccasion } from '@/stores/celebrations';
import { GUTTER } from '@/styles/theme';
import type { Occasion } from '@/types/news';

import { LevelCelebration } from './LevelCelebration';

function stage(occasion: Occasion) {
  switch (occasion.kind) {
    case 'level':
      return { label: t`A new level`, content: <LevelCelebration {...occasion} /> };
    case 'constellation':
      return {
        label: t`A finished constellation`,
        content: <ConstellationCelebration {...occasion} />,
      };
    case 'star':
      return { label: t`A new star`, content: <StarCelebration {...occasion} /> };
    case 'recap':
      return { label: t`A look back`, content: <RecapCelebration {...occasion} /> };
  }
}

/** Opens over whichever screen is showing, for as long as a celebration is owed. */
export function CelebrationHost() {
  const { dismiss } = useEngine().celebrations;
  const occasion = useAppState(currentOccasion);
  const inForeground = useAppState((state) => state.inForeground);
  const key = JSON.stringify(occasion);
  // One earned in the background waits to be seen. One that is open stays, under a share sheet too.
  const [opened, setOpened] = useState<string>();
  if (inForeground && opened !== key) setOpened(key);
  if (!occasion || opened !== key) return null;

  const wayBack = () => (
    <View style={styles.wayBack}>
      <Button label={t`Keep walking`} onPress={dismiss} testID="celebration-dismiss" />
    </View>
  );
  // It opens in a task of its own, apart from the step that earned it.
  return (
    <Deferred>
      {() => {
        const { label, content } = stage(occasion);
        return (
          <PatientModal accessibilityLabel={label} onRequestClose={dismiss}>
            <ErrorBoundary key={key} fallback={wayBack}>
              {content}
            </ErrorBoundary>
          </PatientModal>
        );
      }}
    </Deferred>
  );
}

const styles = StyleSheet.create({
  wayBack: { flex: 1, justifyContent: 'center', padding: GUTTER },
});

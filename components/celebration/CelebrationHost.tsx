import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { TapShield } from '@/components/common/TapShield';
import { ConstellationCelebration } from '@/components/sky/ConstellationCelebration';
import { constellationOf } from '@/game/sky/constellations';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { celebratingConstellation, celebratingLevel } from '@/stores/celebrations';
import { GUTTER } from '@/styles/theme';

import { LevelCelebration } from './LevelCelebration';

function useOwedCelebration() {
  const { celebrations } = useEngine();
  const level = useAppState(celebratingLevel);
  const number = useAppState(celebratingConstellation);
  if (level !== null) {
    return {
      name: `Level ${level}`,
      label: 'A new level',
      dismiss: () => celebrations.dismiss(level),
      content: <LevelCelebration level={level} />,
    };
  }
  if (number === null) return null;
  return {
    name: constellationOf(number).name,
    label: 'A finished constellation',
    dismiss: () => celebrations.dismissConstellation(number),
    content: <ConstellationCelebration number={number} />,
  };
}

/** Opens over whichever screen is showing, for as long as a celebration is owed. */
export function CelebrationHost() {
  const owed = useOwedCelebration();
  const inForeground = useAppState((state) => state.inForeground);
  // One earned in the background waits to be seen. One that is open stays, under a share sheet too.
  const [opened, setOpened] = useState<string>();
  if (inForeground && opened !== owed?.name) setOpened(owed?.name);
  if (!owed || opened !== owed.name) return null;

  const { name, label, dismiss, content } = owed;
  const wayBack = () => (
    <View style={styles.wayBack}>
      <Button label={`${name}: keep walking`} onPress={dismiss} />
    </View>
  );
  // It opens in a task of its own, apart from the step that earned it.
  return (
    <Deferred>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        accessibilityLabel={label}
        onRequestClose={dismiss}
      >
        <ErrorBoundary key={name} fallback={wayBack}>
          {content}
        </ErrorBoundary>
        <TapShield />
      </Modal>
    </Deferred>
  );
}

const styles = StyleSheet.create({
  wayBack: { flex: 1, justifyContent: 'center', padding: GUTTER },
});

import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { TapShield } from '@/components/common/TapShield';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { celebratingLevel } from '@/stores/celebrations';
import { GUTTER } from '@/styles/theme';

import { LevelCelebration } from './LevelCelebration';

/** Opens over whichever screen is showing, for as long as a celebration is owed. */
export function CelebrationHost() {
  const { celebrations } = useEngine();
  const level = useAppState(celebratingLevel);
  if (level === null) return null;

  const dismiss = () => celebrations.dismiss(level);
  const wayBack = () => (
    <View style={styles.wayBack}>
      <Button label={`Level ${level}: keep walking`} onPress={dismiss} />
    </View>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="A new level"
      onRequestClose={dismiss}
    >
      <ErrorBoundary key={level} fallback={wayBack}>
        <LevelCelebration level={level} />
      </ErrorBoundary>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  wayBack: { flex: 1, justifyContent: 'center', padding: GUTTER },
});

import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';

import { TapShield } from './TapShield';

const TRY_AGAIN_AFTER = 1000;

/**
 * iOS never presents a Modal that is mounted under a system sheet, yet lets it take every touch. So
 * this one takes none until it is shown, and is mounted anew until then.
 */
export function PatientModal({ children, ...props }: ModalProps) {
  const [isShown, setIsShown] = useState(false);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (isShown) return;
    const timer = setTimeout(() => setAttempt(attempt + 1), TRY_AGAIN_AFTER);
    return () => clearTimeout(timer);
  }, [isShown, attempt]);

  return (
    <View collapsable={false} pointerEvents={isShown ? 'box-none' : 'none'} style={styles.anchor}>
      <Modal
        key={attempt}
        statusBarTranslucent
        navigationBarTranslucent
        onShow={() => setIsShown(true)}
        {...props}
      >
        {children}
        <TapShield />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DrawAtOnce } from '@/components/common/Deferred';
import type { Backdrop } from '@/styles/skies';

export const PICTURE_WIDTH = 360;

interface ShareCardProps {
  ref: Ref<View>;
  backdrop: Backdrop;
  onReady: () => void;
  children: ReactNode;
}

/** The picture that gets shared. It is laid out behind the celebration, and never seen there. */
export function ShareCard({ ref, backdrop, onReady, children }: ShareCardProps) {
  return (
    <View ref={ref} collapsable={false} aria-hidden onLayout={onReady} style={styles.card}>
      <LinearGradient colors={backdrop.sky} style={styles.sky}>
        <DrawAtOnce value>{children}</DrawAtOnce>
      </LinearGradient>
      <AppText
        variant="display"
        centred
        allowFontScaling={false}
        style={[styles.wordmark, { backgroundColor: backdrop.ground }]}
      >
        Cairnstep
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', width: PICTURE_WIDTH, height: 450 },
  sky: { flex: 1, paddingTop: 20, justifyContent: 'space-between', overflow: 'hidden' },
  wordmark: { marginTop: -1, fontSize: 28, lineHeight: 40, letterSpacing: 1 },
});

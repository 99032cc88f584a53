import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DrawAtOnce } from '@/components/common/Deferred';
import type { Backdrop } from '@/styles/skies';

export const PICTURE_WIDTH = 360;
/** For a `Headline` in a picture. */
export const PICTURE_HEADLINE = { width: PICTURE_WIDTH - 32, allowFontScaling: false };

interface ShareCardProps {
  ref: Ref<View>;
  backdrop: Backdrop;
  height?: number;
  onReady: () => void;
  children: ReactNode;
}

/** The picture that gets shared. It is laid out behind the celebration, and never seen there. */
export function ShareCard({ ref, backdrop, height = 450, onReady, children }: ShareCardProps) {
  return (
    <View
      ref={ref}
      collapsable={false}
      aria-hidden
      onLayout={onReady}
      style={[styles.card, { height }]}
    >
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
  card: { position: 'absolute', width: PICTURE_WIDTH },
  sky: { flex: 1, paddingTop: 20, justifyContent: 'space-between', overflow: 'hidden' },
  wordmark: { marginTop: -1, fontSize: 28, lineHeight: 40, letterSpacing: 1 },
});

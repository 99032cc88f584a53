import { t } from '@lingui/core/macro';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { Feedback } from '@/components/common/Feedback';
import { useShareCard } from '@/hooks/celebration/useShareCard';
import { useEngine } from '@/hooks/common/useEngine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import type { Backdrop } from '@/styles/skies';
import { GUTTER } from '@/styles/theme';

import { ShareCard } from './ShareCard';

export interface CelebrationFrameProps {
  backdrop: Backdrop;
  /** Names the shared file: "level-2" gives cairnstep-level-2.png. */
  subject: string;
  /** What the shared picture holds above its wordmark. */
  picture: ReactNode;
  pictureHeight?: number;
  onSkip: () => void;
  children: ReactNode;
}

/** What every celebration has: a stage that a tap skips ahead, a way out, and a picture to share. */
export function CelebrationFrame(props: CelebrationFrameProps) {
  const { backdrop, subject, picture, pictureHeight, onSkip, children } = props;
  const { dismiss } = useEngine().celebrations;
  const { cardRef, status, capture, share } = useShareCard(subject);
  const insets = useSafeAreaInsets();
  const fit = useSizeForHeight();
  const ground = { backgroundColor: backdrop.ground, paddingBottom: insets.bottom + fit(0, 8) };

  return (
    <View style={styles.frame}>
      {status === 'drawing' && (
        <ShareCard ref={cardRef} backdrop={backdrop} height={pictureHeight} onReady={capture}>
          {picture}
        </ShareCard>
      )}
      <LinearGradient colors={backdrop.sky} style={styles.frame}>
        <ScrollView
          tabIndex={0}
          bounces={false}
          style={styles.unringed}
          contentContainerStyle={styles.grow}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="celebration-stage"
            onPress={onSkip}
            style={[styles.grow, styles.unringed, { paddingTop: insets.top + fit(8, 20) }]}
          >
            <Deferred>{children}</Deferred>
          </Pressable>
        </ScrollView>
        <View style={[styles.actions, ground]}>
          <Button label={t`Keep walking`} onPress={dismiss} testID="celebration-dismiss" />
          <Button label={t`Share`} icon="share-outline" kind="plain" compact onPress={share} />
          <Feedback
            centred
            text={status === 'failed' && t`The picture couldn’t be shared. Try again.`}
          />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  grow: { flexGrow: 1, overflow: 'hidden' },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  actions: { marginTop: -1, paddingHorizontal: GUTTER, paddingTop: 8, gap: 2 },
});

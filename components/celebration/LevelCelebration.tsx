import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { useCelebration } from '@/hooks/celebration/useCelebration';
import { useShareCard } from '@/hooks/celebration/useShareCard';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES, landColours } from '@/styles/bands';
import { GUTTER } from '@/styles/theme';

import { GrowingCairn } from './GrowingCairn';
import { RankStory } from './RankStory';
import { ShareCard } from './ShareCard';
import { StoneArrival } from './StoneArrival';
import { XpClimb } from './XpClimb';

interface LevelCelebrationProps {
  level: number;
}

export function LevelCelebration({ level }: LevelCelebrationProps) {
  const { celebration, walked, staging, climbMs, skip, dismiss } = useCelebration(level);
  const { cardRef, status, capture, share } = useShareCard(level);
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const fit = useSizeForHeight();
  const { rank } = celebration;
  const ground = { backgroundColor: landColours(rank.band, scheme).ground };

  return (
    <View style={styles.frame}>
      {status === 'drawing' && (
        <ShareCard ref={cardRef} rank={rank} walked={walked} onReady={capture} />
      )}
      <LinearGradient colors={BAND_STYLES[rank.band].sky[scheme]} style={styles.frame}>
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
            onPress={skip}
            style={[styles.grow, styles.unringed, { paddingTop: insets.top + fit(8, 20) }]}
          >
            <AppText
              variant="hero"
              role="heading"
              centred
              maxFontSizeMultiplier={1.3}
              style={{ fontSize: fit(38, 58), zIndex: 1 }}
              testID="celebration-level"
            >
              Level {level}
            </AppText>
            <XpClimb celebration={celebration} duration={staging.isInstant ? 0 : climbMs} />
            <StoneArrival celebration={celebration} staging={staging} size={fit(104, 200)} />
            <RankStory celebration={celebration} walked={walked} staging={staging} />
            <GrowingCairn rank={rank} staging={staging} height={fit(64, 124)} />
          </Pressable>
        </ScrollView>
        <View style={[styles.actions, ground, { paddingBottom: insets.bottom + fit(0, 8) }]}>
          <Button label="Keep walking" onPress={dismiss} testID="celebration-dismiss" />
          <Button label="Share" icon="share-outline" kind="plain" compact onPress={share} />
          <Feedback
            centred
            text={status === 'failed' && 'The picture couldn’t be shared. Try again.'}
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
  actions: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 2 },
});

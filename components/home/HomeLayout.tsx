import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '@/components/common/Deferred';
import { useMeasure } from '@/hooks/common/useMeasure';
import { HeightTaken, useSafeHeight, useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { useHour, useRank } from '@/hooks/home/useHome';
import { LANDS } from '@/styles/scene/lands';

/** The least that the scene keeps: a gap, or a small picture on a page that must scroll anyway. */
const LEAST_SCENE = { squeezed: 6, scrolling: 130 };
/** A page that is too tall by less than this still shows its buttons. */
const SLACK = 30;

interface HomeLayoutProps {
  sky: ReactNode;
  figures: ReactNode;
  cards: ReactNode;
  /** These two follow today's figures by a frame. */
  scene: () => ReactNode;
  ground: () => ReactNode;
}

/**
 * One page from the sky to the ground, on which nothing covers anything else. The scene has the
 * height that the rest leave, and the page scrolls only once it has no more to give.
 */
export function HomeLayout({ sky, figures, cards, scene, ground }: HomeLayoutProps) {
  const insets = useSafeAreaInsets();
  const fit = useSizeForHeight();
  const [zenith, middle] = useHour().sky;
  const groundColour = LANDS[useRank().rank.band].ground[useTheme().scheme];
  const [cardsSize, onCardsLayout] = useMeasure();
  const [above, onAboveLayout] = useMeasure();
  const [below, onBelowLayout] = useMeasure();
  const taken = cardsSize?.height ?? 0;
  const mustScroll = (above?.height ?? 0) + (below?.height ?? 0) > useSafeHeight() + SLACK;
  const minHeight = LEAST_SCENE[mustScroll ? 'scrolling' : 'squeezed'];

  return (
    <View
      role="main"
      style={[styles.home, { backgroundColor: groundColour, paddingBottom: insets.bottom }]}
    >
      <View style={{ height: insets.top, backgroundColor: zenith }} />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View onLayout={onAboveLayout} style={{ backgroundColor: middle }}>
          <HeightTaken value={taken}>
            <LinearGradient colors={[zenith, middle]}>{sky}</LinearGradient>
            {figures}
          </HeightTaken>
          <View onLayout={onCardsLayout} style={[styles.cards, { paddingHorizontal: fit(6, 14) }]}>
            {cards}
          </View>
        </View>
        <View style={[styles.scene, { minHeight, backgroundColor: middle }]}>
          <Deferred>{scene}</Deferred>
        </View>
        <View onLayout={onBelowLayout} style={[styles.ground, { backgroundColor: groundColour }]}>
          <HeightTaken value={taken}>
            <Deferred>{ground}</Deferred>
          </HeightTaken>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1 },
  page: { flexGrow: 1 },
  cards: { gap: 6 },
  scene: { flexGrow: 1 },
  ground: { marginTop: -1 },
});

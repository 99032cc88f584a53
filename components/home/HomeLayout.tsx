import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHour } from '@/hooks/home/useHome';
import { useGroundColour } from '@/hooks/scene/useScene';

const LEAST_SCENE_HEIGHT = 72;
/** With larger text than this, a ground that stayed in place would leave little to scroll in. */
const LARGEST_TEXT_ON_FIXED_GROUND = 2;

interface HomeLayoutProps {
  sky: ReactNode;
  figures: ReactNode;
  cards: ReactNode;
  scene: ReactNode;
  ground: ReactNode;
}

/**
 * One page from the sky to the ground, on which nothing covers anything else. The sky hangs from
 * the top and the ground stands at the foot, whatever comes between. Cards take their height from
 * the scene, and once it is at its least, all above the ground scrolls.
 */
export function HomeLayout({ sky, figures, cards, scene, ground }: HomeLayoutProps) {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [zenith, middle] = useHour().sky;
  const backgroundColor = useGroundColour();
  const isGroundFixed = fontScale <= LARGEST_TEXT_ON_FIXED_GROUND;
  const minHeight = LEAST_SCENE_HEIGHT * Math.max(1, fontScale);
  const onGround = <View style={[styles.ground, { backgroundColor }]}>{ground}</View>;

  return (
    <View role="main" style={[styles.home, { backgroundColor, paddingBottom: insets.bottom }]}>
      <View style={{ height: insets.top, backgroundColor: zenith }} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.grows, { backgroundColor: middle }]}
      >
        <LinearGradient colors={[zenith, middle]}>{sky}</LinearGradient>
        {figures}
        {cards}
        <View style={[styles.grows, { minHeight }]}>{scene}</View>
        {!isGroundFixed && onGround}
      </ScrollView>
      {isGroundFixed && onGround}
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1 },
  grows: { flexGrow: 1 },
  // It overlaps the scene, whose height can end within a pixel.
  ground: { marginTop: -1, paddingTop: 1 },
});

import { StyleSheet } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { OnTrail } from '@/components/scene/OnTrail';
import { SceneBox } from '@/components/scene/SceneBox';
import { SceneCairn } from '@/components/scene/SceneCairn';
import { Scenery } from '@/components/scene/Scenery';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { landOf, landmarksAt, lightOn } from '@/components/scene/pieces';
import { PAST_THE_LANDMARK, type SceneLayout } from '@/components/scene/sceneLayout';
import type { Show } from '@/hooks/celebration/useCelebration';
import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';
import { sparkles } from '@/styles/scene/drawing';

const PAN = Easing.inOut(Easing.quad);
const SPARKLES = sparkles('-62,-62,6 -50,-80,3.5 58,-84,5 70,-66,3');

/** Where the figure sets out from, its paces, and how many build-ups long its walk is. */
const WALKS = {
  inOneLand: { from: 0.1, paces: 6, length: 2 },
  intoNewLand: { from: -2, paces: 13, length: 1.8 },
};

interface JourneyProps extends Pick<Show, 'celebration' | 'staging' | 'buildUpMs'> {
  layout: SceneLayout;
}

/** The figure walks on, out of the old land if the band is new, and the landmark rises by the trail. */
export function Journey({
  celebration: { rank, previous },
  staging,
  buildUpMs,
  layout,
}: JourneyProps) {
  const { level, band } = rank;
  const { width, across, scale } = layout;
  const light = lightOn(landOf(level), useTheme().scheme);
  const isNewLand = band !== previous.band;
  const walk = isNewLand ? WALKS.intoNewLand : WALKS.inOneLand;
  const stride = { duration: buildUpMs * walk.length, easing: Easing.linear };
  const along = useGlide(PAST_THE_LANDMARK, { ...stride, from: walk.from });
  const paces = useGlide(walk.paces, { ...stride, from: 0 });
  const landsToGo = useGlide(0, { from: Number(isNewLand), duration: buildUpMs, easing: PAN });
  const arrivalMs = staging.isInstant ? 0 : 1500;
  const arrival = useGlide(Number(staging.hasArrived), { duration: arrivalMs });

  const pan = useAnimatedStyle(() => ({ transform: [{ translateX: landsToGo.get() * width }] }));
  const rise = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0.5, 0.6], [0, 1], 'clamp'),
    transform: [{ scale: interpolate(arrival.get(), [0.5, 0.8, 1], [0.2, 1.15, 1], 'clamp') }],
  }));
  const { newest, spot } = landmarksAt(level, layout, light);
  const foot = { transformOrigin: [spot[0] * across, spot[1] * scale, 0] };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pan]}>
      {isNewLand && !staging.isInstant && (
        <SceneBox
          layout={layout}
          style={[styles.oldLand, { left: 1 - width }]}
          testID="celebration-old-land"
        >
          <Scenery {...layout} level={previous.level} />
        </SceneBox>
      )}
      <Scenery {...layout} level={level} lacksNewest />
      <Animated.View style={[StyleSheet.absoluteFill, foot, rise]}>
        <Layer pieces={[newest, { ...newest, drawing: [['gold', SPARKLES]] }]} />
      </Animated.View>
      <SceneCairn level={level} last={level - 1} layout={layout} />
      <Reveal
        isShown={staging.hasArrived}
        duration={arrivalMs}
        wait={0.85}
        offset={-40 * scale}
        style={StyleSheet.absoluteFill}
      >
        <SceneCairn level={level} first={level} layout={layout} />
      </Reveal>
      <OnTrail layout={layout} along={along}>
        <WalkerFigure
          band={staging.hasArrived ? band : previous.band}
          scale={layout.figureScale}
          paces={paces}
        />
      </OnTrail>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  oldLand: { position: 'absolute' },
});
